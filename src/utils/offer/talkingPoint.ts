import type { Listings, Market, Recall } from '../../services/api/generated/schema';
import type { ChecklistProblem } from '../checklist/checklistProgress';
import type { MileageBaseline } from '../market/mileageCheck';
import type { MaintenanceProjection } from '../ownership/maintenance';
import type { WarrantyStatus } from '../ownership/warranty';

export type TalkingPointKind =
  | 'odometer'
  | 'problem'
  | 'advertisedPrice'
  | 'comparables'
  | 'daysListed'
  | 'priceCuts'
  | 'mileage'
  | 'service'
  | 'warranty'
  | 'recalls';

export interface TalkingPoint {
  kind: TalkingPointKind;
  /** Unique among a vehicle's points. */
  title: string;
  evidence: string;
}

/** What is known about a vehicle. A null field is unknown and yields no point. */
export interface OfferEvidence {
  askingPrice: number | null;
  enteredMileage: number | null;
  mileageBaseline: MileageBaseline | null;
  market: Market | null;
  listings: Listings | null;
  maintenance: MaintenanceProjection | null;
  warranty: WarrantyStatus | null;
  recalls: Recall[] | null;
  problems: ChecklistProblem[];
}
