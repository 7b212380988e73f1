import type { Recall } from '../../../services/api/generated/schema';
import { countByComponent, formatCampaignNumber, listAdvisories, sortByUrgency } from '../recalls';

const routine = { component: 'Seats', doNotDrive: false, parkOutside: null } as Recall;
const parkOutside = { ...routine, component: 'Brakes', parkOutside: true };
const doNotDrive = { ...routine, component: 'Brakes', doNotDrive: true };

test('lists each advisory once, most severe first', () => {
  expect(listAdvisories([parkOutside, doNotDrive, parkOutside])).toEqual([
    'doNotDrive',
    'parkOutside',
  ]);
});

test('sorts recalls by the severity of their advisory', () => {
  expect(sortByUrgency([routine, parkOutside, doNotDrive])).toEqual([
    doNotDrive,
    parkOutside,
    routine,
  ]);
});

test('counts recalls by component, largest first', () => {
  expect(countByComponent([routine, parkOutside, doNotDrive])).toEqual([
    ['Brakes', 2],
    ['Seats', 1],
  ]);
});

test.each([
  ['20V314000', '20V-314'],
  ['21V00M000', '21V-00M'],
  ['99V029001', '99V029001'],
])('formats campaign number %s as %s', (campaignNumber, expected) => {
  expect(formatCampaignNumber(campaignNumber)).toBe(expected);
});
