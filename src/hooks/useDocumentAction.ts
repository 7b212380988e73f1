import { useState } from 'react';
import { showToast } from '../components/toast';
import { useServices } from '../context/ServicesContext';
import type { PrintableDocument } from '../services/documents/Documents';

const FAILURE_MESSAGES = {
  printDocument: "We couldn't start printing. Try again, or export the PDF.",
  exportPdf: "We couldn't export the PDF. Try again.",
};

type DocumentAction = keyof typeof FAILURE_MESSAGES;

interface DocumentActionState {
  /** The PDF renderer takes one document at a time, so disable every action while this is set. */
  pendingAction: DocumentAction | null;
  runAction: (action: DocumentAction, document: PrintableDocument) => void;
}

/** Prints or exports a document, and tells the user when that fails. */
export function useDocumentAction(): DocumentActionState {
  const { documents } = useServices();
  const [pendingAction, setPendingAction] = useState<DocumentAction | null>(null);

  function runAction(action: DocumentAction, document: PrintableDocument): void {
    setPendingAction(action);
    documents[action](document)
      .catch(() => showToast({ message: FAILURE_MESSAGES[action], isError: true }))
      .finally(() => setPendingAction(null));
  }

  return { pendingAction, runAction };
}
