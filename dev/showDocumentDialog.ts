import type { DocumentRequest } from './documents.fake';

function createButton(label: string, onClick: () => void): HTMLButtonElement {
  return Object.assign(document.createElement('button'), { textContent: label, onclick: onClick });
}

/** The browser's stand-in for the share sheet and the print dialog. */
export function showDocumentDialog({ action, fileName, html }: DocumentRequest): void {
  const dialog = Object.assign(document.createElement('dialog'), { className: 'document-dialog' });
  const heading = Object.assign(document.createElement('h2'), { textContent: `${fileName}.pdf` });
  const frame = Object.assign(document.createElement('iframe'), { title: 'Document' });
  const printFrame = (): void => frame.contentWindow?.print();

  // The document's relative font URLs resolve only on a phone. These later rules override them.
  const fontRules = document.getElementById('expo-generated-fonts')?.outerHTML ?? '';
  frame.srcdoc = html.replace('</head>', `${fontRules}</head>`);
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
