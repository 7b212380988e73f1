import { z } from 'zod';

const drivetrainSchema = z
  .enum(['FWD', 'RWD', 'AWD', '4WD', '2WD'])
  .meta({ id: 'Drivetrain', description: '2WD means that no source names the driven axle.' });

const powertrainSchema = z
  .enum(['gasoline', 'diesel', 'hybrid', 'plugInHybrid', 'electric', 'fuelCell', 'other'])
  .meta({ id: 'Powertrain' });

const bodyTypeSchema = z
  .enum([
    'sedan',
    'coupe',
    'convertible',
    'hatchback',
    'wagon',
    'suv',
    'minivan',
    'van',
    'pickup',
    'motorcycle',
    'other',
  ])
  .meta({ id: 'BodyType' });

const safetyFeatureSchema = z
  .object({
    name: z.string(),
    category: z.enum(['driverAssistance', 'airbags', 'control']),
    availability: z.enum(['standard', 'optional']),
  })
  .meta({ id: 'SafetyFeature' });

const optionalText = z.string().nullable();
const optionalNumber = z.number().nullable();

/** A decoded VIN. A null field is one that no source reports. */
export const vehicleSchema = z
  .object({
    vin: z.string(),
    year: z.int(),
    make: z.string().describe('As vPIC gives it.'),
    model: z.string(),
    trim: optionalText.describe('As vPIC gives it.'),
    series: optionalText.describe('As vPIC gives it.'),
    displayMake: z.string().describe('The make as people write it: "Honda", "BMW".'),
    displayModel: z.string().describe('The model as people write it: "Silverado 1500".'),
    displayTrim: optionalText.describe('The trim or series without chassis codes: "Lariat".'),
    bodyType: bodyTypeSchema,
    bodyStyle: optionalText.describe('Display text: "Sedan", "Crew cab pickup".'),
    doorCount: optionalNumber,
    seatCount: optionalNumber,
    grossWeightClass: optionalText.describe('Display text: "6,001–7,000 lb".'),
    engine: optionalText.describe('Display text: "1.5L turbo I4", "Dual motor".'),
    displacementLiters: optionalNumber,
    cylinderCount: optionalNumber,
    horsepower: optionalNumber,
    isTurbocharged: z.boolean().nullable(),
    batteryKwh: optionalNumber,
    fuelType: optionalText.describe('Display text: "Gasoline", "Flex fuel (E85)".'),
    powertrain: z.union([powertrainSchema, z.null()]),
    transmission: optionalText.describe('Display text: "10-speed automatic", "CVT".'),
    drivetrain: z.union([drivetrainSchema, z.null()]),
    msrp: optionalNumber.describe('Base price in dollars when new.'),
    manufacturer: optionalText,
    plant: z.object({ city: optionalText, state: optionalText, country: optionalText }),
    safetyFeatures: z.array(safetyFeatureSchema),
  })
  .meta({ id: 'Vehicle' });

export type Vehicle = z.infer<typeof vehicleSchema>;
