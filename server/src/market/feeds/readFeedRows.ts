import { Readable } from 'node:stream';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { ImportError, toImportError } from '../../imports/ImportError.ts';
import { MAX_LINE_LENGTH } from '../../imports/readLines.ts';
import {
  createFeedRow,
  type FeedColumns,
  type FeedField,
  type FeedRow,
  parseHeader,
} from './feedColumns.ts';
import type { FeedFile } from './inspectFeedFile.ts';

const MAX_HEADER_LINE_NUMBER = 50;
const MAX_PREVIEW_LENGTH = 100_000;
const DELIMITERS = [',', '\t', '|', ';'];

interface FeedHeader {
  delimiter: string;
  columns: FeedColumns;
  columnCount: number;
}

interface FeedReadOptions {
  requiredFields: FeedField[];
  /** Accepts a short last row without a line break, which is otherwise taken as truncation. */
  allowShortLastRow?: boolean;
  onRow(row: FeedRow): void;
  /** Receives a row with more fields than the header, whose values may be in the wrong columns. */
  onMalformedRow(row: FeedRow): void;
}

/** Line ends become LF, because Papa Parse expects one kind per file. */
async function* readText(file: FeedFile): AsyncGenerator<string> {
  const decoder = iconv.getDecoder(file.encoding);
  for await (const chunk of file.readChunks()) {
    yield decoder.write(chunk).replace(/\r\n?/g, '\n');
  }
}

/** The delimiter is detected on the header alone: titles and photo lists hold other delimiters. */
async function findHeader(file: FeedFile, requiredFields: FeedField[]): Promise<FeedHeader> {
  let preview = '';
  for await (const text of readText(file)) {
    preview += text;
    if (preview.length > MAX_PREVIEW_LENGTH) break;
  }
  for (const line of preview.split('\n', MAX_HEADER_LINE_NUMBER)) {
    const { data, meta } = Papa.parse<string[]>(line, { delimitersToGuess: DELIMITERS });
    const [cells = []] = data;
    const columns = parseHeader(cells, requiredFields);
    if (columns) return { delimiter: meta.delimiter, columns, columnCount: cells.length };
  }
  const columnNames = requiredFields.map(field => (field === 'vin' ? 'VIN' : field)).join(' and ');
  throw new ImportError(
    `expected delimited text (CSV) with ${columnNames} columns in the first ${MAX_HEADER_LINE_NUMBER} lines`,
    { fileName: file.name },
  );
}

/**
 * Passes each non-blank row below the header to `onRow`. Rejects with an ImportError if the file
 * is truncated or a stray quote hides rows, because the missing VINs would be recorded as removed.
 */
export async function readFeedRows(file: FeedFile, options: FeedReadOptions): Promise<void> {
  const header = await findHeader(file, options.requiredFields);
  let isHeaderRead = false;
  let lineNumber = 0;
  let unparsedLength = 0;
  let isLastLineUnterminated = false;
  let lastFieldCount = header.columnCount;

  async function* readBoundedText(): AsyncGenerator<string> {
    for await (const text of readText(file)) {
      if (unparsedLength > MAX_LINE_LENGTH) {
        throw new ImportError(`next row exceeds the limit of ${MAX_LINE_LENGTH} characters`);
      }
      unparsedLength += text.length;
      isLastLineUnterminated = !text.endsWith('\n');
      yield text;
    }
  }

  function handleRecord({ data: cells, errors }: Papa.ParseStepResult<string[]>): void {
    lineNumber += 1;
    unparsedLength = 0;
    const hasLineBreak = (): boolean => cells.some(cell => cell.includes('\n'));
    if (errors.some(error => error.code === 'MissingQuotes' || hasLineBreak())) {
      throw new ImportError('quoted field is unterminated');
    }
    if (!isHeaderRead) {
      isHeaderRead = parseHeader(cells, options.requiredFields) !== null;
      return;
    }
    const lastValueIndex = cells.findLastIndex(cell => cell.trim() !== '');
    if (lastValueIndex === -1) return;

    lastFieldCount = cells.length;
    const row = createFeedRow(header.columns, cells);
    if (lastValueIndex < header.columnCount) options.onRow(row);
    else options.onMalformedRow(row);
  }

  const stream = Readable.from(readBoundedText());
  await new Promise((resolve, reject) => {
    Papa.parse<string[]>(stream, {
      delimiter: header.delimiter,
      step: handleRecord,
      complete: resolve,
      error: error => {
        stream.destroy();
        reject(toImportError(error, { fileName: file.name, lineNumber }));
      },
    });
  });

  // Any other short row is valid: spreadsheets leave out trailing empty cells.
  if (!options.allowShortLastRow && isLastLineUnterminated && lastFieldCount < header.columnCount) {
    throw new ImportError(
      `file is truncated: expected ${header.columnCount} fields, got ${lastFieldCount}`,
      { fileName: file.name, lineNumber },
    );
  }
}
