import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useSections } from '../../hooks/useSections';
import { formatVehicleName } from '../../utils/vehicleNames';
import { Banner } from '../Banner';
import type { ModuleCardProps } from '../report/defineModule';

/** Renders nothing unless the `market` section is unavailable. */
export function NoValueAdvice({ vehicle }: ModuleCardProps): ReactElement | null {
  if (useSections(vehicle.vin, ['market']).status !== 'unavailable') return null;
  return (
    <Banner
      icon={Lightbulb}
      tone="accent"
      title="Find your own range"
      message={`Look up three ${formatVehicleName(vehicle)} listings with similar mileage. The middle price is a fair guide to what this one is worth.`}
    />
  );
}
