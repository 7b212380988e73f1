import Bookmark from 'lucide-react-native/icons/bookmark';
import { type ReactElement, useState } from 'react';
import { useSavedReports, useSaveReport } from '../../hooks/useSavedReports';
import { describeError } from '../../services/api/describeError';
import { IconButton } from '../IconButton';
import { showToast } from '../toast';
import { SavedReportSheet } from './SavedReportSheet';

interface SaveButtonProps {
  vin: string;
}

/** Saves the report, or opens its options once it is saved. */
export function SaveButton({ vin }: SaveButtonProps): ReactElement {
  const savedReport = useSavedReports().data?.find(report => report.vin === vin);
  const { mutateAsync, isPending } = useSaveReport();
  const [isEditing, setIsEditing] = useState(false);

  async function saveReport(): Promise<void> {
    try {
      await mutateAsync({ vin });
      showToast({ message: 'Saved. It opens offline too.' });
    } catch (error) {
      const { title, message } = describeError(error);
      showToast({ message: `${title}. ${message}`, isError: true });
    }
  }

  return (
    <>
      <IconButton
        icon={Bookmark}
        label={savedReport ? 'Edit saved report' : 'Save report'}
        isActive={savedReport !== undefined}
        disabled={isPending}
        onPress={savedReport ? () => setIsEditing(true) : saveReport}
      />
      {isEditing && savedReport && (
        <SavedReportSheet savedReport={savedReport} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
