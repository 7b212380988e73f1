import { formatDate } from '../format';
import type { Block } from '../sticker/stickerLayout';
import { createHeading, createParagraph, stackBlocks } from './reportBlocks';
import type { PrintedSection } from './reportFacts';

export function describeCredit({ source, asOf }: { source: string; asOf: string }): string {
  return `${source} · ${formatDate(asOf)}`;
}

/** Returns the distinct credits of the available `sections`. */
export function describeCredits(sections: PrintedSection<unknown>[]): string {
  const credits = sections.flatMap(section =>
    section?.status === 'available' ? describeCredit(section) : [],
  );
  return [...new Set(credits)].join('; ');
}

/** Heads `createBody`'s blocks with the title, source and date, or says why there is no data. */
export function createSection<Data>(
  title: string,
  section: PrintedSection<Data>,
  createBody: (data: Data) => Block[],
): Block {
  const heading = createHeading(title, describeCredits([section]));
  if (section?.status === 'available') return stackBlocks([heading, ...createBody(section.data)]);

  const reason = section
    ? `Not available for this vehicle. ${section.reason}`
    : "This couldn't be loaded when the report was made.";
  return stackBlocks([heading, createParagraph(reason)]);
}
