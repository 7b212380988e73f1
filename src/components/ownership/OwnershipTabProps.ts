import type { Vehicle } from '../../services/api/generated/schema';

export interface OwnershipTabProps {
  vehicle: Vehicle;
  /** The key of the card whose content the tab opens at. */
  moduleKey?: string;
}
