import type { EpaConfiguration, FuelEconomy } from '../../src/services/api/generated/schema';

export const STUB_CVT_CONFIGURATION: EpaConfiguration = {
  id: 101,
  label: '1.5L turbo, CVT',
  mpgCity: 29,
  mpgHighway: 35,
  mpgCombined: 31,
  unit: 'mpg',
  fuelGrade: 'regular',
  electric: null,
  co2GramsPerMile: 287,
  greenhouseGasScore: 7,
};

export const STUB_MANUAL_CONFIGURATION: EpaConfiguration = {
  ...STUB_CVT_CONFIGURATION,
  id: 102,
  label: '1.5L turbo, 6-speed manual',
  mpgCity: 26,
  mpgCombined: 30,
  co2GramsPerMile: 296,
  greenhouseGasScore: 6,
};

export const STUB_FUEL_ECONOMY: FuelEconomy = {
  mpgCity: 26,
  mpgHighway: 35,
  mpgCombined: 30,
  defaultConfigurationId: STUB_MANUAL_CONFIGURATION.id,
  configurations: [STUB_CVT_CONFIGURATION, STUB_MANUAL_CONFIGURATION],
};
