import type { ComponentType } from 'react';
import { InsuranceTab } from './InsuranceTab';
import { MaintenanceTab } from './MaintenanceTab';
import type { OwnershipTabProps } from './OwnershipTabProps';
import { PaymentTab } from './PaymentTab';
import { TotalCostTab } from './TotalCostTab';
import { WarrantyTab } from './WarrantyTab';

export interface OwnershipTab {
  label: string;
  /** The cards that open this tab. */
  moduleKeys: string[];
  Content: ComponentType<OwnershipTabProps>;
}

const PAYMENT_TAB: OwnershipTab = {
  label: 'Payment',
  moduleKeys: ['payment', 'taxesAndFees'],
  Content: PaymentTab,
};

export const OWNERSHIP_TABS: OwnershipTab[] = [
  PAYMENT_TAB,
  { label: 'Insurance', moduleKeys: ['insurance'], Content: InsuranceTab },
  { label: 'Maintenance', moduleKeys: ['maintenance'], Content: MaintenanceTab },
  { label: 'Warranty', moduleKeys: ['warranty'], Content: WarrantyTab },
  {
    label: 'Total cost',
    moduleKeys: ['ownershipCost', 'fuelCost', 'depreciation'],
    Content: TotalCostTab,
  },
];

export function getInitialTab(moduleKey = ''): OwnershipTab {
  return OWNERSHIP_TABS.find(({ moduleKeys }) => moduleKeys.includes(moduleKey)) ?? PAYMENT_TAB;
}
