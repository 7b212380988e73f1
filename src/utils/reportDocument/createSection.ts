import type { SectionData } from '../../services/api/sectionTypes';
import { type Block, EMPTY_BLOCK, stackBlocks } from '../documents/page';
import { formatDate } from '../format';
import { createHeading, createParagraph } from './reportBlocks';
import {
  PRINTED_SECTION_NAMES,
  type PrintedSection,
  type PrintedSectionName,
  type ReportFacts,
  SECTION_TITLES,
} from './reportFacts';

export function describeCredit({ source, asOf }: { source: string; asOf: string }): string {
  return `${source} · ${formatDate(asOf)}`;
}

/** Heads `createBody`'s blocks with the title, source and date. Takes no space without data. */
export function createSection<Name extends PrintedSectionName>(
  sections: ReportFacts['sections'],
  name: Name,
  createBody: (data: SectionData[Name]) => Block[],
): Block {
  const section: PrintedSection<SectionData[Name]> = sections[name];
  if (section?.status !== 'available') return EMPTY_BLOCK;
  return stackBlocks([
    createHeading(SECTION_TITLES[name], describeCredit(section)),
    ...createBody(section.data),
  ]);
}

/** Names each section that has no data, with the reason. */
export function createMissingSectionsBlock({ sections }: ReportFacts): Block {
  const paragraphs = PRINTED_SECTION_NAMES.flatMap(name => {
    const section = sections[name];
    if (section?.status === 'available') return [];
    const reason = section?.reason ?? "This couldn't be loaded when the report was made.";
    const advice = name === 'recalls' ? 'Check this VIN at nhtsa.gov/recalls.' : '';
    return createParagraph(`${SECTION_TITLES[name]}: ${reason} ${advice}`);
  });
  if (paragraphs.length === 0) return EMPTY_BLOCK;
  return stackBlocks([
    createHeading('Not in this report', 'Missing data is not a clean record'),
    ...paragraphs,
  ]);
}
