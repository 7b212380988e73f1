import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { formatDollars, formatMiles, joinDetails } from '../../utils/format';
import { formatDuration } from '../../utils/ownership/formatOwnership';
import type { ServiceVisit } from '../../utils/ownership/maintenance';
import { Column } from '../Column';
import { Row } from '../Row';
import { Text } from '../Text';
import { Caption } from '../Caption';

interface ServiceVisitRowProps {
  visit: ServiceVisit;
  /** Lists the cost of each service. */
  isItemized?: boolean;
}

/** One visit on the service timeline. */
export function ServiceVisitRow({ visit, isItemized }: ServiceVisitRowProps): ReactElement {
  const { mileage, monthsUntilDue, services, cost, isMajor } = visit;
  return (
    <Row accessible align="stretch">
      <Column align="center" gap={4}>
        <View style={[styles.marker, isMajor && styles.majorMarker]} />
        <View style={styles.connector} />
      </Column>
      <Column fill gap={2}>
        <Row align="flex-start">
          <Row wrap align="baseline" gap={8} rowGap={0} style={styles.title}>
            <Text preset="numericSmall">{formatMiles(mileage)}</Text>
            <Caption color={isMajor ? 'warning' : 'foregroundMuted'}>
              {joinDetails([`in ${formatDuration(monthsUntilDue)}`, isMajor && 'major'])}
            </Caption>
          </Row>
          <Text preset="numericSmall">{formatDollars(cost)}</Text>
        </Row>
        {isItemized ? (
          services.map(({ task, estCost }) => (
            <Row key={task}>
              <Caption fill>{task}</Caption>
              <Text preset="caption" color="foregroundMuted">
                {formatDollars(estCost)}
              </Text>
            </Row>
          ))
        ) : (
          <Caption numberOfLines={2}>{joinDetails(services.map(({ task }) => task))}</Caption>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 12,
    height: 12,
    marginTop: 4,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  majorMarker: { borderColor: colors.warning, backgroundColor: colors.warning },
  connector: { flex: 1, width: 2, backgroundColor: colors.outlineStrong },
  title: { flex: 1 },
});
