import { STUB_HEADER } from '../../../../dev/stubApi/fixtures';
import { STUB_RECALL } from '../../../../dev/stubApi/recalls';
import type { ComponentKey, Recall, Vehicle } from '../../../services/api/generated/schema';
import { buildChecklist, listChecklistItems } from '../buildChecklist';
import { getChecklistProgress } from '../checklistProgress';

const { vehicle } = STUB_HEADER;

function buildRecords(componentKeys: ComponentKey[], recalls: Recall[] = []) {
  const counts = { count: 9, crashCount: 0, fireCount: 0, injuryCount: 0, deathCount: 0 };
  return {
    recalls,
    complaintGroups: componentKeys.map(key => ({ key, component: key, ...counts })),
  };
}

function listKeys(items: { key: string }[]) {
  return items.map(({ key }) => key);
}

test.each<[Partial<Vehicle>, string, string]>([
  [{ powertrain: 'electric' }, 'charging', 'fluids'],
  [{ powertrain: 'electric' }, 'driveMotor', 'transmission'],
  [{ powertrain: 'hybrid' }, 'tractionBattery', 'charging'],
  [{ powertrain: 'plugInHybrid' }, 'charging', 'driveMotor'],
  [{ powertrain: 'diesel' }, 'dieselExhaust', 'tractionBattery'],
  [{ powertrain: null }, 'engine', 'dieselExhaust'],
  [{ transmission: '6-speed manual' }, 'clutch', 'transmission'],
  [{ transmission: '7-speed automated manual' }, 'transmission', 'clutch'],
  [{ drivetrain: '4WD' }, 'fourWheelDrive', 'allWheelDrive'],
  [{ bodyType: 'convertible' }, 'convertibleTop', 'truckBed'],
  [{ bodyType: 'motorcycle' }, 'forks', 'airBagLight'],
])('%j includes %s and excludes %s', (fields, includedKey, excludedKey) => {
  const keys = listKeys(listChecklistItems({ ...vehicle, ...fields }));

  expect(keys).toContain(includedKey);
  expect(keys).not.toContain(excludedKey);
});

test('leads with the three most-reported components that have an item', () => {
  const records = buildRecords(['steering', 'hybridSystem', 'engine', 'brakes', 'lights']);

  expect(listKeys(buildChecklist(vehicle, records).priorityEntries)).toEqual([
    'steering',
    'engine',
    'brakes',
  ]);
});

test('puts the recall lookup and urgent recall components before complaints', () => {
  const records = buildRecords(['steering'], [{ ...STUB_RECALL, parkOutside: true }]);

  expect(buildChecklist(vehicle, records).priorityEntries).toMatchObject([
    { key: 'recallLookup', evidence: '1 recall' },
    { key: 'fuelSystem', evidence: '1 recall' },
    { key: 'steering', evidence: '9 complaints' },
  ]);
});

test('lists each item once', () => {
  const { priorityEntries, phases } = buildChecklist(
    vehicle,
    buildRecords(['seats', 'seatBelts'], [STUB_RECALL]),
  );
  const keys = listKeys([...priorityEntries, ...phases.flatMap(({ entries }) => entries)]);

  expect(keys.sort()).toEqual([...new Set(listKeys(listChecklistItems(vehicle)))].sort());
});

test('progress ignores the mark of an item that does not apply', () => {
  const progress = getChecklistProgress(vehicle, { charging: { status: 'problem', note: '' } });

  expect(progress.uncheckedCount).toBe(progress.itemCount);
});
