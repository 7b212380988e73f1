import type { Vehicle } from '../services/api/generated/schema';
import { buildChecklist, type Checklist } from '../utils/checklist/buildChecklist';
import { type ChecklistProgress, getChecklistProgress } from '../utils/checklist/checklistProgress';
import { useReportInput } from './useReportInput';
import { useSectionData } from './useSections';

/** Does not read the marks, so a mark does not re-render the caller. */
export function useChecklist(vehicle: Vehicle): Checklist {
  return buildChecklist(vehicle, {
    complaintGroups: useSectionData(vehicle.vin, 'complaints')?.groups ?? [],
    recalls: useSectionData(vehicle.vin, 'recalls')?.recalls ?? [],
  });
}

export function useChecklistProgress(vehicle: Vehicle): ChecklistProgress {
  const [marks] = useReportInput(vehicle.vin, 'checklist');
  return getChecklistProgress(vehicle, marks ?? {});
}
