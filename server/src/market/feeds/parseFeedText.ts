import { createTitleCaser } from '../../decoder/display/titleCase.ts';

const MAX_TEXT_LENGTH = 80;
const MAX_URL_LENGTH = 2048;
const MAX_PHOTO_COUNT = 60;

const toTitleCase = createTitleCaser(['II', 'III', 'AFB']);

/** A comma or space separates URLs only before a scheme, because a URL can contain either. */
const URL_SEPARATOR_PATTERN = /\||[,;\s]{1,8}(?=[a-z]{1,10}:\/\/|$)/i;

/** Returns `text` on one line, without control characters and within the length limit. */
export function cleanText(text: string | undefined): string | null {
  const line = text?.replace(/\p{Cf}/gu, '').replace(/[\s\p{Cc}]+/gu, ' ');
  return line?.normalize().slice(0, MAX_TEXT_LENGTH).trim() || null;
}

/** Like `cleanText`, and converts text in a single case to title case. */
export function cleanName(text: string | undefined): string | null {
  const name = cleanText(text);
  if (name === null) return null;
  const isSingleCase = name === name.toUpperCase() || name === name.toLowerCase();
  return isSingleCase ? toTitleCase(name) : name;
}

/** Returns null unless `text` is an http or https URL without credentials. */
export function parseWebUrl(text: string | undefined): string | null {
  const url = text && text.length <= MAX_URL_LENGTH ? URL.parse(text) : null;
  if (!url || url.username || url.password) return null;
  return url.protocol === 'http:' || url.protocol === 'https:' ? url.href : null;
}

export function parsePhotoUrls(urlLists: string[]): string[] {
  const urls = urlLists
    .flatMap(urlList => urlList.split(URL_SEPARATOR_PATTERN))
    .map(parseWebUrl)
    .filter(url => url !== null);
  return [...new Set(urls)].slice(0, MAX_PHOTO_COUNT);
}
