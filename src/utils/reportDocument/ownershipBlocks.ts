import { type Block, stackBlocks } from '../documents/page';
import { listFuelFigures } from '../documents/vehicleFacts';
import { formatDollars, formatOptional, joinDetails } from '../format';
import {
  describeRemainingCoverage,
  describeTerm,
  describeWarrantyAssumptions,
  WARRANTY_KINDS,
  WARRANTY_STATES,
} from '../ownership/warrantyCopy';
import { createSection, describeCredits } from './createSection';
import { createFigureRow, createHeading, createParagraph } from './reportBlocks';
import type { ReportFacts } from './reportFacts';
import { createTableRow } from './reportTable';

export function createFuelEconomyBlock({ sections, fuelEconomy }: ReportFacts): Block {
  return createSection(sections, 'fuelEconomy', () =>
    fuelEconomy ? [createFigureRow(listFuelFigures(fuelEconomy))] : [],
  );
}

export function createWarrantyBlock({ sections, warranty }: ReportFacts): Block {
  return createSection(sections, 'warranty', () => {
    if (!warranty || warranty.coverages.length === 0) {
      return [createParagraph('The terms are unknown. A dealer can look them up by VIN.')];
    }
    return [
      ...warranty.coverages.map(coverage =>
        createTableRow({
          label: joinDetails([
            WARRANTY_KINDS[coverage.kind].label,
            describeTerm(coverage),
            describeRemainingCoverage(coverage) + (coverage.status === 'active' ? ' left' : ''),
          ]),
          value: WARRANTY_STATES[coverage.status].label,
        }),
      ),
      createParagraph(describeWarrantyAssumptions(warranty), 'caption'),
    ];
  });
}

function formatCost(cost: number | null): string {
  return formatOptional(cost, formatDollars) ?? 'Unknown';
}

export function createRunningCostsBlock({
  sections,
  firstYearCosts,
  enteredMileage,
}: ReportFacts): Block {
  const basis = enteredMileage === null ? 'Estimates at an assumed mileage' : 'Estimates';
  return stackBlocks([
    createHeading('First-year running costs', `${basis}, without depreciation or interest`),
    createFigureRow([
      { label: 'Fuel or charging', value: formatCost(firstYearCosts.fuel) },
      { label: 'Insurance', value: formatCost(firstYearCosts.insurance) },
      { label: 'Maintenance and repairs', value: formatCost(firstYearCosts.maintenance) },
    ]),
    createParagraph(
      describeCredits([sections.costRates, sections.insurance, sections.maintenance]),
      'caption',
    ),
  ]);
}
