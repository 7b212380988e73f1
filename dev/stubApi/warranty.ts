import type { Warranty } from '../../src/services/api/generated/schema';

export const STUB_WARRANTY: Warranty = {
  coverages: [
    { kind: 'basic', term: { months: 36, miles: 36_000 }, laterOwnerTerm: null, isAssumed: false },
    {
      kind: 'powertrain',
      term: { months: 60, miles: 60_000 },
      laterOwnerTerm: null,
      isAssumed: false,
    },
    {
      kind: 'corrosion',
      term: { months: 60, miles: null },
      laterOwnerTerm: null,
      isAssumed: false,
    },
  ],
  inServiceDate: null,
};
