import { STUB_HEADER } from '../../../dev/stubApi/fixtures';
import { formatVehicleName } from '../vehicleNames';

test.each([
  ['Honda', 'Accord', '2019 Honda Accord'],
  ['Mazda', 'Mazda3', '2019 Mazda3'],
])('formatVehicleName names the make of %s %s once', (displayMake, displayModel, expected) => {
  expect(formatVehicleName({ ...STUB_HEADER.vehicle, displayMake, displayModel })).toBe(expected);
});
