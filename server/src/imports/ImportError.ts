export interface ImportErrorOptions extends ErrorOptions {
  fileName?: string;
  lineNumber?: number;
}

/** A refused input. The message reads `<fileName> line <lineNumber>: <reason>`. */
export class ImportError extends Error {
  override readonly name = 'ImportError';
  readonly fileName: string | undefined;
  readonly lineNumber: number | undefined;

  constructor(reason: string, { fileName, lineNumber, ...options }: ImportErrorOptions = {}) {
    const line = lineNumber === undefined ? '' : ` line ${lineNumber}`;
    super(fileName === undefined ? reason : `${fileName}${line}: ${reason}`, options);
    this.fileName = fileName;
    this.lineNumber = lineNumber;
  }
}

/** Returns `error` as an ImportError at `location`, unless it already names a file. */
export function toImportError(error: unknown, location: ImportErrorOptions): ImportError {
  if (error instanceof ImportError && error.fileName !== undefined) {
    return error;
  }
  const reason = error instanceof Error ? error.message : String(error);
  return new ImportError(reason, { ...location, cause: error });
}
