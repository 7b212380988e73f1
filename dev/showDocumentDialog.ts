import type { DocumentRequest } from './documents.fake';
import { FONT_URLS } from './fontUrls';

function createButton(label: string, onClick: () => void): HTMLButtonElement {
  return Object.assign(document.createElement('button'), { textContent: label, onclick: onClick });
}

/** The browser's stand-in for the share sheet and the print dialog. */
export function showDocumentDialog({ action, fileName, html }: DocumentRequest): void {
  const dialog = Object.assign(document.createElement('dialog'), { className: 'document-dialog' });
  const heading = Object.assign(document.createElement('h2'), { textContent: `${fileName}.pdf` });
  const frame = Object.assign(document.createElement('iframe'), { title: 'Document' });
  const printFrame = (): void => frame.contentWindow?.print();

  // The document's relative font URLs resolve only on a phone.
  frame.srcdoc = html.replace(
    /src: url\(([\w-]+)\.ttf\)/g,
    (_, family) => `src: url(${FONT_URLS[family]})`,
  );
  if (action === 'print') frame.onload = () => frame.contentDocument?.fonts.ready.then(printFrame);

  dialog.onclose = () => dialog.remove();
  dialog.append(
    heading,
    frame,
    createButton('Close', () => dialog.close()),
    createButton('Print or save as PDF', printFrame),
  );
  document.body.append(dialog);
  dialog.showModal();
}
