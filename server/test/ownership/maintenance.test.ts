import { expect, test } from 'vitest';
import type { Vehicle } from '../../src/decoder/vehicleSchema.ts';
import { readMaintenance } from '../../src/ownership/maintenanceSection.ts';
import { readSectionData } from './readSectionData.ts';

function listCosts(task: string, vehicle: Partial<Vehicle> = {}) {
  return readSectionData(readMaintenance, vehicle)
    .services.filter(service => service.task === task)
    .map(service => service.estCost);
}

test.each<[string, Partial<Vehicle>]>([
  ['Oil change', { powertrain: 'plugInHybrid' }],
  ['Oil change', { powertrain: 'diesel' }],
  ['Fuel filters', { powertrain: 'diesel' }],
  ['Differential service', { drivetrain: '4WD' }],
])('lists %s once for %o', (task, vehicle) => {
  expect(listCosts(task, vehicle)).toHaveLength(1);
});

test.each<[string, Partial<Vehicle>]>([
  ['Oil change', { powertrain: 'electric' }],
  ['Spark plugs', { powertrain: 'diesel' }],
  ['Differential service', { drivetrain: 'FWD' }],
])('omits %s for %o', (task, vehicle) => {
  expect(listCosts(task, vehicle)).toEqual([]);
});

test.each([
  ['HONDA', 75],
  ['PONTIAC', 90],
  ['BMW', 110],
])('scales an oil change for %s to $%i', (make, expectedCost) => {
  expect(listCosts('Oil change', { make })).toEqual([expectedCost]);
});

test('an exotic make gets no estimate from averages', () => {
  expect(() => readSectionData(readMaintenance, { make: 'FERRARI' })).toThrow('unavailable');
});

test('a motorcycle gets no car schedule', () => {
  expect(() => readSectionData(readMaintenance, { bodyType: 'motorcycle' })).toThrow('unavailable');
});
