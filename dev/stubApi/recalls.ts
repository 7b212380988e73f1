import type { Recall, Recalls } from '../../src/services/api/generated/schema';

export const STUB_RECALL: Recall = {
  campaignNumber: '00V001000',
  component: 'Fuel system',
  componentKey: 'fuelSystem',
  componentDetail: 'Fuel pump',
  summary: 'The impeller in the fuel pump can swell and seize.',
  consequence: 'The fuel pump may fail, and the engine can stall while you drive.',
  remedy: 'A dealer replaces the pump at no cost.',
  reportDate: '2020-05-28',
  doNotDrive: false,
  parkOutside: false,
};

export const STUB_RECALLS: Recalls = {
  recalls: [
    STUB_RECALL,
    {
      ...STUB_RECALL,
      campaignNumber: '00V002000',
      component: 'Seat belts',
      componentKey: 'seatBelts',
      componentDetail: 'Front buckle',
      summary: 'A front buckle can stick in cold weather.',
      consequence: 'A belt that does not latch cannot restrain anyone in a crash.',
      remedy: 'A dealer replaces both front buckles.',
      reportDate: '2019-11-04',
    },
  ],
};
