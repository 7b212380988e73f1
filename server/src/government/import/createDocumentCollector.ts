import { getOrCreate } from '../collections.ts';

interface NamedRecord {
  make: string;
  model: string;
}

interface DocumentCollector<SourceRecord> {
  addRecord(documentId: string, record: SourceRecord): void;
  /** Returns each document's first record, with the makes and models of all its records. */
  listDocuments(): { record: SourceRecord; names: string[] }[];
}

/** A recall or investigation repeats its whole text for each model, year and component. */
export function createDocumentCollector<
  SourceRecord extends NamedRecord,
>(): DocumentCollector<SourceRecord> {
  const documents = new Map<string, { record: SourceRecord; names: Set<string> }>();
  return {
    addRecord(documentId, record) {
      // A field is a slice that keeps its whole chunk of the file in memory, so clones are stored.
      const { names } = getOrCreate(documents, documentId, () => ({
        record: structuredClone(record),
        names: new Set<string>(),
      }));
      const name = `${record.make} ${record.model}`;
      if (!names.has(name)) names.add(structuredClone(name));
    },
    listDocuments: () =>
      [...documents.values()].map(({ record, names }) => ({ record, names: [...names] })),
  };
}
