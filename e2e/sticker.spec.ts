import type { Page } from '@playwright/test';
import { CONTENT } from '../src/utils/sticker/stickerLayout';
import type { AppDriver } from './support/AppDriver';
import { decodeBarcodes, openLastDocument, readPdf } from './support/documents';
import { buildMaximalInputs, LONG_VEHICLE_NAMES, openSticker } from './support/sticker';
import { expect, SAMPLE_VINS, test } from './support/test';

async function exportSticker(app: AppDriver, options?: { hasBundledFonts: boolean }) {
  await app.getButton('Export PDF').click();
  await expect(app.page.getByRole('dialog')).toContainText(/Window-sticker-\w{17}\.pdf/);
  return openLastDocument(app.page, options);
}

/** Returns each line of text that leaves the content column or overlaps another line. */
function findOverflowingLines(documentPage: Page) {
  return documentPage.evaluate(content => {
    const lines = Array.from(document.querySelectorAll('text'), element => {
      const { x, width } = element.getBBox();
      const bottom = Number(element.getAttribute('y'));
      const top = bottom - 0.8 * Number(element.getAttribute('font-size'));
      return { text: element.textContent, left: x, right: x + width, top, bottom };
    });
    // A glyph's outline can extend past its advance width.
    const tolerance = 4;
    return lines.filter(
      line =>
        line.left < content.x - tolerance ||
        line.right > content.x + content.width + tolerance ||
        lines.some(
          other =>
            other !== line &&
            other.left < line.right &&
            line.left < other.right &&
            other.top < line.bottom &&
            line.top < other.bottom,
        ),
    );
  }, CONTENT);
}

test('acceptance check 10: Export PDF shares a one-page PDF with the VIN and MPG', async ({
  app,
}) => {
  await openSticker(app);
  const { data } = await app.callApi('GET', `/report/${SAMPLE_VINS.accord}/fuelEconomy`);

  const pdf = await readPdf((await exportSticker(app)).documentPage);

  expect(pdf.pageCount).toBe(1);
  expect(pdf.pageSize).toEqual({ width: 612, height: 792 });
  expect(pdf.text).toContain(SAMPLE_VINS.accord);
  expect(pdf.text).toMatch(new RegExp(`\\s${data.mpgCombined}\\s?Combined MPG`));
});

test('the barcode decodes to the VIN', async ({ app }) => {
  await openSticker(app);

  const { documentPage } = await exportSticker(app);

  expect(await decodeBarcodes(documentPage)).toEqual([SAMPLE_VINS.accord]);
});

test('the document requests only the bundled fonts', async ({ app }) => {
  await openSticker(app);

  const { requestedUrls } = await exportSticker(app);

  expect(requestedUrls).toEqual(Array(3).fill(expect.stringMatching(/^file:.*\.ttf$/)));
});

test('the PDF names sample data as its source', async ({ app }) => {
  await openSticker(app);

  const pdf = await readPdf((await exportSticker(app)).documentPage);

  expect(pdf.text).toMatch(/Sources:.*Sample data/);
});

test('markup in every field is printed as text', async ({ app }) => {
  const sticker = {
    equipment: [{ name: '<b>Rack</b>' }],
    contact: '<b>Al & "Jo"</b>',
    description: '<b>Clean</b> &amp; </svg>',
  };
  await openSticker(app, { inputs: { sticker } });

  const { text } = await readPdf((await exportSticker(app)).documentPage);

  expect(text).toContain('<b>Rack</b>');
  expect(text).toContain(sticker.contact);
  expect(text).toContain(sticker.description);
});

for (const pattern of ['W', 'W\n', 'WOOD ']) {
  for (const hasBundledFonts of [true, false]) {
    const fontKind = hasBundledFonts ? 'bundled' : 'fallback';
    test(`fields full of ${JSON.stringify(pattern)} fit one page in ${fontKind} fonts`, async ({
      app,
    }) => {
      const inputs = buildMaximalInputs(pattern);
      const countLetterW = (text: string) => text.split('W').length - 1;
      await openSticker(app, { inputs, vehicle: LONG_VEHICLE_NAMES });

      const { documentPage } = await exportSticker(app, { hasBundledFonts });
      const pdf = await readPdf(documentPage);

      expect(pdf.pageCount).toBe(1);
      expect(countLetterW(pdf.text)).toBeGreaterThanOrEqual(countLetterW(JSON.stringify(inputs)));
      expect(await findOverflowingLines(documentPage)).toEqual([]);
    });
  }
}
