import { listDistinct } from '../collections.ts';
import type { EpaConfiguration } from './fuelEconomySchema.ts';
import type { EpaMatch } from './selectEpaRows.ts';

type Describer = (row: EpaMatch) => string | null;

function describeEngine({ vehicle }: EpaMatch): string | null {
  const { displacementLiters, isTurbocharged } = vehicle;
  return displacementLiters
    ? `${displacementLiters.toFixed(1)}L${isTurbocharged ? ' turbo' : ''}`
    : null;
}

/** In the order in which a buyer can most easily check them. */
const DESCRIBERS: Describer[] = [
  ({ model }) => model.replace(/\s+/g, ' '),
  describeEngine,
  ({ vehicle }) => vehicle.transmission,
  ({ vehicle }) => vehicle.drivetrain,
  ({ vehicle }) => (vehicle.powertrain === 'hybrid' ? 'hybrid' : null),
  ({ vehicle }) => (vehicle.isFlexFuel ? 'flex fuel' : null),
  ({ vehicle }) => `${vehicle.economy.fuelGrade} fuel`,
  ({ vehicle }) => (vehicle.hasStopStart ? 'stop-start' : null),
  ({ vehicle }) => (vehicle.hasManualMode ? 'manual shift mode' : null),
  ({ vehicle: { economy } }) => `${economy.mpgCity} city / ${economy.mpgHighway} highway`,
  ({ vehicle: { economy } }) => `${economy.mpgCombined} combined`,
];

function formatLabel(row: EpaMatch, describers: Describer[]): string {
  return describers.flatMap(describe => describe(row) ?? []).join(', ');
}

/** Returns the model name, and each further detail that tells more of `rows` apart. */
function selectDescribers(rows: EpaMatch[]): Describer[] {
  const countLabels = (describers: Describer[]): number =>
    listDistinct(rows.map(row => formatLabel(row, describers))).length;
  return DESCRIBERS.reduce(
    (selected, describer) =>
      countLabels([...selected, describer]) > countLabels(selected)
        ? [...selected, describer]
        : selected,
    DESCRIBERS.slice(0, 1),
  );
}

/** Rows that agree in every detail and figure become one configuration. */
export function labelConfigurations(rows: EpaMatch[]): EpaConfiguration[] {
  const describers = selectDescribers(rows);
  const economyByLabel = new Map(
    rows.map(row => [formatLabel(row, describers), row.vehicle.economy]),
  );
  return [...economyByLabel].map(([label, economy]) => ({ label, ...economy }));
}
