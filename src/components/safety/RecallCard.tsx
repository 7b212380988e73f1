import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import type { Recall } from '../../services/api/generated/schema';
import { formatDate, formatOptional, joinDetails } from '../../utils/format';
import { ADVISORY_COPY } from '../../utils/safety/advisoryCopy';
import { formatCampaignNumber, hasAdvisory, listAdvisories } from '../../utils/safety/recalls';
import { Column } from '../Column';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { Text } from '../Text';
import { DisclosureCard } from './DisclosureCard';

interface RecallCardProps {
  recall: Recall;
  /** Leaves the remedy out until the card is expanded. */
  isCompact: boolean;
}

export function RecallCard({ recall, isCompact }: RecallCardProps): ReactElement {
  const { component, summary, consequence, remedy } = recall;
  const title = recall.componentDetail ?? component;
  const previewText = consequence ?? summary;
  const paragraphs = [
    { heading: 'The problem', text: summary },
    { heading: 'The risk', text: consequence },
  ].filter(({ text }) => text !== null);

  return (
    <DisclosureCard
      overline={title === component ? undefined : component}
      title={title}
      caption={joinDetails([
        formatCampaignNumber(recall.campaignNumber),
        formatOptional(recall.reportDate, formatDate),
      ])}
    >
      {isExpanded => (
        <>
          {hasAdvisory(recall) && (
            <Row wrap gap={6}>
              {listAdvisories([recall]).map(advisory => {
                const { icon, label } = ADVISORY_COPY[advisory];
                return <Pill key={advisory} tone="error" icon={icon} label={label} />;
              })}
            </Row>
          )}
          {!isExpanded && previewText !== null && (
            <Text color="foregroundMuted" numberOfLines={isCompact ? 2 : 3}>
              {previewText}
            </Text>
          )}
          {isExpanded &&
            paragraphs.map(({ heading, text }) => (
              <Column key={heading} gap={3}>
                <Text preset="overline" color="foregroundMuted">
                  {heading}
                </Text>
                <Text selectable>{text}</Text>
              </Column>
            ))}
          {(isExpanded || !isCompact) && (
            <Column gap={3} style={styles.remedy}>
              <Text preset="overline" color="success">
                Remedy
              </Text>
              <Text selectable={isExpanded} numberOfLines={isExpanded ? undefined : 2}>
                {remedy ?? 'Not in our records. Ask a dealer.'}
              </Text>
            </Column>
          )}
        </>
      )}
    </DisclosureCard>
  );
}

const styles = StyleSheet.create({
  remedy: { padding: 12, borderRadius: 14, backgroundColor: colors.cardRaised },
});
