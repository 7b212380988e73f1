/** 0 → "Yr 1" */
export function formatYearLabel(yearIndex: number): string {
  return `Yr ${yearIndex + 1}`;
}

/** 24 → "2y" */
export function formatMonthTick(month: number): string {
  return month === 0 ? 'Now' : `${month / 12}y`;
}

/** Returns 0, 12, 24 and so on, up to `lastMonth`. */
export function listAnniversaryMonths(lastMonth: number): number[] {
  return Array.from({ length: Math.floor(lastMonth / 12) + 1 }, (_, year) => year * 12);
}

/** Returns the anniversaries and `lastMonth` itself. */
export function listChartMonths(lastMonth: number): number[] {
  return [...new Set([...listAnniversaryMonths(lastMonth), lastMonth])];
}
