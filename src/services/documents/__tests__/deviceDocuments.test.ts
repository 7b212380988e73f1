import { printAsync } from 'expo-print';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { deviceDocuments } from '../deviceDocuments';

let mockFilePaths: string[] = [];

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async (directory: string) => mockFilePaths.some(path => path.startsWith(directory)),
  mkdir: async () => {},
  unlink: async (directory: string) => {
    mockFilePaths = mockFilePaths.filter(path => !path.startsWith(directory));
  },
  moveFile: async (sourcePath: string, targetPath: string) => {
    mockFilePaths = mockFilePaths.map(path => (path === sourcePath ? targetPath : path));
  },
}));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const DOCUMENT = { fileName: 'Sticker', html: '<p>For sale</p>' };
const PDF_URL = 'file:///cache/documents/Sticker.pdf';

beforeEach(() => {
  jest.clearAllMocks();
  mockFilePaths = [];
  jest.mocked(generatePDF).mockImplementation(async () => {
    const filePath = `/cache/PDF_${mockFilePaths.length}.pdf`;
    mockFilePaths.push(filePath);
    return { filePath };
  });
});

test('renders white US Letter pages without a native margin', async () => {
  await deviceDocuments.exportPdf(DOCUMENT);

  expect(generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({
      html: DOCUMENT.html,
      width: 612,
      height: 792,
      padding: 0,
      bgColor: '#FFFFFF',
    }),
  );
});

test('shares the PDF under fileName, with cancellation allowed', async () => {
  await deviceDocuments.exportPdf(DOCUMENT);

  expect(Share.open).toHaveBeenCalledWith({
    url: PDF_URL,
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('prints the rendered PDF', async () => {
  await deviceDocuments.printDocument(DOCUMENT);

  expect(printAsync).toHaveBeenCalledWith({ uri: PDF_URL });
});

test('resolves when the user closes the iOS print dialog', async () => {
  const error = Object.assign(new Error('Printing did not complete'), {
    code: 'ERR_PRINT_INCOMPLETE',
  });
  jest.mocked(printAsync).mockRejectedValueOnce(error);

  await expect(deviceDocuments.printDocument(DOCUMENT)).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
  const error = Object.assign(new Error('Printer offline'), { code: 'ERR_PRINTING_JOB_FAILED' });
  jest.mocked(printAsync).mockRejectedValueOnce(error);

  await expect(deviceDocuments.printDocument(DOCUMENT)).rejects.toBe(error);
});

test('keeps only the latest PDF in the cache', async () => {
  await deviceDocuments.printDocument(DOCUMENT);
  await deviceDocuments.exportPdf({ ...DOCUMENT, fileName: 'Report' });

  expect(mockFilePaths).toEqual(['/cache/documents/Report.pdf']);
});

test('deleteFiles removes the latest PDF', async () => {
  await deviceDocuments.exportPdf(DOCUMENT);

  await deviceDocuments.deleteFiles();

  expect(mockFilePaths).toEqual([]);
});
