import { ImportError, toImportError } from './ImportError.ts';
import type { ImportFile } from './importFile.ts';

export const MAX_LINE_LENGTH = 1_000_000;

/** Streams `file` as UTF-8 text, without a byte order mark. */
export async function* readTextChunks(file: ImportFile): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  for await (const chunk of file.readChunks()) {
    yield decoder.decode(chunk, { stream: true });
  }
  yield decoder.decode();
}

/**
 * Calls `onLine` for each line of `file`, blank lines included. An error that `onLine` throws is
 * rethrown as an ImportError with the file name and line number. Unlike in `node:readline`, only LF
 * and CRLF end a line: government files have other separators inside fields.
 */
export async function readLines(
  file: ImportFile,
  onLine: (line: string, lineNumber: number) => void,
): Promise<void> {
  let lineNumber = 1;
  let partialLine = '';

  function emitLine(line: string): void {
    onLine(line.endsWith('\r') ? line.slice(0, -1) : line, lineNumber);
    lineNumber += 1;
  }

  try {
    for await (const text of readTextChunks(file)) {
      const lines = (partialLine + text).split('\n');
      partialLine = lines.pop() ?? '';
      lines.forEach(emitLine);
      if (partialLine.length > MAX_LINE_LENGTH) {
        throw new ImportError(`line exceeds the limit of ${MAX_LINE_LENGTH} characters`);
      }
    }
    if (partialLine !== '') {
      emitLine(partialLine);
    }
  } catch (error) {
    throw toImportError(error, { fileName: file.name, lineNumber });
  }
}
