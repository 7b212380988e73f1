import { readFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import type { Page } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import type { FakeDocuments } from '../../dev/documents.fake';

declare const fakeDocuments: FakeDocuments;

/** US Letter in CSS pixels. */
const LETTER_VIEWPORT = { width: 816, height: 1056 };

/** Loads the HTML that the app last printed or exported into a new page, as a phone's web view does. */
export async function openLastDocument(appPage: Page, { hasBundledFonts = true } = {}) {
  const request = await appPage.evaluate(() => fakeDocuments.lastRequest.getState());
  if (!request) throw new Error('fakeDocuments.lastRequest is null: the app sent no document');

  const documentPage = await appPage.context().newPage();
  await documentPage.setViewportSize(LETTER_VIEWPORT);
  // The page keeps this URL as the base of the document's font URLs.
  if (hasBundledFonts) await documentPage.goto(pathToFileURL('src/assets/fonts/').href);
  const requestedUrls: string[] = [];
  documentPage.on('request', pageRequest => requestedUrls.push(pageRequest.url()));
  await documentPage.setContent(request.html);
  await documentPage.evaluate(() => document.fonts.ready);
  return { documentPage, requestedUrls };
}

/** Renders `documentPage` to a PDF and reads it back. `pageSize` is in points. */
export async function readPdf(documentPage: Page) {
  const pdfBytes = await documentPage.pdf({ preferCSSPageSize: true });
  const pdf = await getDocumentProxy(new Uint8Array(pdfBytes));
  const { totalPages, text } = await extractText(pdf, { mergePages: true });
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  return { pageCount: totalPages, pageSize: { width, height }, text };
}

export async function decodeBarcodes(documentPage: Page) {
  // Without `wasmBinary`, the library downloads its module from a CDN.
  const wasmBytes = await readFile(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmBytes).buffer } });
  const barcodes = await readBarcodes(await documentPage.screenshot(), { formats: ['Code39'] });
  return barcodes.map(({ text }) => text);
}
