import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import type { Recall } from '../../services/api/generated/schema';
import { formatDate, joinDetails } from '../../utils/format';
import { hasAdvisory } from '../../utils/safety/recalls';
import { Caption } from '../Caption';
import { Column } from '../Column';
import { Row } from '../Row';
import { Text } from '../Text';

interface RecallTimelineProps {
  recalls: Recall[];
}

export function RecallTimeline({ recalls }: RecallTimelineProps): ReactElement {
  return (
    <View>
      {recalls.map((recall, index) => (
        <Row key={recall.campaignNumber} accessible gap={12}>
          <View style={styles.axis}>
            <View style={[styles.connector, index > 0 && styles.visibleConnector]} />
            <View style={[styles.marker, hasAdvisory(recall) && styles.urgentMarker]} />
            <View
              style={[styles.connector, index < recalls.length - 1 && styles.visibleConnector]}
            />
          </View>
          <Column fill gap={0} style={styles.component}>
            <Row wrap rowGap={0} justify="space-between">
              <Text preset="bodyBold">
                {joinDetails([recall.component, hasAdvisory(recall) && 'urgent'])}
              </Text>
              {recall.reportDate !== null && (
                <Text preset="caption" color="foregroundMuted">
                  {formatDate(recall.reportDate, 'monthAndYear')}
                </Text>
              )}
            </Row>
            {recall.componentDetail !== null && recall.componentDetail !== recall.component && (
              <Caption>{recall.componentDetail}</Caption>
            )}
          </Column>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { alignSelf: 'stretch', alignItems: 'center' },
  connector: { flex: 1, width: 2 },
  visibleConnector: { backgroundColor: colors.outlineStrong },
  marker: {
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.warning,
  },
  urgentMarker: { borderColor: colors.error, backgroundColor: colors.error },
  component: { paddingVertical: 5 },
});
