import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useDocumentAction } from '../../hooks/useDocumentAction';
import { useReportFacts } from '../../hooks/useReportFacts';
import { createReportDocument } from '../../utils/reportDocument/createReportDocument';
import { IconButton } from '../IconButton';
import type { ModuleCardProps } from './defineModule';

export function ShareButton({ vehicle }: ModuleCardProps): ReactElement {
  const { facts, isLoading } = useReportFacts(vehicle);
  const { pendingAction, runAction } = useDocumentAction();
  return (
    <IconButton
      icon={Share}
      label="Share report"
      disabled={isLoading || pendingAction !== null}
      onPress={() => runAction('exportPdf', createReportDocument(facts, new Date()))}
    />
  );
}
