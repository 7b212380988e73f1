import { expect, test } from 'vitest';
import { formatVehicleLabel } from '../../src/reports/formatVehicleLabel.ts';
import { buildVehicle } from '../support/buildVehicle.ts';

test('omits the make when the model name starts with it', () => {
  const vehicle = buildVehicle({ year: 2017, displayMake: 'Mazda', displayModel: 'Mazda3' });

  expect(formatVehicleLabel(vehicle)).toBe('2017 Mazda3');
});
