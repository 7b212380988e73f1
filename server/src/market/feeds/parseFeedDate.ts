import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isMatch } from 'date-fns/isMatch';
import { parse } from 'date-fns/parse';
import { LRUCache } from 'lru-cache';
import { ImportError } from '../../imports/ImportError.ts';

export type DateParser = (text: string | undefined) => string | null;

const ISO_FORMAT = 'yyyy-MM-dd';

/** For text whose separators are replaced by spaces. `yy` comes first, as `yyyy` also matches it. */
const DATE_FORMATS = [
  'M d yy',
  'M d yyyy',
  'yyyy M d',
  'yyyyMMdd',
  'MMMM d yyyy',
  'd MMMM yy',
  'd MMMM yyyy',
];
const TIME_PATTERN = /[T\s]\d{1,2}:\d{2}.*$/;
const SPREADSHEET_EPOCH = new Date(1899, 11, 30);

/** Dealer systems write a date in 1899, 1900 or 1970 when they have none. */
const MIN_DATE = new Date(2000, 0, 1);

function parseCalendarDate(dateText: string): Date | undefined {
  if (/^[45]\d{4}$/.test(dateText)) return addDays(SPREADSHEET_EPOCH, Number(dateText));

  for (const dateFormat of DATE_FORMATS) {
    const date = parse(dateText, dateFormat, MIN_DATE);
    if (date >= MIN_DATE) return date;
  }
  return undefined;
}

/**
 * Returns `text` as YYYY-MM-DD, or null if it is not a date. Throws an ImportError for a day-first
 * date, because the other dates of such a file would be misread.
 */
export function parseFeedDate(text: string): string | null {
  const dateText = text.replace(TIME_PATTERN, '').replace(/\W+/g, ' ').trim();
  const date = parseCalendarDate(dateText);
  if (date) return format(date, ISO_FORMAT);

  if (isMatch(dateText, 'd M yyyy') && !isMatch(dateText, 'M d yyyy')) {
    throw new ImportError(`date "${text}" has the day first; expected M/D/YYYY or YYYY-MM-DD`);
  }
  return null;
}

/** Returns a memoized `parseFeedDate`: a feed repeats few dates, and trying each format is slow. */
export function createDateParser(): DateParser {
  const cache = new LRUCache<string, { date: string | null }>({
    max: 5000,
    memoMethod: text => ({ date: parseFeedDate(text) }),
  });
  return text => (text === undefined ? null : cache.memo(text).date);
}
