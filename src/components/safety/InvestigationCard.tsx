import type { ReactElement } from 'react';
import type { Investigation } from '../../services/api/generated/schema';
import { formatDate, joinDetails } from '../../utils/format';
import { getInvestigationOutcome, INVESTIGATION_OUTCOMES } from '../../utils/safety/investigations';
import { formatCampaignNumber } from '../../utils/safety/recalls';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { Text } from '../Text';
import { DisclosureCard } from './DisclosureCard';

interface InvestigationCardProps {
  investigation: Investigation;
}

export function InvestigationCard({ investigation }: InvestigationCardProps): ReactElement {
  const { actionNumber, openedDate, closedDate, campaignNumber, summary } = investigation;
  return (
    <DisclosureCard
      title={investigation.subject}
      caption={joinDetails([
        actionNumber,
        openedDate && `Opened ${formatDate(openedDate, 'monthAndYear')}`,
      ])}
    >
      {isExpanded => (
        <>
          <Row>
            <Pill {...INVESTIGATION_OUTCOMES[getInvestigationOutcome(investigation)]} />
            <Text fill preset="small" color="foregroundMuted">
              {investigation.type}
            </Text>
          </Row>
          {isExpanded && (
            <>
              <Text preset="smallBold" color="foregroundMuted">
                {joinDetails([
                  investigation.component,
                  closedDate && `Closed ${formatDate(closedDate, 'monthAndYear')}`,
                  campaignNumber && `Recall ${formatCampaignNumber(campaignNumber)}`,
                ])}
              </Text>
              <Text selectable>{summary ?? 'NHTSA gives no summary.'}</Text>
            </>
          )}
        </>
      )}
    </DisclosureCard>
  );
}
