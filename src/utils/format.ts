import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const INTEGER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });
const CENTS_FORMAT = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** 58200 → "58,200" */
export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

/** 21450 → "$21,450" */
export function formatDollars(amount: number): string {
  const sign = Math.round(amount) < 0 ? '−' : '';
  return `${sign}$${formatInteger(Math.abs(amount))}`;
}

/** 521.99 → "$521.99" */
export function formatDollarsAndCents(amount: number): string {
  return CENTS_FORMAT.format(amount);
}

/** 7240 → "7.2k", 58200 → "58k". Hermes has no compact notation on iOS. */
export function formatCompact(value: number): string {
  if (Math.abs(value) < 1000) return formatInteger(value);
  const decimalCount = Math.abs(value) < 10_000 ? 1 : 0;
  return `${Number((value / 1000).toFixed(decimalCount))}k`;
}

/** 58200 → "58,200 mi" */
export function formatMiles(miles: number): string {
  return `${formatInteger(miles)} mi`;
}

/** (3, "recall") → "3 recalls" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Formats a known `value`, and keeps an unknown one null. */
export function formatOptional<Value>(
  value: Value | null,
  formatValue: (value: Value) => string,
): string | null {
  return value === null ? null : formatValue(value);
}

const DATE_PATTERNS = {
  full: 'MMM d, yyyy',
  monthAndDay: 'MMM d',
  monthAndYear: 'MMM yyyy',
  year: 'yyyy',
};

type DateStyle = keyof typeof DATE_PATTERNS;

/** Keeps "2025" and "2026-10" from being shown as January 1 and October 1. */
function getDefaultDateStyle(date: string | number): DateStyle {
  if (typeof date === 'number' || date.length > 'yyyy-MM'.length) return 'full';
  return date.includes('-') ? 'monthAndYear' : 'year';
}

/** Formats an ISO string or epoch milliseconds. A date without a time keeps its calendar day. */
export function formatDate(
  date: string | number,
  style: DateStyle = getDefaultDateStyle(date),
): string {
  return format(typeof date === 'string' ? parseISO(date) : date, DATE_PATTERNS[style]);
}

/** Joins the known `parts` with a middle dot. */
export function joinDetails(parts: (string | number | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** ["a", "b", "c"] → "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[]): string {
  return [items.slice(0, -1).join(', '), ...items.slice(-1)].filter(Boolean).join(' and ');
}
