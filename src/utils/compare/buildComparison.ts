import type { SectionName } from '../../services/api/sectionTypes';
import type { ComparedVehicle } from './ComparedVehicle';
import { getAskingPriceCell, getCostCell, getValueCell, getVerdictCell } from './priceCells';
import { type ComparisonCell, findBestIndex } from './ranking';
import {
  getComplaintsCell,
  getFuelEconomyCell,
  getRecallsCell,
  getStarsCell,
  getWarrantyCell,
} from './vehicleCells';

export interface ComparisonRow {
  label: string;
  /** In the order of the vehicles. A null cell is loading. */
  cells: (ComparisonCell | null)[];
  bestIndex: number | null;
}

interface RowDefinition {
  label: string;
  sections: SectionName[];
  /** Returns null when the vehicle has no data for the row. */
  getCell: (vehicle: ComparedVehicle) => ComparisonCell | null;
}

const ROW_DEFINITIONS: RowDefinition[] = [
  { label: 'Asking price', sections: [], getCell: getAskingPriceCell },
  { label: 'Retail value', sections: ['market'], getCell: getValueCell },
  { label: 'Against retail', sections: ['market'], getCell: getVerdictCell },
  {
    label: 'Cost a month',
    sections: ['costRates', 'market', 'insurance', 'fuelEconomy', 'maintenance'],
    getCell: getCostCell,
  },
  { label: 'Combined economy', sections: ['fuelEconomy'], getCell: getFuelEconomyCell },
  { label: 'Crash rating', sections: ['safetyRatings'], getCell: getStarsCell },
  { label: 'Recalls', sections: ['recalls'], getCell: getRecallsCell },
  { label: 'Owner complaints', sections: ['complaints'], getCell: getComplaintsCell },
  { label: 'Powertrain warranty', sections: ['warranty'], getCell: getWarrantyCell },
];

export const COMPARED_SECTIONS = [...new Set(ROW_DEFINITIONS.flatMap(row => row.sections))];

function buildCell(
  { sections, getCell }: RowDefinition,
  vehicle: ComparedVehicle,
): ComparisonCell | null {
  if (sections.some(name => vehicle.loadingSections.includes(name))) return null;
  const hasFailed = sections.some(name => vehicle.failedSections.includes(name));
  return getCell(vehicle) ?? { text: null, note: hasFailed ? "Couldn't load" : 'Not available' };
}

export function buildComparison(vehicles: ComparedVehicle[]): ComparisonRow[] {
  return ROW_DEFINITIONS.map(definition => {
    const cells = vehicles.map(vehicle => buildCell(definition, vehicle));
    const bestIndex = cells.every(cell => cell !== null) ? findBestIndex(cells) : null;
    return { label: definition.label, cells, bestIndex };
  });
}
