import type { Tone } from '../constants/theme';
import type { Recalls, SafetyRatings } from '../services/api/generated/schema';
import { formatCount } from './format';
import type { OdometerWarning } from './market/mileageCheck';
import type { PriceVerdict } from './market/priceVerdict';
import { isCoverageEstimated, type WarrantyStatus } from './ownership/warranty';
import { getOverallStars } from './safety/overallStars';
import { hasAdvisory } from './safety/recalls';

const MIN_GOOD_STARS = 4;

/** One finding of a report, short enough for a pill. */
export interface Highlight {
  /** The module that holds the evidence. */
  moduleKey: 'mileageCheck' | 'priceCheck' | 'recalls' | 'safety' | 'warranty';
  label: string;
  tone: Tone;
  isUrgent?: boolean;
}

export interface HighlightInputs {
  odometerWarning?: OdometerWarning | null;
  verdict?: PriceVerdict | null;
  recalls?: Recalls | null;
  safetyRatings?: SafetyRatings | null;
  warranty?: WarrantyStatus | null;
}

function getRecallsHighlight({ recalls }: Recalls): Highlight {
  const moduleKey = 'recalls';
  if (recalls.length === 0) return { moduleKey, label: 'No recalls', tone: 'success' };
  if (recalls.some(hasAdvisory)) {
    return { moduleKey, label: 'Urgent recall', tone: 'error', isUrgent: true };
  }
  return { moduleKey, label: formatCount(recalls.length, 'recall'), tone: 'warning' };
}

function getStarsHighlight(safetyRatings: SafetyRatings): Highlight | null {
  const stars = getOverallStars(safetyRatings);
  if (!stars) return null;
  if (stars.hasUnratedVariant) return { moduleKey: 'safety', label: 'Stars vary', tone: 'neutral' };
  const tone = stars.range[0] >= MIN_GOOD_STARS ? 'accent' : 'warning';
  return { moduleKey: 'safety', label: `${stars.text}-star`, tone };
}

function getWarrantyHighlight(warranty: WarrantyStatus): Highlight | null {
  const moduleKey = 'warranty';
  if (warranty.status === 'expired') {
    return { moduleKey, label: 'Out of warranty', tone: 'neutral' };
  }
  if (!warranty.primaryCoverage) return null;
  return isCoverageEstimated(warranty.primaryCoverage, warranty)
    ? { moduleKey, label: 'Likely in warranty', tone: 'accent' }
    : { moduleKey, label: 'In warranty', tone: 'success' };
}

/** Returns the findings, most important first. An unknown input has none. */
export function listHighlights(inputs: HighlightInputs): Highlight[] {
  const { odometerWarning, verdict, recalls, safetyRatings, warranty } = inputs;
  const candidates: (Highlight | null | undefined)[] = [
    odometerWarning && { moduleKey: 'mileageCheck', label: 'Check odometer', tone: 'error' },
    verdict && { moduleKey: 'priceCheck', label: verdict.label, tone: verdict.tone },
    recalls && getRecallsHighlight(recalls),
    safetyRatings && getStarsHighlight(safetyRatings),
    warranty && getWarrantyHighlight(warranty),
  ];
  const highlights = candidates.flatMap(highlight => highlight ?? []);
  return [...new Set([...highlights.filter(({ isUrgent }) => isUrgent), ...highlights])];
}
