export interface PrintableDocument {
  /** Without an extension. It becomes part of a URL, so it holds only letters, digits and hyphens. */
  fileName: string;
  /** The output of `renderDocument`. */
  html: string;
}

/** Printing and exporting produce US Letter pages, and resolve when the user cancels. */
export interface Documents {
  /** Opens the system's print dialog. */
  printDocument: (document: PrintableDocument) => Promise<void>;
  /** Opens the share sheet with `document` as a PDF. */
  exportPdf: (document: PrintableDocument) => Promise<void>;
  /** Deletes the last PDF, which stays in the cache until the next one replaces it. */
  deleteFiles: () => Promise<void>;
}
