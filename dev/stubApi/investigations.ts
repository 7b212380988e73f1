import type { Investigations } from '../../src/services/api/generated/schema';

export const STUB_INVESTIGATIONS: Investigations = {
  onFileCount: 120,
  investigations: [
    {
      actionNumber: 'EA00001',
      type: 'Engineering analysis',
      status: 'open',
      subject: 'Unexpected automatic braking',
      component: 'Driver assistance',
      openedDate: '2024-04-15',
      closedDate: null,
      campaignNumber: null,
      summary: 'Owners report that the vehicle brakes with nothing in its path.',
    },
  ],
};
