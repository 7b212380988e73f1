import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import {
  type ImportFile,
  type ImportFileOptions,
  openImportFile,
} from '../../src/imports/importFile.ts';
import { readCsvRows } from '../../src/imports/readCsvRows.ts';
import { MAX_LINE_LENGTH, readLines } from '../../src/imports/readLines.ts';
import { createZip, writeTemporaryFile } from '../support/importFiles.ts';

const CONTENTS = 'first line\nsecond line\n';
const GZIP = gzipSync(CONTENTS);
const ZIP = await createZip({ 'notes.txt': 'notes', 'data.txt': CONTENTS }, { compress: false });
const CORRUPT_ZIP = Buffer.from(ZIP.toString('latin1').replace('first', 'FIRST'), 'latin1');
const FORMATS: [string, string | Buffer][] = [
  ['data.txt', CONTENTS],
  ['data.gz', GZIP],
  ['data.ZIP', ZIP],
];

function createFile(
  name: string,
  contents: string | Buffer,
  options?: ImportFileOptions,
): ImportFile {
  return openImportFile(writeTemporaryFile(name, contents), options);
}

async function collectLines(contents: string): Promise<string[]> {
  const lines: string[] = [];
  await readLines(createFile('data.txt', contents), line => lines.push(line));
  return lines;
}

async function collectRows(contents: string | Buffer, fileName = 'data.csv'): Promise<unknown[]> {
  const rows: unknown[] = [];
  await readCsvRows(createFile(fileName, contents), { requiredColumns: ['a'] }, row =>
    rows.push(row),
  );
  return rows;
}

describe('openImportFile', () => {
  test.each(FORMATS)('streams %s', async (name, contents) => {
    expect(await text(createFile(name, contents).readChunks())).toBe(CONTENTS);
  });

  test.each(FORMATS)('refuses %s when it exceeds maxBytes', async (name, contents) => {
    const file = createFile(name, contents, { maxBytes: 10 });

    await expect(text(file.readChunks())).rejects.toThrow('exceeds the limit of 10 bytes');
  });

  test.each([
    ['empty.txt', '', 'file is empty'],
    ['truncated.gz', GZIP.subarray(0, -10), 'unexpected end of file'],
    ['truncated.zip', ZIP.subarray(0, -30), 'End of central directory'],
    ['corrupt.zip', CORRUPT_ZIP, 'CRC-32 mismatch'],
  ])('refuses %s with its name and the cause', async (name, contents, expectedCause) => {
    await expect(text(createFile(name, contents).readChunks())).rejects.toThrow(
      `${name}: ${expectedCause}`,
    );
  });

  test('reports progress in decompressed bytes', async () => {
    const byteCounts: number[] = [];

    await text(
      createFile('data.gz', GZIP, {
        onProgress: ({ byteCount }) => byteCounts.push(byteCount),
      }).readChunks(),
    );

    expect(byteCounts).toEqual([CONTENTS.length]);
  });
});

describe('readLines', () => {
  test('splits only at LF and CRLF', async () => {
    expect(await collectLines('a\r\n\nb\u2028c\rd\ne')).toEqual(['a', '', 'b\u2028c\rd', 'e']);
  });

  test('joins a multibyte character that spans two chunks', async () => {
    const line = '€'.repeat(50_000);

    expect(await collectLines(line)).toEqual([line]);
  });

  test('refuses a line longer than MAX_LINE_LENGTH', async () => {
    await expect(collectLines(`a\n${'b'.repeat(MAX_LINE_LENGTH + 1)}`)).rejects.toThrow(
      'data.txt line 2: line exceeds',
    );
  });
});

describe('readCsvRows', () => {
  test('accepts a byte order mark, blank rows and quoted line breaks', async () => {
    expect(await collectRows('\uFEFFa,b\r\n\r\n1,"x\r\ny"\r\n')).toEqual([{ a: '1', b: 'x\r\ny' }]);
  });

  test.each([
    ['b,c\n1,2\n', 'data.csv line 1: header is missing columns: a'],
    ['a,b\n1,2\n3', 'data.csv line 3: expected 2 fields, got 1'],
    ['a,b\n1,"2', 'data.csv line 2: quoted field is unterminated'],
  ])('refuses %j', async (contents, expectedMessage) => {
    await expect(collectRows(contents)).rejects.toThrow(expectedMessage);
  });

  test('rejects when the underlying file is truncated', async () => {
    const truncatedGzip = gzipSync('a,b\n1,2\n').subarray(0, -4);

    await expect(collectRows(truncatedGzip, 'data.csv.gz')).rejects.toThrow(
      'unexpected end of file',
    );
  });
});
