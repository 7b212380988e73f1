import { powertrainModule } from '../decode/powertrainModule';
import { safetyEquipmentModule } from '../decode/safetyEquipmentModule';
import { specificationsModule } from '../decode/specificationsModule';
import { vinBreakdownModule } from '../decode/vinBreakdownModule';

/** Every module by its key, in default order. Stored layouts hold these keys, so none is renamed. */
export const MODULE_REGISTRY = {
  specifications: specificationsModule,
  safetyEquipment: safetyEquipmentModule,
  powertrain: powertrainModule,
  vinBreakdown: vinBreakdownModule,
};

export type ModuleKey = keyof typeof MODULE_REGISTRY;

export const MODULE_KEYS = Object.keys(MODULE_REGISTRY) as ModuleKey[];

export const SECTION_NAMES = [
  ...new Set(Object.values(MODULE_REGISTRY).flatMap(definition => definition.sections)),
];
