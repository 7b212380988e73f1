/** 6.875 → "6.875%" */
export function formatPercent(percent: number): string {
  return `${Number(percent.toFixed(3))}%`;
}

/** 27.84 → "27.8" */
export function formatDecimal(value: number): string {
  return String(Number(value.toFixed(1)));
}

/** 27 → "2 yr 3 mo". A `monthCount` of 0 is a part of a month. */
export function formatDuration(monthCount: number): string {
  const years = Math.floor(monthCount / 12);
  const months = monthCount % 12;
  return (
    [years > 0 && `${years} yr`, months > 0 && `${months} mo`].filter(Boolean).join(' ') || '<1 mo'
  );
}
