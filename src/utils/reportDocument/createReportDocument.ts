import { printColors } from '../../constants/theme';
import type { PrintableDocument } from '../../services/documents/Documents';
import type { Drawing } from '../documents/drawing';
import { drawText } from '../documents/drawText';
import { type Block, PAGE_SIZE, stackBlocks } from '../documents/page';
import { renderDocument } from '../documents/renderDocument';
import { renderSvg } from '../documents/renderSvg';
import { formatDate, joinDetails } from '../format';
import { formatVehicleName } from '../vehicleNames';
import { createMissingSectionsBlock } from './createSection';
import { createListingsBlock, createValueBlock } from './marketBlocks';
import {
  createInspectionBlock,
  createSpecificationsBlock,
  createTitleBlock,
  listAlertBlocks,
} from './overviewBlocks';
import {
  createFuelEconomyBlock,
  createRunningCostsBlock,
  createWarrantyBlock,
} from './ownershipBlocks';
import { createRecallsBlock } from './recallBlocks';
import type { ReportFacts } from './reportFacts';
import {
  createComplaintsBlock,
  createInvestigationsBlock,
  createRatingsBlock,
} from './safetyBlocks';

const MAX_PAGE_COUNT = 3;
const FOOTER_HEIGHT = 22;
const CONTENT_HEIGHT = PAGE_SIZE.height - FOOTER_HEIGHT - 6;
const DISCLAIMER =
  "Values are estimates from asking prices. This report doesn't check title, accidents or theft.";

function paginateBlocks(blocks: Block[]): Block[][] {
  const fullPages: Block[][] = [];
  let page: Block[] = [];
  for (const block of blocks) {
    if (stackBlocks([...page, block]).height > CONTENT_HEIGHT) {
      fullPages.push(page);
      page = [];
    }
    page.push(block);
  }
  return [...fullPages, page];
}

/** Returns one drawing a page. Every list has a fixed limit but the recalls, which fill what is left. */
export function drawReportPages(facts: ReportFacts, now: Date): Drawing[] {
  const leadingBlocks = [
    createTitleBlock(facts),
    ...listAlertBlocks(facts),
    createValueBlock(facts),
    createListingsBlock(facts),
    createSpecificationsBlock(facts),
    createFuelEconomyBlock(facts),
    createRatingsBlock(facts),
  ];
  const trailingBlocks = [
    createComplaintsBlock(facts),
    createInvestigationsBlock(facts),
    createRunningCostsBlock(facts),
    createWarrantyBlock(facts),
    createInspectionBlock(facts),
    createMissingSectionsBlock(facts),
  ];
  const paginateWith = (block: Block): Block[][] =>
    paginateBlocks([...leadingBlocks, block, ...trailingBlocks]);
  const recallsBlock = createRecallsBlock(
    facts,
    block => block.height <= CONTENT_HEIGHT && paginateWith(block).length <= MAX_PAGE_COUNT,
  );
  const pages = paginateWith(recallsBlock);

  return pages.map((blocks, index) => {
    const pageLabel = joinDetails([
      `Made with Lotlight on ${formatDate(now.getTime())}`,
      facts.vehicle.vin,
      `Page ${index + 1} of ${pages.length}`,
    ]);
    const footerShapes = drawText(`${DISCLAIMER}\n${pageLabel}`, {
      x: 0,
      y: PAGE_SIZE.height - FOOTER_HEIGHT,
      width: PAGE_SIZE.width,
      height: FOOTER_HEIGHT,
      font: 'regular',
      maxFontSize: 8,
      textAnchor: 'middle',
      fill: printColors.foregroundMuted,
    });
    return { ...PAGE_SIZE, shapes: [...stackBlocks(blocks).drawShapes(0), ...footerShapes] };
  });
}

export function createReportDocument(facts: ReportFacts, now: Date): PrintableDocument {
  return {
    fileName: `Vehicle-report-${facts.vehicle.vin}`,
    html: renderDocument({
      title: `${formatVehicleName(facts.vehicle)} report`,
      pages: drawReportPages(facts, now).map(renderSvg),
    }),
  };
}
