/** 21500 → "21.5k". Unlike `formatCompact`, it keeps the decimals that tell two ticks apart. */
export function formatThousandsTick(value: number): string {
  return Math.abs(value) < 1000 ? String(value) : `${Number((value / 1000).toFixed(3))}k`;
}

/** 21500 → "$21.5k" */
export function formatDollarTick(amount: number): string {
  return `${amount < 0 ? '−' : ''}$${formatThousandsTick(Math.abs(amount))}`;
}
