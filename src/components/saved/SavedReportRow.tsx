import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useVehicle } from '../../hooks/useReportHeader';
import { useDeleteSavedReport } from '../../hooks/useSavedReports';
import type { SavedReport } from '../../services/api/generated/schema';
import { DeletableRow } from '../DeletableRow';
import { ReportRow } from '../report/ReportRow';
import { SavedReportSheet } from './SavedReportSheet';

interface SavedReportRowProps {
  savedReport: SavedReport;
}

export function SavedReportRow({ savedReport }: SavedReportRowProps): ReactElement {
  const { vin, label, createdAt } = savedReport;
  const navigation = useNavigation();
  const headerQuery = useVehicle(vin);
  const deleteSavedReport = useDeleteSavedReport();
  const [isEditing, setIsEditing] = useState(false);

  function openReport(): void {
    // Brings inputs edited on another device, and detects an unreachable server.
    void headerQuery.refetch();
    navigation.navigate('Report', { vin });
  }

  return (
    <>
      <DeletableRow
        title={label}
        onDelete={() => deleteSavedReport(vin)}
        onShowOptions={() => setIsEditing(true)}
      >
        <ReportRow vin={vin} title={label} date={createdAt} onPress={openReport} />
      </DeletableRow>
      {isEditing && (
        <SavedReportSheet savedReport={savedReport} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
