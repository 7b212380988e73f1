import type { Recall } from '../../services/api/generated/schema';
import { formatCount, formatDate, formatOptional, joinDetails } from '../format';
import { formatList } from '../ownership/formatOwnership';
import { ADVISORY_COPY } from '../safety/advisoryCopy';
import { formatCampaignNumber, listAdvisories, sortByUrgency } from '../safety/recalls';
import type { Block } from '../sticker/stickerLayout';
import { createSection } from './createSection';
import { createParagraph, stackBlocks } from './reportBlocks';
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
 * Returns the most that `isFitting` accepts. It drops descriptions and then whole recalls, least
 * urgent first, and counts what it drops.
 */
export function listRecallBlocks(
  { sections }: ReportFacts,
  isFitting: (blocks: Block[]) => boolean,
): Block[] {
  const recalls = sections.recalls?.status === 'available' ? sections.recalls.data.recalls : [];
  const layouts = sortByUrgency(recalls).map(layOutRecall);
  const introduction = stackBlocks([
    createSection('Recalls', sections.recalls, () => [
      createParagraph(
        `${formatCount(recalls.length, 'recall')} on file for this model year.`,
        'strong',
      ),
    ]),
    createParagraph(
      "This report can't tell whether a recall is open on this VIN. Check at nhtsa.gov/recalls.",
    ),
  ]);

  function listBlocks(rowCount: number, descriptionCount: number): Block[] {
    const entries = layouts
      .slice(0, rowCount)
      .map(({ row, description }, index) =>
        index < descriptionCount ? stackBlocks([row, description]) : row,
      );
    return [
      stackBlocks([introduction, ...entries.slice(0, 1)]),
      ...entries.slice(1),
      createParagraph(describeOmissions(layouts, rowCount, descriptionCount), 'caption'),
    ];
  }

  let rowCount = layouts.length;
  let descriptionCount = layouts.length;
  while (rowCount > 0 && !isFitting(listBlocks(rowCount, descriptionCount))) {
    if (descriptionCount > 0) descriptionCount -= 1;
    else rowCount -= 1;
  }
  return listBlocks(rowCount, descriptionCount);
}
