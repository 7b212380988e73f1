import type { ElementName } from '../../src/decoder/vpic/elements.ts';
import { SAMPLE_VINS } from './sampleVehicles.ts';

export type SampleValues = Partial<Record<ElementName, string | number>>;

const FOUR_WHEEL_DRIVE = '4WD/4-Wheel Drive/4x4';
const CVT = 'Continuously Variable Transmission (CVT)';
const FIRST_ROW = '1st Row (Driver and Passenger)';
const TWO_ROWS = '1st and 2nd Rows';
const DRIVER_ONLY = 'Driver Seat Only';

function setAll(value: string, elements: ElementName[]): SampleValues {
  return Object.fromEntries(elements.map(element => [element, value]));
}

function describeAutomatic(transmissionSpeeds: number): SampleValues {
  return { transmissionStyle: 'Automatic', transmissionSpeeds };
}

const COLLISION_AVOIDANCE: ElementName[] = [
  'crashImminentBraking',
  'forwardCollisionWarning',
  'dynamicBrakeSupport',
];
const HIGHWAY_ASSISTANCE: ElementName[] = [
  'adaptiveCruiseControl',
  'laneDepartureWarning',
  'laneKeepingAssistance',
];
const REAR_RADAR: ElementName[] = ['blindSpotWarning', 'rearCrossTrafficAlert'];

const AIRBAGS = { frontAirbags: FIRST_ROW, sideAirbags: FIRST_ROW, curtainAirbags: TWO_ROWS };
const BASIC_EQUIPMENT = {
  ...AIRBAGS,
  ...setAll('Standard', ['antilockBrakes', 'stabilityControl', 'tractionControl']),
  ...setAll('Standard', ['backupCamera', 'daytimeRunningLights']),
  tirePressureMonitoring: 'Direct',
  seatCount: 5,
};
const ASSISTED_EQUIPMENT = {
  ...BASIC_EQUIPMENT,
  ...setAll('Standard', [...COLLISION_AVOIDANCE, ...HIGHWAY_ASSISTANCE, 'automaticHighBeams']),
};
const FULL_EQUIPMENT = {
  ...ASSISTED_EQUIPMENT,
  ...setAll('Standard', [...REAR_RADAR, 'pedestrianBraking']),
};
const TOYOTA_AIRBAGS = { kneeAirbags: DRIVER_ONLY, seatCushionAirbags: 'Passenger Seat Only' };

/**
 * Values that the offline snapshot lacks, by VIN. They follow the full vPIC where it has them. The
 * rest, including every base price in whole thousands, are assumptions.
 */
export const SAMPLE_SPECIFICATIONS: Record<string, SampleValues> = {
  [SAMPLE_VINS.accord]: {
    ...ASSISTED_EQUIPMENT,
    kneeAirbags: FIRST_ROW,
    tirePressureMonitoring: 'Indirect',
    driveType: '4x2',
    transmissionStyle: CVT,
    horsepower: 192,
    basePrice: 26180,
  },
  [SAMPLE_VINS.camry]: {
    ...FULL_EQUIPMENT,
    ...setAll('Optional', REAR_RADAR),
    ...describeAutomatic(8),
    crashNotification: 'Standard',
    kneeAirbags: FIRST_ROW,
    driveType: '4x2',
    horsepower: 203,
    basePrice: 26560,
  },
  [SAMPLE_VINS.rav4]: {
    ...FULL_EQUIPMENT,
    ...TOYOTA_AIRBAGS,
    ...setAll('Standard', ['crashNotification', 'laneCenteringAssistance']),
    ...describeAutomatic(8),
    driveType: FOUR_WHEEL_DRIVE,
    horsepower: 203,
    basePrice: 27545,
  },
  [SAMPLE_VINS.grandCherokee]: {
    ...BASIC_EQUIPMENT,
    ...setAll('Optional', [...COLLISION_AVOIDANCE, ...HIGHWAY_ASSISTANCE]),
    ...setAll('Optional', ['blindSpotWarning', 'parkingAssist']),
    ...describeAutomatic(8),
    driveType: FOUR_WHEEL_DRIVE,
    horsepower: 295,
    basePrice: 40495,
  },
  [SAMPLE_VINS.outback]: {
    ...ASSISTED_EQUIPMENT,
    ...setAll('Standard', [...REAR_RADAR, 'crashNotification']),
    seatCushionAirbags: FIRST_ROW,
    driveType: FOUR_WHEEL_DRIVE,
    transmissionStyle: CVT,
    horsepower: 182,
    basePrice: 33445,
  },
  [SAMPLE_VINS.v60]: {
    ...ASSISTED_EQUIPMENT,
    ...describeAutomatic(8),
    adaptiveCruiseControl: 'Optional',
    crashNotification: 'Standard',
    kneeAirbags: DRIVER_ONLY,
    driveType: 'FWD/Front-Wheel Drive',
    horsepower: 250,
    basePrice: 40000,
  },
  [SAMPLE_VINS.f150]: {
    ...BASIC_EQUIPMENT,
    ...setAll('Standard', [...COLLISION_AVOIDANCE, 'pedestrianBraking']),
    ...setAll('Standard', ['crashNotification', 'automaticHighBeams']),
    ...describeAutomatic(10),
    driveType: FOUR_WHEEL_DRIVE,
    cabType: 'Crew/Super Crew/Crew Max',
    horsepower: 325,
    basePrice: 44000,
  },
  [SAMPLE_VINS.prius]: {
    ...ASSISTED_EQUIPMENT,
    ...TOYOTA_AIRBAGS,
    pedestrianBraking: 'Standard',
    electrificationLevel: 'Strong HEV (Hybrid Electric Vehicle)',
    driveType: '4x2',
    transmissionStyle: CVT,
    horsepower: 96,
    basePrice: 25000,
  },
  [SAMPLE_VINS.rav4Prime]: {
    ...FULL_EQUIPMENT,
    ...TOYOTA_AIRBAGS,
    electrificationLevel: 'PHEV (Plug-in Hybrid Electric Vehicle)',
    driveType: FOUR_WHEEL_DRIVE,
    transmissionStyle: 'Electronic Continuously Variable (e-CVT)',
    horsepower: 177,
    basePrice: 40000,
  },
  [SAMPLE_VINS.model3]: {
    ...FULL_EQUIPMENT,
    ...describeAutomatic(1),
    laneCenteringAssistance: 'Standard',
    parkingAssist: 'Optional',
    kneeAirbags: FIRST_ROW,
    electrificationLevel: 'BEV (Battery Electric Vehicle)',
    evDriveUnit: 'Dual Motor',
    driveType: 'AWD/All-Wheel Drive',
    basePrice: 49000,
  },
  [SAMPLE_VINS.telluride]: {
    ...FULL_EQUIPMENT,
    ...describeAutomatic(8),
    rearAutomaticBraking: 'Standard',
    kneeAirbags: DRIVER_ONLY,
    seatCount: 7,
    cylinderCount: 6,
    engineConfiguration: 'V-Shaped',
    driveType: FOUR_WHEEL_DRIVE,
    horsepower: 291,
    basePrice: 48000,
  },
  [SAMPLE_VINS.accord2003]: {
    ...AIRBAGS,
    ...setAll('Standard', ['antilockBrakes', 'tractionControl']),
    ...describeAutomatic(5),
    seatCount: 5,
    driveType: 'FWD/Front-Wheel Drive',
    displacementCubicInches: 183,
    horsepower: 240,
    basePrice: 26000,
  },
};
