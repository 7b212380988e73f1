import { expect, test } from 'vitest';
import { formatComponentDetail } from '../../src/government/text/formatComponentDetail.ts';

test.each([
  ['EQUIPMENT:OTHER:LABELS', 'Labels'],
  ['SEAT BELTS:FRONT:ANCHORAGE', 'Front seat belt anchorage'],
  ['SEAT BELTS: REAR/OTHER:BUCKLE ASSEMBLY', 'Rear seat belt buckle'],
  ['AIR BAGS:FRONTAL:DRIVER SIDE:INFLATOR MODULE', 'Driver air bag inflator module'],
  ['AIR BAGS:SENSOR:SIDE IMPACT', 'Side impact sensor'],
  ['FUEL SYSTEM, GASOLINE:DELIVERY:FUEL PUMP', 'Fuel pump'],
  ['SUSPENSION:REAR:SPRINGS:COIL SPRINGS', 'Rear suspension coil springs'],
  ['EXTERIOR LIGHTING:BRAKE LIGHTS:SWITCH', 'Brake light switch'],
  ['STEERING: STEERING WHEEL/HANDLE BAR', 'Steering wheel'],
  ['ENGINE AND ENGINE COOLING:ENGINE', null],
  ['STEERING', null],
])('formats %s as %s', (componentPath, expected) => {
  expect(formatComponentDetail(componentPath)).toBe(expected);
});
