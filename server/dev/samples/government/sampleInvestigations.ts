import { INVESTIGATION_LAYOUT } from '../../../src/government/investigations/investigationsSource.ts';
import { formatFlatFile } from './formatFlatFile.ts';
import { SAMPLE_MODELS } from './sampleModels.ts';

const NOTICE = 'This is a sample, not a real investigation.';

const BRAKING = {
  component: 'FORWARD COLLISION AVOIDANCE',
  subject: 'Unexpected automatic braking',
  summary: `Owners report that the vehicle brakes by itself on a clear road. ${NOTICE}`,
  openedDate: '20250311',
};

const STALLING = {
  component: 'FUEL SYSTEM, GASOLINE',
  subject: 'Engine stalls while driving',
  summary: `Owners reported stalls at low speed. The maker traced them to the fuel pump and issued a recall. ${NOTICE}`,
  openedDate: '20200914',
  closedDate: '20210820',
};

const INFLATOR = {
  component: 'AIR BAGS',
  subject: 'AIR BAG INFLATOR RUPTURE',
  summary: `INFLATORS BURST IN SEVERAL CRASHES IN HUMID STATES. ${NOTICE}`,
  openedDate: '20140708',
  closedDate: '20150721',
};

export function formatSampleInvestigations(): string {
  return formatFlatFile(INVESTIGATION_LAYOUT, [
    { actionNumber: 'EA-SAMPLE1', ...SAMPLE_MODELS.accord, ...BRAKING },
    {
      actionNumber: 'PE-SAMPLE2',
      ...SAMPLE_MODELS.accord,
      ...STALLING,
      campaignNumber: 'SAMPLE001',
    },
    { actionNumber: 'PE-SAMPLE3', ...SAMPLE_MODELS.model3, ...BRAKING },
    {
      actionNumber: 'PE-SAMPLE4',
      ...SAMPLE_MODELS.outback,
      ...STALLING,
      campaignNumber: 'SAMPLE008',
    },
    {
      actionNumber: 'EA-SAMPLE5',
      ...SAMPLE_MODELS.accord2003,
      ...INFLATOR,
      campaignNumber: 'SAMPLE018',
    },
  ]);
}
