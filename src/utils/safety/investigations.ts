import type { Tone } from '../../constants/theme';
import type { Investigation } from '../../services/api/generated/schema';

type InvestigationOutcome = 'open' | 'recalled' | 'closed';

export const INVESTIGATION_OUTCOMES: Record<InvestigationOutcome, { label: string; tone: Tone }> = {
  open: { label: 'Still open', tone: 'warning' },
  recalled: { label: 'Led to a recall', tone: 'accent' },
  closed: { label: 'Closed', tone: 'neutral' },
};

/** An investigation that is still open counts as open, even if a recall has followed. */
export function getInvestigationOutcome({
  status,
  campaignNumber,
}: Pick<Investigation, 'status' | 'campaignNumber'>): InvestigationOutcome {
  return status === 'closed' && campaignNumber !== null ? 'recalled' : status;
}
