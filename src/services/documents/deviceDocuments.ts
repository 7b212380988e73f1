import { CachesDirectoryPath, exists, mkdir, moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { printAsync } from 'expo-print';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { printColors } from '../../constants/theme';
import type { Documents, PrintableDocument } from './Documents';

/** Inside the cache, which react-native-share's FileProvider exposes on Android. */
const OUTPUT_DIRECTORY = `${CachesDirectoryPath}/documents`;

const PDF_OPTIONS = {
  // US Letter, in points.
  width: 612,
  height: 792,
  // iOS defaults to a 10-point margin and a cream page. Do not add `shouldPrintBackgrounds`: the
  // library applies it off the main thread, and the page's `print-color-adjust` has its effect.
  padding: 0,
  bgColor: printColors.paper,
  // Resolves the font URLs. iOS ignores it and uses the app bundle, whose root holds the fonts.
  baseURL: 'file:///android_asset/fonts/',
};

async function deleteFiles(): Promise<void> {
  if (await exists(OUTPUT_DIRECTORY)) await unlink(OUTPUT_DIRECTORY);
}

/**
 * Replaces the previous PDF with a new one and returns its URL. A file cannot be deleted right
 * after use: on Android, printing and sharing resolve before the receiver has read it.
 */
async function writePdf({ fileName, html }: PrintableDocument): Promise<string> {
  await deleteFiles();
  await mkdir(OUTPUT_DIRECTORY);

  const { filePath } = await generatePDF({ ...PDF_OPTIONS, html });
  const outputPath = `${OUTPUT_DIRECTORY}/${fileName}.pdf`;
  await moveFile(filePath, outputPath);
  return `file://${outputPath}`;
}

/** iOS rejects with this code when the user closes the print dialog. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const deviceDocuments: Documents = {
  async printDocument(document) {
    // expo-print's own HTML renderer has no base URL on Android, so it cannot load the fonts.
    const uri = await writePdf(document);
    try {
      await printAsync({ uri });
    } catch (error) {
      if (!isPrintCancellation(error)) throw error;
    }
  },
  async exportPdf(document) {
    const url = await writePdf(document);
    await Share.open({ url, type: 'application/pdf', failOnCancel: false });
  },
  deleteFiles,
};
