import { RECALL_LAYOUT, type RecallPeriod } from '../../../src/government/recalls/recallsSource.ts';
import { formatFlatFile } from './formatFlatFile.ts';
import { SAMPLE_MODELS, type SampleName } from './sampleModels.ts';

const DEFECTS = {
  fuelPump: {
    component: 'FUEL SYSTEM, GASOLINE:DELIVERY:FUEL PUMP',
    summary: 'A part inside the fuel pump can swell and stop the pump.',
    consequence: 'The engine can stall in traffic, which raises the risk of a crash.',
    remedy: 'Dealers will fit a new fuel pump at no charge.',
  },
  camera: {
    component: 'BACK OVER PREVENTION:SOFTWARE',
    summary: 'The backup camera picture can stay dark after a cold start.',
    consequence: 'The driver may not see a person behind the vehicle.',
    remedy: 'The display software will be updated at no charge.',
  },
  seatBelt: {
    component: 'SEAT BELTS:FRONT:ANCHORAGE',
    summary: 'A bolt that holds a front seat belt may not have been tightened fully.',
    consequence: 'The belt may not hold its occupant in a crash.',
    remedy: 'Dealers will inspect and tighten both bolts at no charge.',
  },
  wipers: {
    component: 'VISIBILITY:WINDSHIELD WIPER/WASHER:MOTOR',
    summary: 'Water can enter the wiper motor and stop it.',
    consequence: 'Without wipers, the driver may not see the road in rain.',
  },
  brakeModule: {
    component: 'SERVICE BRAKES, HYDRAULIC:ABS CONTROL MODULE',
    summary: 'Brake fluid can seep into the ABS module and cause a short circuit.',
    consequence: 'A fire can start under the hood, even while the vehicle is parked.',
    remedy: 'Park outside and away from buildings until a dealer replaces the module at no charge.',
    parkOutside: 'Yes',
  },
  inflator: {
    component: 'AIR BAGS:FRONTAL:DRIVER SIDE:INFLATOR MODULE',
    summary: "After years of heat and humidity, the driver's air bag inflator can burst.",
    consequence: 'Metal fragments can seriously injure or kill the people in the vehicle.',
    remedy: 'Do not drive the vehicle. A dealer will tow it and replace the inflator at no charge.',
    doNotDrive: 'Yes',
  },
  steeringHose: {
    component: 'STEERING:HYDRAULIC POWER ASSIST:HOSE',
    summary: 'ON SOME HONDA ACCORD V6 CARS, HEAT CAN CRACK THE POWER STEERING HOSE.',
    consequence: 'LEAKING FLUID CAN MAKE THE STEERING HEAVY.',
    remedy: 'DEALERS WILL FIT A NEW HOSE AT NO CHARGE.',
  },
};

/** The Telluride has no recall. */
const RECALLS: [campaignNumber: string, SampleName, keyof typeof DEFECTS, reportDate: string][] = [
  ['SAMPLE001', 'accord', 'fuelPump', '20210318'],
  ['SAMPLE002', 'accord', 'camera', '20200811'],
  ['SAMPLE003', 'accord', 'seatBelt', '20230504'],
  ['SAMPLE004', 'camry', 'seatBelt', '20231107'],
  ['SAMPLE005', 'rav4', 'fuelPump', '20211019'],
  ['SAMPLE006', 'grandCherokee', 'brakeModule', '20240213'],
  ['SAMPLE007', 'grandCherokee', 'camera', '20190625'],
  ['SAMPLE008', 'outback', 'fuelPump', '20210727'],
  ['SAMPLE009', 'outback', 'camera', '20201208'],
  ['SAMPLE010', 'v60', 'seatBelt', '20200915'],
  ['SAMPLE011', 'f150', 'wipers', '20251014'],
  ['SAMPLE012', 'f150', 'camera', '20201006'],
  ['SAMPLE013', 'f150', 'seatBelt', '20220412'],
  ['SAMPLE014', 'prius', 'seatBelt', '20191203'],
  ['SAMPLE015', 'rav4Prime', 'camera', '20230221'],
  ['SAMPLE016', 'model3', 'camera', '20220510'],
  ['SAMPLE017', 'model3', 'seatBelt', '20211102'],
  ['SAMPLE018', 'accord2003', 'inflator', '20150609'],
  ['SAMPLE019', 'accord2003', 'steeringHose', '20080401'],
];

/** `extraRecallModel` gets one more campaign, as a later edition of the file would give it. */
export function formatSampleRecalls(period: RecallPeriod, extraRecallModel?: SampleName): string {
  const recalls: typeof RECALLS = extraRecallModel
    ? [...RECALLS, ['SAMPLE999', extraRecallModel, 'fuelPump', '20261215']]
    : RECALLS;
  const records = recalls.map(([campaignNumber, sampleName, defect, reportDate]) => ({
    campaignNumber,
    reportDate,
    productType: 'V',
    doNotDrive: 'No',
    parkOutside: 'No',
    ...SAMPLE_MODELS[sampleName],
    ...DEFECTS[defect],
    summary: `${DEFECTS[defect].summary} This is a sample, not a real recall.`,
  }));
  return formatFlatFile(
    RECALL_LAYOUT,
    records.filter(({ reportDate }) => period === (reportDate < '2010' ? 'PRE_2010' : 'POST_2010')),
  );
}
