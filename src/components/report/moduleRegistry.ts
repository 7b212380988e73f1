import { inspectionChecklistModule } from '../checklist/inspectionChecklistModule';
import { powertrainModule } from '../decode/powertrainModule';
import { specificationsModule } from '../decode/specificationsModule';
import { vinBreakdownModule } from '../decode/vinBreakdownModule';
import { emissionsModule } from '../fuel/emissionsModule';
import { fuelEconomyModule } from '../fuel/fuelEconomyModule';
import { historyReportsModule } from '../listings/historyReportsModule';
import { listingHistoryModule } from '../listings/listingHistoryModule';
import { listingPhotosModule } from '../listings/listingPhotosModule';
import { mileageCheckModule } from '../listings/mileageCheckModule';
import { comparablesModule } from '../market/comparablesModule';
import { localValueModule } from '../market/localValueModule';
import { marketSummaryModule } from '../market/marketSummaryModule';
import { nationalValueModule } from '../market/nationalValueModule';
import { priceCheckModule } from '../market/priceCheckModule';
import { offerGuideModule } from '../offer/offerGuideModule';
import { depreciationModule } from '../ownership/depreciationModule';
import { fuelCostModule } from '../ownership/fuelCostModule';
import { insuranceModule } from '../ownership/insuranceModule';
import { maintenanceModule } from '../ownership/maintenanceModule';
import { ownershipCostModule } from '../ownership/ownershipCostModule';
import { paymentModule } from '../ownership/paymentModule';
import { taxesAndFeesModule } from '../ownership/taxesAndFeesModule';
import { warrantyModule } from '../ownership/warrantyModule';
import { paintModule } from '../paint/paintModule';
import { complaintsModule } from '../safety/complaintsModule';
import { crashTestsModule } from '../safety/crashTestsModule';
import { investigationsModule } from '../safety/investigationsModule';
import { recallsModule } from '../safety/recallsModule';
import { safetyEquipmentModule } from '../safety/safetyEquipmentModule';
import { safetyModule } from '../safety/safetyModule';
import { windowStickerModule } from '../sticker/windowStickerModule';

/** Every module by its key, in default order. Stored layouts hold these keys, so none is renamed. */
export const MODULE_REGISTRY = {
  priceCheck: priceCheckModule,
  localValue: localValueModule,
  recalls: recallsModule,
  safety: safetyModule,
  ownershipCost: ownershipCostModule,
  comparables: comparablesModule,
  specifications: specificationsModule,
  fuelEconomy: fuelEconomyModule,
  payment: paymentModule,
  offerGuide: offerGuideModule,
  complaints: complaintsModule,
  inspectionChecklist: inspectionChecklistModule,
  marketSummary: marketSummaryModule,
  nationalValue: nationalValueModule,
  warranty: warrantyModule,
  maintenance: maintenanceModule,
  insurance: insuranceModule,
  fuelCost: fuelCostModule,
  depreciation: depreciationModule,
  taxesAndFees: taxesAndFeesModule,
  mileageCheck: mileageCheckModule,
  listingHistory: listingHistoryModule,
  listingPhotos: listingPhotosModule,
  historyReports: historyReportsModule,
  crashTests: crashTestsModule,
  safetyEquipment: safetyEquipmentModule,
  investigations: investigationsModule,
  powertrain: powertrainModule,
  paint: paintModule,
  emissions: emissionsModule,
  vinBreakdown: vinBreakdownModule,
  windowSticker: windowStickerModule,
};

export type ModuleKey = keyof typeof MODULE_REGISTRY;

export const MODULE_KEYS = Object.keys(MODULE_REGISTRY) as ModuleKey[];

export const SECTION_NAMES = [
  ...new Set(Object.values(MODULE_REGISTRY).flatMap(definition => definition.sections)),
];
