import { COMPLAINT_LAYOUT } from '../../../src/government/complaints/complaintsSource.ts';
import { formatFlatFile } from './formatFlatFile.ts';
import { SAMPLE_MODELS, type SampleName } from './sampleModels.ts';

const FIRST_YEAR_OFFSET = -3;

/** `yearlyCounts` starts three model years before the sample vehicle's own. */
const PROFILES: [SampleName, leadingComponent: string, yearlyCounts: number[]][] = [
  ['accord', 'FORWARD COLLISION AVOIDANCE', [96, 71, 342, 128, 64, 47, 31]],
  ['camry', 'AIR BAGS', [148, 83, 61, 52, 29, 22, 14]],
  ['rav4', 'ENGINE', [58, 214, 131, 92, 44, 30, 21]],
  ['grandCherokee', 'ELECTRICAL SYSTEM', [288, 117, 124, 163, 86, 57, 69]],
  ['outback', 'VISIBILITY/WIPER', [141, 156, 203, 247, 88, 62, 40]],
  ['v60', 'ELECTRICAL SYSTEM', [4, 3, 6, 7, 2, 1, 2]],
  ['f150', 'POWER TRAIN', [176, 309, 187, 112, 196, 104, 73]],
  ['prius', 'SERVICE BRAKES', [66, 59, 17, 19, 12, 9, 11]],
  ['rav4Prime', 'HYBRID PROPULSION SYSTEM', [0, 0, 48, 16, 13, 8]],
  ['model3', 'FORWARD COLLISION AVOIDANCE', [182, 126, 109, 171, 224, 98, 37]],
  ['telluride', 'STRUCTURE', [74, 63, 55, 18]],
  ['accord2003', 'AIR BAGS', [14, 19, 27, 56, 43, 38, 24]],
];

/** A component's share of the complaints is its share of this list. */
function listComponents(leadingComponent: string): string[] {
  return [
    leadingComponent,
    'ELECTRICAL SYSTEM',
    leadingComponent,
    'SERVICE BRAKES',
    'STEERING',
    leadingComponent,
    'ELECTRICAL SYSTEM',
    'UNKNOWN OR OTHER',
    leadingComponent,
    'SERVICE BRAKES, HYDRAULIC',
    'SUSPENSION',
    leadingComponent,
    'ELECTRICAL SYSTEM',
    'EXTERIOR LIGHTING',
  ];
}

export function formatSampleComplaints(): string {
  const records = PROFILES.flatMap(([sampleName, leadingComponent, yearlyCounts]) => {
    const { make, model, year } = SAMPLE_MODELS[sampleName];
    const components = listComponents(leadingComponent);
    return yearlyCounts.flatMap((length, yearIndex) =>
      Array.from({ length }, (_value, index) => ({
        make,
        model,
        year: year + FIRST_YEAR_OFFSET + yearIndex,
        component: components[index % components.length],
        crash: index % 23 === 11 ? 'Y' : 'N',
        fire: index % 97 === 85 ? 'Y' : 'N',
        injuryCount: Number(index % 46 === 34),
        deathCount: 0,
        receivedDate: index % 2 === 0 ? '20260227' : '20200102',
        productType: 'V',
      })),
    );
  });
  return formatFlatFile(
    COMPLAINT_LAYOUT,
    records.map((record, index) => ({ odiNumber: index + 1, ...record })),
  );
}
