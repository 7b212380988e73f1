import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type { DetailRoute } from '../../navigation/routes';
import type { Vehicle } from '../../services/api/generated/schema';
import type { SectionData, SectionName } from '../../services/api/sectionTypes';

/** The vehicle, and the data of each section `Name` as a prop of that name. */
export type ModuleCardProps<Name extends SectionName = never> = Pick<SectionData, Name> & {
  vehicle: Vehicle;
};

export interface ModuleDefinition<Name extends SectionName = SectionName> {
  title: string;
  icon: LucideIcon;
  /** What `Card` cannot do without. It reads optional sections with `useSectionData`. */
  sections: readonly Name[];
  /** Draws the available state. `ModuleFrame` draws the title, the source and the other states. */
  Card: ComponentType<ModuleCardProps<NoInfer<Name>>>;
  /** True when `Card` names its own sources. */
  hasOwnSource?: boolean;
  detailRoute: DetailRoute;
}

/** Checks at compile time that `sections` supplies every prop that `Card` needs. */
export function defineModule<Name extends SectionName = never>(
  definition: ModuleDefinition<Name>,
): ModuleDefinition {
  return definition as ModuleDefinition;
}
