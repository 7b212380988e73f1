import { type Block, stackBlocks } from '../documents/page';
import { listFuelFigures } from '../documents/vehicleFacts';
import { formatDollars, joinDetails } from '../format';
import { describeFuelBasis } from '../ownership/fuelCopy';
import { listEnergyNames } from '../ownership/fuelCost';
import {
  describeRemainingCoverage,
  describeTerm,
  describeWarrantyAssumptions,
  WARRANTY_KINDS,
  WARRANTY_STATES,
} from '../ownership/warrantyCopy';
import { createSection, describeCredit } from './createSection';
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

function formatCost(cost: number | null = null): string {
  return cost === null ? 'Unknown' : formatDollars(cost);
}

function describeCostCredits({
  sections: { costRates, insurance, maintenance },
  fuelCost,
}: ReportFacts): string {
  const energyCredits =
    fuelCost && costRates?.status === 'available'
      ? listEnergyNames(fuelCost).map(name => costRates.data.sources[name])
      : [];
  const sectionCredits = [insurance, maintenance].filter(
    section => section?.status === 'available',
  );
  return [...energyCredits, ...sectionCredits].map(describeCredit).join('; ');
}

export function createRunningCostsBlock(facts: ReportFacts): Block {
  const { fuelCost, insuranceQuote, firstYearMaintenanceCost, enteredMileage } = facts;
  const basis = enteredMileage === null ? 'Estimates at an assumed mileage' : 'Estimates';
  return stackBlocks([
    createHeading('First-year running costs', `${basis}, without depreciation or interest`),
    createFigureRow([
      { label: 'Fuel or charging', value: formatCost(fuelCost?.yearly?.total) },
      {
        label: insuranceQuote ? `Insurance, ${insuranceQuote.level} coverage` : 'Insurance',
        value: formatCost(insuranceQuote && insuranceQuote.monthly * 12),
      },
      { label: 'Maintenance and repairs', value: formatCost(firstYearMaintenanceCost) },
    ]),
    createParagraph(fuelCost?.yearly ? describeFuelBasis(fuelCost) : null),
    createParagraph(describeCostCredits(facts), 'caption'),
  ]);
}
