import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { cardSurface } from '../Card';
import { IconTile } from '../IconTile';
import { MODULE_KEYS, MODULE_REGISTRY, type ModuleKey } from '../report/moduleRegistry';
import { Row } from '../Row';
import { Text } from '../Text';
import { Toggle } from '../Toggle';

interface MoveAction {
  name: string;
  label: string;
  targetIndex: number;
}

function listMoveActions(index: number): MoveAction[] {
  const lastIndex = MODULE_KEYS.length - 1;
  return [
    { name: 'moveUp', label: 'Move up', targetIndex: Math.max(index - 1, 0) },
    { name: 'moveDown', label: 'Move down', targetIndex: Math.min(index + 1, lastIndex) },
    { name: 'moveToTop', label: 'Move to top', targetIndex: 0 },
    { name: 'moveToBottom', label: 'Move to bottom', targetIndex: lastIndex },
  ].filter(action => action.targetIndex !== index);
}

function describePosition(index: number): string {
  return `${index + 1} of ${MODULE_KEYS.length}`;
}

interface ModuleRowProps {
  moduleKey: ModuleKey;
  index: number;
  isVisible: boolean;
  hasTouchEnded: SharedValue<boolean>;
  onVisibilityChange: (moduleKey: ModuleKey, isVisible: boolean) => void;
  onMove: (move: { from: number; to: number }) => void;
}

function DraggableRow({
  moduleKey,
  index,
  isVisible,
  hasTouchEnded,
  onVisibilityChange,
  onMove,
}: ModuleRowProps): ReactElement {
  const { title, icon } = MODULE_REGISTRY[moduleKey];
  const isNarrow = useIsNarrow();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const moveActions = listMoveActions(index);

  function startDragWhileTouching(): void {
    // A quick tap can end before this runs, and the list would then never release the row.
    if (!hasTouchEnded.get()) startDrag();
  }

  function runMoveAction(actionName: string): void {
    const action = moveActions.find(({ name }) => name === actionName);
    if (!action) return;
    onMove({ from: index, to: action.targetIndex });
    AccessibilityInfo.announceForAccessibility(`${title}, ${describePosition(action.targetIndex)}`);
  }

  return (
    <Row style={[styles.row, isDragged && styles.dragged]}>
      <Pressable
        role="button"
        aria-label={`Reorder ${title}`}
        aria-valuetext={describePosition(index)}
        accessibilityActions={moveActions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={event => runMoveAction(event.nativeEvent.actionName)}
        onPressIn={startDragWhileTouching}
        style={styles.handle}
      >
        <GripVertical size={19} color={colors.neutral} />
      </Pressable>
      {!isNarrow && <IconTile icon={icon} tone={isVisible ? 'accent' : 'neutral'} />}
      <Text fill preset="cardTitle" color={isVisible ? 'foreground' : 'foregroundMuted'}>
        {title}
      </Text>
      <Toggle
        label={`Show ${title}`}
        value={isVisible}
        onValueChange={value => onVisibilityChange(moduleKey, value)}
      />
    </Row>
  );
}

/** One module in the layout editor. */
export const ModuleRow = memo(DraggableRow);

const styles = StyleSheet.create({
  // The list shifts rows by their measured height, which includes a margin but not a container gap.
  row: {
    ...cardSurface,
    marginBottom: 8,
    marginHorizontal: spacing.screen,
    paddingRight: spacing.gap,
    borderRadius: radii.row,
  },
  dragged: { borderColor: colors.accent, backgroundColor: colors.cardRaised },
  handle: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    minHeight: 54,
    marginRight: -10,
  },
});
