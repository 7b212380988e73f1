import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useDeleteSavedReport, useSaveReport } from '../../hooks/useSavedReports';
import { API_LIMITS } from '../../services/api/generated/limits';
import type { SavedReport } from '../../services/api/generated/schema';
import { Button } from '../Button';
import { ErrorBanner } from '../ErrorState';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

interface SavedReportSheetProps {
  savedReport: SavedReport;
  onClose: () => void;
}

/** Renames or deletes a saved report. Dismissing it also saves, so typed text is not lost. */
export function SavedReportSheet({ savedReport, onClose }: SavedReportSheetProps): ReactElement {
  const { vin } = savedReport;
  const [label, setLabel] = useState(savedReport.label);
  const saveReport = useSaveReport();
  const deleteSavedReport = useDeleteSavedReport();

  function saveAndClose(): void {
    if (label === savedReport.label) onClose();
    else saveReport.mutate({ vin, label }, { onSuccess: onClose });
  }

  function deleteAndClose(): void {
    onClose();
    deleteSavedReport(vin);
  }

  return (
    <Sheet title="Saved report" onClose={saveReport.isIdle ? saveAndClose : onClose}>
      <TextField
        label="Label"
        hint="Leave it empty to use the vehicle's name."
        selectTextOnFocus
        returnKeyType="done"
        maxLength={API_LIMITS.SaveReportRequest.label.maxLength}
        value={label}
        onChangeText={setLabel}
        onSubmitEditing={saveAndClose}
      />
      <ErrorBanner error={saveReport.error} />
      <Button label="Done" isLoading={saveReport.isPending} onPress={saveAndClose} />
      <Button
        variant="destructive"
        icon={Trash}
        label="Delete from Saved"
        disabled={saveReport.isPending}
        onPress={deleteAndClose}
      />
    </Sheet>
  );
}
