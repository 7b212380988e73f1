import Columns2 from 'lucide-react-native/icons/columns-2';
import { type ReactElement, useState } from 'react';
import type { SavedReport } from '../../services/api/generated/schema';
import { MIN_COMPARED_COUNT } from '../../utils/compare/ComparedVehicle';
import { Button } from '../Button';
import { Note } from '../Note';
import { CompareSheet } from './CompareSheet';

interface CompareButtonProps {
  savedReports: SavedReport[];
}

export function CompareButton({ savedReports }: CompareButtonProps): ReactElement | null {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (savedReports.length === 0) return null;
  if (savedReports.length < MIN_COMPARED_COUNT) {
    return <Note>Save one more to compare them side by side.</Note>;
  }

  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon={Columns2}
        label="Compare"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CompareSheet savedReports={savedReports} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
