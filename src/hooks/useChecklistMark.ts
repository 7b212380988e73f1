import type { ChecklistMark } from '../services/api/generated/schema';
import { useReportInputPart, useUpdateReportInput } from './useReportInputPart';

const EMPTY_MARK: ChecklistMark = { status: 'unchecked', note: '' };

/** Reads and updates the mark of `itemKey`. Other marks do not re-render the caller. */
export function useChecklistMark(
  vin: string,
  itemKey: string,
): [ChecklistMark, (changes: Partial<ChecklistMark>) => void] {
  const mark = useReportInputPart(vin, 'checklist', marks => marks?.[itemKey] ?? EMPTY_MARK);
  const updateMarks = useUpdateReportInput(vin, 'checklist');
  return [
    mark,
    changes => updateMarks(marks => ({ ...marks, [itemKey]: { ...mark, ...changes } })),
  ];
}
