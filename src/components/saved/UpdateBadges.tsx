import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, sizes } from '../../constants/theme';
import { useUnviewedUpdates } from '../../hooks/useReportUpdates';
import { formatCount, formatDollars } from '../../utils/format';
import { Pill } from '../Pill';
import { Row } from '../Row';

interface UpdateBadgesProps {
  vin: string;
}

export function UpdateBadges({ vin }: UpdateBadgesProps): ReactElement | null {
  const updates = useUnviewedUpdates(vin);
  if (!updates) return null;

  const { newRecalls, priceDrop } = updates;
  return (
    <Row wrap gap={6} style={styles.badges}>
      {newRecalls.length > 0 && (
        <Pill tone="error" label={formatCount(newRecalls.length, 'new recall')} />
      )}
      {priceDrop && <Pill tone="success" label={`Price cut ${formatDollars(priceDrop.amount)}`} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The right padding clears the options button of `DeletableRow`.
  badges: { padding: 8, paddingRight: sizes.touchTarget, backgroundColor: colors.cardRaised },
});
