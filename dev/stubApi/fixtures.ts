import type { Profile, RecentSearch, ReportHeader } from '../../src/services/api/generated/schema';

export const STUB_VIN = '1HGCV1F39KA012345';

export const STUB_PROFILE: Profile = {
  id: '7b0f6c1e-3c52-4a55-9d0a-5f1f6f0c2a11',
  email: 'buyer@example.com',
  authProvider: 'email',
  zip: '30301',
  location: { city: 'Atlanta', state: 'GA' },
  tier: 'free',
  freeSearchesUsed: 0,
  freeSearchLimit: 3,
  entitlement: null,
};

export const STUB_HEADER: ReportHeader = {
  vehicle: {
    vin: STUB_VIN,
    year: 2019,
    make: 'HONDA',
    model: 'Accord',
    trim: 'Sport',
    series: null,
    displayMake: 'Honda',
    displayModel: 'Accord',
    displayTrim: 'Sport',
    bodyType: 'sedan',
    bodyStyle: 'Sedan',
    doorCount: 4,
    seatCount: 5,
    grossWeightClass: '4,001–5,000 lb',
    engine: '1.5L turbo I4',
    displacementLiters: 1.5,
    cylinderCount: 4,
    horsepower: 192,
    isTurbocharged: true,
    batteryKwh: null,
    fuelType: 'Gasoline',
    powertrain: 'gasoline',
    transmission: 'CVT',
    drivetrain: 'FWD',
    msrp: null,
    manufacturer: 'American Honda Motor Co., Inc.',
    plant: { city: 'Marysville', state: 'Ohio', country: 'United States' },
    safetyFeatures: [
      { name: 'Adaptive cruise control', category: 'driverAssistance', availability: 'standard' },
      { name: 'Blind spot warning', category: 'driverAssistance', availability: 'optional' },
    ],
  },
  source: 'Sample data',
  asOf: '2027-01-04',
  photoId: null,
  paintHex: null,
  typicalMileage: 96000,
  typicalMilesPerYear: 12000,
  inputs: {
    mileage: null,
    askingPrice: null,
    paint: null,
    epaConfigurationId: null,
    inServiceDate: null,
    ownership: null,
    sticker: null,
    checklist: null,
    notes: null,
  },
  savedLabel: null,
};

export const STUB_RECENT_SEARCH: RecentSearch = {
  vin: STUB_VIN,
  label: '2019 Honda Accord',
  searchedAt: '2027-01-05T15:00:00.000Z',
  isFreeToOpen: true,
};
