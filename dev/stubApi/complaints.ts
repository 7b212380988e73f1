import type { Complaints } from '../../src/services/api/generated/schema';

const NO_HARM = { crashCount: 0, fireCount: 0, injuryCount: 0, deathCount: 0 };

export const STUB_COMPLAINTS: Complaints = {
  totalCount: 274,
  crashCount: 9,
  fireCount: 1,
  injuryCount: 4,
  deathCount: 0,
  groups: [
    { ...NO_HARM, key: 'driverAssistance', component: 'Driver assistance', count: 148 },
    { ...NO_HARM, key: 'engine', component: 'Engine', count: 86, fireCount: 1 },
    { ...NO_HARM, key: 'brakes', component: 'Brakes', count: 40, crashCount: 9, injuryCount: 4 },
  ],
  periodStart: '2020-01-01',
  periodEnd: '2026-12-15',
  modelYears: [
    { year: 2018, totalCount: 910 },
    { year: 2019, totalCount: 274 },
    { year: 2020, totalCount: 165 },
  ],
};
