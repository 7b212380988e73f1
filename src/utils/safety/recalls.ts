import type { Recall } from '../../services/api/generated/schema';

export type Advisory = 'doNotDrive' | 'parkOutside';

/** Most severe first. */
const ADVISORIES: Advisory[] = ['doNotDrive', 'parkOutside'];

/** Returns each advisory that any of `recalls` carries, most severe first. */
export function listAdvisories(recalls: Recall[]): Advisory[] {
  return ADVISORIES.filter(advisory => recalls.some(recall => recall[advisory]));
}

export function hasAdvisory(recall: Recall): boolean {
  return listAdvisories([recall]).length > 0;
}

/** Moves recalls with an advisory to the front, most severe first, and keeps the order otherwise. */
export function sortByUrgency(recalls: Recall[]): Recall[] {
  const urgentRecalls = ADVISORIES.flatMap(advisory => recalls.filter(recall => recall[advisory]));
  return [...new Set([...urgentRecalls, ...recalls])];
}

/** Returns the number of `recalls` per component, largest first. */
export function countByComponent(recalls: Recall[]): [component: string, count: number][] {
  const counts = new Map<string, number>();
  for (const { component } of recalls) counts.set(component, (counts.get(component) ?? 0) + 1);
  return [...counts].sort(([, firstCount], [, secondCount]) => secondCount - firstCount);
}

/** "20V314000" → "20V-314", the form in letters to owners. Any other suffix is kept. */
export function formatCampaignNumber(campaignNumber: string): string {
  return campaignNumber.replace(/^(\d{2}[A-Z])(\w{3})000$/, '$1-$2');
}
