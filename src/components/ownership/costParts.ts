import type { Tone } from '../../constants/theme';
import type { CostPart } from '../../utils/ownership/ownershipCost';

export const COST_PART_STYLES: Record<CostPart, { label: string; tone: Tone }> = {
  depreciation: { label: 'Depreciation', tone: 'accent' },
  insurance: { label: 'Insurance', tone: 'chartViolet' },
  fuel: { label: 'Fuel', tone: 'success' },
  maintenance: { label: 'Maintenance', tone: 'warning' },
  interest: { label: 'Interest', tone: 'error' },
};
