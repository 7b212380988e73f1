import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import type { ChecklistProgress } from '../../utils/checklist/checklistProgress';
import { Row } from '../Row';

interface ChecklistBarProps {
  progress: ChecklistProgress;
}

/** A decorative bar with one segment per item. The text beside it must state the counts. */
export function ChecklistBar({
  progress: { itemCount, passCount, problems },
}: ChecklistBarProps): ReactElement {
  function getColor(index: number): string {
    if (index < passCount) return colors.success;
    return index < passCount + problems.length ? colors.error : colors.outlineStrong;
  }

  return (
    <Row aria-hidden gap={3}>
      {Array.from({ length: itemCount }, (_, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: getColor(index) }]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 18, borderRadius: radii.pill },
});
