import { describeBody } from './display/body.ts';
import { describeDriveline } from './display/driveline.ts';
import { describeEngine } from './display/engine.ts';
import { describeFuel } from './display/fuel.ts';
import { formatMake, formatModel } from './display/modelNames.ts';
import { describeOrigin } from './display/origin.ts';
import { listSafetyFeatures } from './display/safetyFeatures.ts';
import { formatTrim } from './display/trimName.ts';
import type { Vehicle } from './vehicleSchema.ts';
import type { VpicVehicle } from './vpic/decodeElements.ts';
import { getNumber, getText } from './vpic/elements.ts';

export type VehicleDescription = Omit<Vehicle, 'vin'>;

/** Converts vPIC's values to the API's Vehicle, with text ready for display. */
export function buildVehicle({
  year,
  make,
  model,
  manufacturer,
  values,
}: VpicVehicle): VehicleDescription {
  const names = { make, model, trim: getText(values, 'trim'), series: getText(values, 'series') };
  const body = describeBody(values);
  // vPIC repeats the make as the model of many trailers.
  const displayModel = (model.toUpperCase() === make && body.bodyStyle) || formatModel(names);
  const fuel = describeFuel(names, values);
  return {
    year,
    ...names,
    displayMake: formatMake(names),
    displayModel,
    displayTrim: formatTrim(names, displayModel),
    ...body,
    ...describeEngine(fuel.powertrain, values),
    ...fuel,
    ...describeDriveline(values),
    msrp: getNumber(values, 'basePrice'),
    ...describeOrigin(manufacturer, values),
    safetyFeatures: listSafetyFeatures(values),
  };
}
