import type { EpaConfiguration, FuelEconomy } from '../../services/api/generated/schema';
import { formatEpaRange, resolveFuelEconomy } from '../fuelEconomy';

const automatic = { id: 1, mpgCity: 30, mpgHighway: 35, greenhouseGasScore: 7 } as EpaConfiguration;
const manual = { ...automatic, id: 2, mpgCity: 26, greenhouseGasScore: null };
const configurations = [automatic, manual];
const fuelEconomy = { defaultConfigurationId: manual.id, configurations } as FuelEconomy;

test('assumes the default configuration when chosenId is null', () => {
  expect(resolveFuelEconomy(fuelEconomy, null)).toEqual({
    configuration: manual,
    candidates: configurations,
    isAssumed: true,
  });
});

test('narrows the candidates to the chosen configuration', () => {
  expect(resolveFuelEconomy(fuelEconomy, automatic.id)).toEqual({
    configuration: automatic,
    candidates: [automatic],
    isAssumed: false,
  });
});

test('ignores a chosenId that is not among the configurations', () => {
  expect(resolveFuelEconomy(fuelEconomy, 99)).toEqual(resolveFuelEconomy(fuelEconomy, null));
});

test('does not mark the only configuration as assumed', () => {
  const resolved = resolveFuelEconomy({ ...fuelEconomy, configurations: [manual] }, null);

  expect(resolved?.isAssumed).toBe(false);
});

test.each([
  ['differing values as a range', 'mpgCity', '26–30'],
  ['equal values as one number', 'mpgHighway', '35'],
  ['a value that one candidate lacks as null', 'greenhouseGasScore', null],
] as const)('formats %s', (_title, field, expected) => {
  expect(formatEpaRange(configurations, candidate => candidate[field])).toBe(expected);
});
