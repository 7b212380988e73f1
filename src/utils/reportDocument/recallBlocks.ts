import type { Recall } from '../../services/api/generated/schema';
import type { Block } from '../documents/page';
import { formatCount, formatDate, formatList, formatOptional, joinDetails } from '../format';
import { ADVISORY_COPY } from '../safety/advisoryCopy';
import {
  formatCampaignNumber,
  hasAdvisory,
  listAdvisories,
  sortByUrgency,
} from '../safety/recalls';
import { createSection } from './createSection';
import { createParagraph } from './reportBlocks';
import type { ReportFacts } from './reportFacts';
import { createTableRow } from './reportTable';

interface RecallLayout {
  row: Block;
  description: Block;
}

function layOutRecall(recall: Recall): RecallLayout {
  const advisoryLabels = listAdvisories([recall]).map(advisory =>
    ADVISORY_COPY[advisory].label.toUpperCase(),
  );
  const row = {
    label: joinDetails([...advisoryLabels, recall.component, recall.componentDetail]),
    detail: formatOptional(recall.reportDate, date => formatDate(date, 'monthAndYear')) ?? '',
    value: formatCampaignNumber(recall.campaignNumber),
  };
  return {
    row: createTableRow(row, 'bold'),
    description: createParagraph(recall.consequence ?? recall.summary),
  };
}

function describeOmissions(
  layouts: RecallLayout[],
  rowCount: number,
  descriptionCount: number,
): string | null {
  const omittedCounts = {
    'more recall': layouts.length - rowCount,
    description: layouts
      .slice(descriptionCount, rowCount)
      .filter(({ description }) => description.height > 0).length,
  };
  const phrases = Object.entries(omittedCounts).flatMap(([noun, count]) =>
    count > 0 ? formatCount(count, noun) : [],
  );
  return phrases.length > 0 ? `Not shown: ${formatList(phrases)}. See nhtsa.gov/recalls.` : null;
}

/**
 * Returns the largest block that `isFitting` accepts. It drops routine descriptions and then whole
 * recalls, least urgent first, and counts what it drops.
 */
export function createRecallsBlock(
  { sections }: ReportFacts,
  isFitting: (block: Block) => boolean,
): Block {
  const recalls = sections.recalls?.status === 'available' ? sections.recalls.data.recalls : [];
  const layouts = sortByUrgency(recalls).map(layOutRecall);
  const urgentCount = recalls.filter(hasAdvisory).length;
  const introduction = [
    createParagraph(
      `${formatCount(recalls.length, 'recall')} on file for this model year.`,
      'strong',
    ),
    createParagraph(
      "This report can't tell whether a recall is open on this VIN. Check at nhtsa.gov/recalls.",
    ),
  ];

  function createBlock(rowCount: number, descriptionCount: number): Block {
    return createSection(sections, 'recalls', () => [
      ...introduction,
      ...layouts
        .slice(0, rowCount)
        .flatMap(({ row, description }, index) =>
          index < descriptionCount ? [row, description] : row,
        ),
      createParagraph(describeOmissions(layouts, rowCount, descriptionCount), 'strong'),
    ]);
  }

  let rowCount = layouts.length;
  let descriptionCount = layouts.length;
  while (rowCount > 0 && !isFitting(createBlock(rowCount, descriptionCount))) {
    if (descriptionCount > urgentCount) descriptionCount -= 1;
    else rowCount -= 1;
  }
  return createBlock(rowCount, descriptionCount);
}
