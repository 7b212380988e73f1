import type { ModelName, NameParser } from '../names/createNameParser.ts';
import { listMakeKeys } from '../names/makeGroups.ts';
import { normalizeText } from '../names/normalizeText.ts';
import { parsePowertrain } from '../names/qualifiers.ts';

export interface SummaryModel {
  firstYear: number;
  lastYear: number;
  name: ModelName;
}

/** Model years, and the list of names that follows them up to the next year or the noun. */
const MODEL_LIST =
  /\b((?:19|20)\d\d)(?:(?:-| through )((?:19|20)\d\d))? (.+?)(?=\b(?:(?:19|20)\d\d|vehicles|trucks|equipped|manufactured|built|with)\b|$)/gi;
const NAME_SEPARATOR = /, (?:and )?| and /i;
const SENTENCE_END = /(?<!\b(?:Inc|Co|Corp|Ltd|LLC|[A-Z]))\. /i;

/** Such a summary gives one span of years for many models, each of which has only part of it. */
const ABRIDGED_SUMMARY = /\brecall report\b/i;

/** A converter's campaign lists the vans of several makes, and covers only those that it altered. */
const CONVERSION = /\b(wheelchair|modified)\b/i;

/** In "Sprinter 2500 and 3500" the second name continues the first, and is not the Ram 3500. */
const BARE_PAYLOAD_CLASS = /^[1-5]500\b/;

/** Returns the models of "... is recalling certain 2013-2015 Dodge Dart and Journey vehicles." */
export function parseSummaryModels(
  summary: string,
  makeGroup: string,
  parseName: NameParser,
): SummaryModel[] {
  const sentence = summary.split(SENTENCE_END).find(text => /\brecalling\b/i.test(text));
  if (!sentence || ABRIDGED_SUMMARY.test(summary) || CONVERSION.test(sentence)) return [];

  const makePrefix = new RegExp(`^(${listMakeKeys(makeGroup).join('|')}) `, 'i');
  return [...sentence.matchAll(MODEL_LIST)].flatMap(match => {
    const [, firstYear, lastYear = firstYear, list = ''] = match;
    // In "2021 Escape and 2022 Corsair plug-in hybrid vehicles" the powertrain covers both models.
    const powertrain = parsePowertrain(normalizeText(sentence.slice(match.index)));
    return list
      .split(NAME_SEPARATOR)
      .filter(text => !BARE_PAYLOAD_CLASS.test(text))
      .map(text => parseName(text.replace(makePrefix, '')))
      .filter(name => name.isResolved)
      .map(name => ({
        firstYear: Number(firstYear),
        lastYear: Number(lastYear),
        name: { ...name, powertrain: name.powertrain ?? powertrain },
      }));
  });
}
