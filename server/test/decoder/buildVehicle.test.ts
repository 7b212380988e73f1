import { expect, test } from 'vitest';
import { buildVehicle, type VehicleDescription } from '../../src/decoder/buildVehicle.ts';
import { ELEMENT, type ElementName } from '../../src/decoder/vpic/elements.ts';

type Fields = Partial<Record<ElementName | 'make' | 'model' | 'manufacturer', string>>;

function describeFields(fields: Fields): VehicleDescription {
  const { make = 'ACME', model = 'Comet', manufacturer = null } = fields;
  const texts = new Map(Object.entries(fields));
  const values = new Map(
    Object.entries(ELEMENT).map(([name, id]) => [id, texts.get(name) ?? null]),
  );
  return buildVehicle({ year: 2020, make, model, manufacturer, values });
}

test.each(['Honda', 'BMW', 'Mercedes-Benz', 'McLaren', 'Ram', 'MINI', 'Land Rover'])(
  'displays the make %s',
  expectedMake => {
    expect(describeFields({ make: expectedMake.toUpperCase() }).displayMake).toBe(expectedMake);
  },
);

test('displays a Scion under its own make', () => {
  expect(describeFields({ make: 'TOYOTA', model: 'SCION tC' })).toMatchObject({
    displayMake: 'Scion',
    displayModel: 'tC',
  });
});

test.each<[Fields, string]>([
  [{ model: 'PRIUS' }, 'Prius'],
  [{ model: 'RAV4 Prime (PHEV)' }, 'RAV4 Prime'],
  [{ make: 'POLESTAR', model: 'Polestar 2' }, '2'],
  [{ make: 'ACME', model: 'Acme', bodyClass: 'Trailer' }, 'Trailer'],
  [{ model: 'LTD' }, 'LTD'],
  [{ model: 'Silverado', series: '1500 (1/2 Ton)' }, 'Silverado 1500'],
  [{ model: 'Sierra HD', series: '2500' }, 'Sierra 2500 HD'],
  [{ model: 'Sierra', series: '2500/3500' }, 'Sierra'],
  [{ model: 'Tahoe', series: '1500' }, 'Tahoe'],
])('displays the model of %j as %s', (fields, expectedModel) => {
  expect(describeFields(fields).displayModel).toBe(expectedModel);
});

test.each<[Fields, string | null]>([
  [{ make: 'TOYOTA', series: 'ASV50L/GSV50L' }, null],
  [{ make: 'JEEP', series: 'WK' }, null],
  [{ make: 'PORSCHE', series: 'Type 992' }, null],
  [{ make: 'ACURA', trim: '20 Tech' }, 'Tech'],
  [{ make: 'KIA', series: 'VQ' }, null],
  [{ make: 'VOLVO', trim: 'ULEV2' }, null],
  [{ trim: 'Others' }, null],
  [{ trim: 'Crossword' }, 'Crossroad'],
  [{ trim: 'Modena Modena Q4' }, 'Modena Q4'],
  [{ trim: 'Styleside', series: 'Lariat' }, 'Lariat'],
  [{ trim: 'R/T Scat Pack' }, 'R/T Scat Pack'],
  [{ trim: 'EX-L / EX-L NAVI' }, 'EX-L'],
  [{ trim: 'XLT/ KING RANCH' }, 'XLT / King Ranch'],
  [{ trim: 'SX, SX X-LINE, SX-PRESTIGE, SX X-PRO' }, 'SX'],
  [{ trim: 'L/LE/XLE/LTD.' }, null],
  [{ trim: 'Ltd+M/R+NAVI(HK)' }, 'Limited'],
  [{ trim: 'GLE350-4M' }, 'GLE350 4MATIC'],
  [{ model: 'M5', trim: 'M5 / M5 Competition' }, 'Base / Competition'],
])('displays the trim of %j as %s', (fields, expectedTrim) => {
  expect(describeFields(fields).displayTrim).toBe(expectedTrim);
});

test.each<[Fields, string | null]>([
  [
    { displacementCc: '1498', turbo: 'Yes', engineConfiguration: 'In-Line', cylinderCount: '4' },
    '1.5L turbo I4',
  ],
  [
    { displacementCubicInches: '183', engineConfiguration: 'V-Shaped', cylinderCount: '6' },
    '3.0L V6',
  ],
  [{ displacementLiters: '2.5', cylinderCount: '4' }, '2.5L 4-cylinder'],
  [{ engineConfiguration: 'In-Line', cylinderCount: '8' }, '8-cylinder'],
  [{ primaryFuel: 'Electric', evDriveUnit: 'Dual Motor' }, 'Dual motor'],
  [{ displacementLiters: '0', turbo: 'Yes' }, null],
])('displays the engine of %j as %s', (fields, expectedEngine) => {
  expect(describeFields(fields).engine).toBe(expectedEngine);
});

test.each<[Fields, string]>([
  [{ primaryFuel: 'Diesel' }, 'diesel'],
  [{ primaryFuel: 'Gasoline', secondaryFuel: 'Electric' }, 'hybrid'],
  [{ primaryFuel: 'Electric', secondaryFuel: 'Gasoline' }, 'plugInHybrid'],
  [
    { primaryFuel: 'Electric', secondaryFuel: 'Gasoline', electrificationLevel: 'Strong HEV' },
    'hybrid',
  ],
  [
    { primaryFuel: 'Gasoline', secondaryFuel: 'Electric', electrificationLevel: 'Mild HEV' },
    'gasoline',
  ],
  [{ primaryFuel: 'Gasoline', trim: 'SE Hybrid' }, 'hybrid'],
  [{ primaryFuel: 'Gasoline', trim: 'Base/Hybrid' }, 'gasoline'],
])('classifies the powertrain of %j as %s', (fields, expectedPowertrain) => {
  expect(describeFields(fields).powertrain).toBe(expectedPowertrain);
});

test.each<[Fields, Partial<VehicleDescription>]>([
  [
    { transmissionStyle: 'Automatic', transmissionSpeeds: '10' },
    { transmission: '10-speed automatic' },
  ],
  [
    { transmissionStyle: 'Continuously Variable Transmission (CVT)', transmissionSpeeds: '7' },
    { transmission: 'CVT' },
  ],
  [{ driveType: '4x2' }, { drivetrain: '2WD' }],
  [{ driveType: '2WD/4WD' }, { drivetrain: null }],
  [{ bodyClass: 'Pickup', cabType: 'Crew/Super Crew/Crew Max' }, { bodyStyle: 'Crew cab pickup' }],
  [
    { grossWeightClass: 'Class 2E: 6,001 - 7,000 lb (2,722 - 3,175 kg)' },
    { grossWeightClass: '6,001–7,000 lb' },
  ],
  [{ manufacturer: 'BMW OF NORTH AMERICA,LLC' }, { manufacturer: 'BMW of North America, LLC' }],
  [
    { plantCity: 'OSNABRÜCK', plantCountry: 'GERMANY' },
    { plant: { city: 'Osnabrück', state: null, country: 'Germany' } },
  ],
])('converts %j to %j', (fields, expectedFields) => {
  expect(describeFields(fields)).toMatchObject(expectedFields);
});

test('lists standard and optional safety features, and omits unavailable ones', () => {
  const vehicle = describeFields({
    blindSpotWarning: 'Optional',
    parkingAssist: 'Not Available',
    kneeAirbags: 'Driver Seat Only',
  });

  expect(vehicle.safetyFeatures).toEqual([
    { name: 'Blind spot warning', category: 'driverAssistance', availability: 'optional' },
    { name: 'Driver knee airbag', category: 'airbags', availability: 'standard' },
  ]);
});
