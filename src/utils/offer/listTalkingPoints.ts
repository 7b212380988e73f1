import type { ChecklistProblem } from '../checklist/checklistProgress';
import {
  findMileagePoint,
  findOdometerPoint,
  findRecallsPoint,
  findServicePoint,
  findWarrantyPoint,
} from './conditionPoints';
import {
  findAdvertisedPricePoint,
  findComparablesPoint,
  findDaysListedPoint,
  findPriceCutsPoint,
} from './marketPoints';
import type { OfferEvidence, TalkingPoint } from './talkingPoint';

function createProblemPoint({ title, note }: ChecklistProblem): TalkingPoint {
  return {
    kind: 'problem',
    title: `Problem: ${title}`,
    evidence: note || 'You marked this on your checklist.',
  };
}

/** Returns the points that `evidence` supports, those about this very vehicle first. */
export function listTalkingPoints(evidence: OfferEvidence): TalkingPoint[] {
  return [
    findOdometerPoint(evidence),
    ...evidence.problems.map(createProblemPoint),
    findAdvertisedPricePoint(evidence),
    findComparablesPoint(evidence),
    findDaysListedPoint(evidence),
    findPriceCutsPoint(evidence),
    findMileagePoint(evidence),
    findServicePoint(evidence),
    findWarrantyPoint(evidence),
    findRecallsPoint(evidence),
  ].filter(point => point !== null);
}
