import type { ChecklistMarks, Vehicle } from '../../services/api/generated/schema';
import { listChecklistItems } from './buildChecklist';

export interface ChecklistProblem {
  key: string;
  title: string;
  note: string;
}

export interface ChecklistProgress {
  itemCount: number;
  passCount: number;
  uncheckedCount: number;
  problems: ChecklistProblem[];
}

/** Ignores marks whose item does not apply to `vehicle`. */
export function getChecklistProgress(vehicle: Vehicle, marks: ChecklistMarks): ChecklistProgress {
  const items = listChecklistItems(vehicle);
  const passCount = items.filter(({ key }) => marks[key]?.status === 'pass').length;
  const problems = items.flatMap(({ key, title }) => {
    const mark = marks[key];
    return mark?.status === 'problem' ? { key, title, note: mark.note } : [];
  });
  const uncheckedCount = items.length - passCount - problems.length;
  return { itemCount: items.length, passCount, uncheckedCount, problems };
}
