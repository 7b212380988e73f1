import { printColors } from '../../constants/theme';
import { drawText } from '../documents/drawText';
import { type Block, CORNER_RADIUS, EMPTY_BLOCK, PAGE_SIZE, stackBlocks } from '../documents/page';
import { formatVehicleTitle, listSpecifications } from '../documents/vehicleFacts';
import { formatCount, formatDollars, formatMiles, formatOptional, joinDetails } from '../format';
import { findOdometerWarning } from '../market/mileageCheck';
import { ADVISORY_COPY } from '../safety/advisoryCopy';
import { listAdvisories } from '../safety/recalls';
import { describeCredit } from './createSection';
import { createAlert, createHeading, createParagraph } from './reportBlocks';
import type { ReportFacts } from './reportFacts';

const TITLE_HEIGHT = 104;
const TITLE_PADDING = 20;

export function createTitleBlock({ vehicle, enteredMileage, askingPrice }: ReportFacts): Block {
  const title = formatVehicleTitle(vehicle);
  const details = joinDetails([
    vehicle.vin,
    formatOptional(enteredMileage, formatMiles),
    formatOptional(askingPrice, price => `Asking ${formatDollars(price)}`),
  ]);
  const textBox = {
    x: TITLE_PADDING,
    width: PAGE_SIZE.width - 2 * TITLE_PADDING,
    fill: printColors.paper,
  };
  return {
    height: TITLE_HEIGHT + 10,
    drawShapes: y => [
      {
        kind: 'rect',
        x: 0,
        y,
        width: PAGE_SIZE.width,
        height: TITLE_HEIGHT,
        rx: CORNER_RADIUS,
        fill: printColors.header,
      },
      ...drawText('LOTLIGHT VEHICLE REPORT', {
        ...textBox,
        y: y + 16,
        font: 'bold',
        maxFontSize: 9,
        letterSpacingEm: 0.08,
        fill: printColors.headerAccent,
      }),
      ...drawText(title, { ...textBox, y: y + 30, height: 40, font: 'bold', maxFontSize: 26 }),
      ...drawText(details, { ...textBox, y: y + 74, font: 'mono', maxFontSize: 11 }),
    ],
  };
}

export function listAlertBlocks({
  sections: { recalls, listings },
  enteredMileage,
}: ReportFacts): Block[] {
  const advisories = recalls?.status === 'available' ? listAdvisories(recalls.data.recalls) : [];
  const odometerWarning =
    listings?.status === 'available' && findOdometerWarning(listings.data, enteredMileage);
  return [
    ...advisories
      .map(advisory => ADVISORY_COPY[advisory])
      .map(({ label, advice }) => createAlert(`Urgent recall: ${label}`, advice)),
    ...(odometerWarning ? [createAlert(odometerWarning.title, odometerWarning.message)] : []),
  ];
}

export function createSpecificationsBlock({ vehicle, decodeCredit }: ReportFacts): Block {
  return stackBlocks([
    createHeading('Specifications', formatOptional(decodeCredit, describeCredit) ?? ''),
    createParagraph(
      joinDetails(listSpecifications(vehicle)) || 'The VIN gives only the year, make and model.',
    ),
  ]);
}

/** Takes no space until an item is marked. */
export function createInspectionBlock({ inspection }: ReportFacts): Block {
  const { itemCount, passCount, uncheckedCount, problemTitles } = inspection;
  if (uncheckedCount === itemCount) return EMPTY_BLOCK;
  return stackBlocks([
    createHeading('Inspection', 'Marked by the person who shared this report'),
    createParagraph(
      joinDetails([
        `${passCount} passed`,
        formatCount(problemTitles.length, 'problem'),
        `${uncheckedCount} not checked`,
      ]),
      'strong',
    ),
    createParagraph(problemTitles.length > 0 ? `Problems: ${joinDetails(problemTitles)}` : null),
  ]);
}
