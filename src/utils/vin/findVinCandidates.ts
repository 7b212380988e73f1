import { hasVinFormat } from './checkDigit';
import { hasUsVinStructure, replaceForbiddenLetters } from './suggestCorrections';

// One arbitrary 17-character window in eleven passes the check digit, so a candidate is always a
// whole field and never a substring of one.

const AAMVA_HEADER = /^\W*(?:AAMVA|ANSI )\d{6}/;
const AAMVA_VIN_ELEMENT = /(?:\b|VH)VAD *([A-Z0-9]{17})\b/;
const URL_VIN_PARAMETER = /[?&#](?:V|VIN)=(I?[A-Z0-9]{17})\b/;
const GM_LABEL_VIN = /^\s*(I?[A-Z0-9]{17}),\d{4},/;
const GM_PAINT_FIELD_INDEX = 8;
const GM_PAINT_CODE = /^(?:WA|U)?[ -]?(\d{3}[A-Z0-9])$/;

const VIN_LABEL = /\b(?:V\.?I\.?N|V1N\b)\.?(?: *(?:NUMBER|NO)\b)?/g;
/** Line breaks, punctuation and the words of a certification label, which no VIN spans. */
const FIELD_BOUNDARY =
  /[^A-Z0-9 .-]|\b(?:G[AV]WR|LBS?|KG|PSI|KPA|FRONT|REAR|TIRES?|RIMS?|DATE|MFD|MADE|MODEL|TYPE|PASS(?:ENGER)?|CAR|TRUCK|MPV)\b/;

function splitTokens(text: string): string[] {
  return text.split(/[^A-Z0-9]+/);
}

/** Code 39 labels may put an `I` before the VIN. */
function removeImportPrefix(token: string): string {
  return token.replace(/^I(?=.{17}$)/, '');
}

/** Excludes 17-digit serial numbers and 17-letter words. */
function isVinCandidate(token: string): boolean {
  return hasVinFormat(token) && /[A-Z]/.test(token) && /\d/.test(token);
}

function splitBarcodeFields(payload: string): string[] {
  const vinField = [AAMVA_VIN_ELEMENT, URL_VIN_PARAMETER, GM_LABEL_VIN]
    .map(pattern => pattern.exec(payload)?.[1])
    .find(Boolean);
  if (vinField) return [vinField];
  // Other elements of a registration or a driver's license can be 17 characters long.
  if (AAMVA_HEADER.test(payload)) return [];
  return splitTokens(payload.replace(/%[0-9A-F]{2}/g, ' ').replace(VIN_LABEL, ' '));
}

/** Returns the fields of `payload` that have a VIN's format, whatever their check digit. */
export function findBarcodeCandidates(payload: string): string[] {
  return splitBarcodeFields(payload.toUpperCase()).map(removeImportPrefix).filter(isVinCandidate);
}

/** Returns `field` as a candidate. One that needed a repair must also have a US VIN's structure. */
function parseTextField(field: string): string[] {
  const vin = replaceForbiddenLetters(removeImportPrefix(splitTokens(field).join('')));
  return isVinCandidate(vin) && (vin === field || hasUsVinStructure(vin)) ? [vin] : [];
}

/** Returns the fields of recognized `text` that have a VIN's format, whatever their check digit. */
export function findTextCandidates(text: string): string[] {
  const unlabeledText = text.normalize('NFKC').toUpperCase().replace(VIN_LABEL, '\n');
  const wholeTokens = splitTokens(unlabeledText).flatMap(parseTextField);
  if (wholeTokens.length > 0) return wholeTokens;
  return unlabeledText.split(FIELD_BOUNDARY).flatMap(parseTextField);
}

/** Returns the paint code in a GM door label's `payload`, with GM's `WA` prefix, or null. */
export function extractPaintCode(payload: string): string | null {
  if (!GM_LABEL_VIN.test(payload)) return null;
  const paintField = payload.split(',')[GM_PAINT_FIELD_INDEX] ?? '';
  const code = GM_PAINT_CODE.exec(paintField.trim())?.[1];
  return code ? `WA${code}` : null;
}
