import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

export interface InServiceDate {
  /** ISO 8601, and never in the future. */
  date: string;
  source: 'user' | 'feed' | 'assumed';
}

interface InServiceDateOptions {
  enteredDate: string | null;
  feedDate: string | null;
  modelYear: number;
  isNew: boolean;
  now: Date;
}

/** Both fields are null for an empty entry. */
type DateEntry = { value: string | null; error: null } | { value: null; error: string };

/** For text whose separators are replaced by spaces. `yy` comes first, as `yyyy` also matches it. */
const ENTRY_FORMATS = [
  'M d yy',
  'M d yyyy',
  'yyyy M d',
  'MMMM d yyyy',
  'M yy',
  'M yyyy',
  'MMMM yyyy',
  'MMddyyyy',
];

function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Assumes today for a new vehicle, and January 1 of `modelYear` for a used one. */
export function resolveInServiceDate({
  enteredDate,
  feedDate,
  modelYear,
  isNew,
  now,
}: InServiceDateOptions): InServiceDate {
  const today = formatIsoDate(now);
  if (enteredDate !== null && enteredDate <= today) return { date: enteredDate, source: 'user' };
  if (feedDate !== null && feedDate <= today) return { date: feedDate, source: 'feed' };

  const modelYearStart = `${modelYear}-01-01`;
  return { date: isNew || modelYearStart > today ? today : modelYearStart, source: 'assumed' };
}

/** Reads a date as people type it: "3/15/2021", "March 2021", "2021-03-15". */
export function parseInServiceDate(text: string, modelYear: number, now: Date): DateEntry {
  if (text.trim() === '') return { value: null, error: null };

  const dateText = text.replace(/\W+/g, ' ').trim();
  const date = ENTRY_FORMATS.map(entryFormat => parse(dateText, entryFormat, now)).find(isValid);
  if (!date) return { value: null, error: `Enter a date like 3/15/${modelYear}.` };
  if (date > now || date.getFullYear() < modelYear - 1) {
    return { value: null, error: `Enter a date from ${modelYear - 1} to today.` };
  }
  return { value: formatIsoDate(date), error: null };
}
