import { type ReactElement, useCallback, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import ReorderableList, {
  type ReorderableListReorderEvent,
  reorderItems,
} from 'react-native-reorderable-list';
import { sizes, spacing } from '../../constants/theme';
import { type Layout, setKeyVisibility } from '../../utils/moduleLayout';
import type { ModuleKey } from '../report/moduleRegistry';
import { ModuleRow } from './ModuleRow';

const OPAQUE_CELL = { opacity: 1 };

export type LayoutUpdater = (layout: Layout<ModuleKey>) => Layout<ModuleKey>;

interface ModuleListProps {
  layout: Layout<ModuleKey>;
  /** A stable identity keeps unchanged rows from rendering again. */
  onChange: (updateLayout: LayoutUpdater) => void;
}

/** Every module, with a drag handle and a toggle. */
export function ModuleList({ layout, onChange }: ModuleListProps): ReactElement {
  const hasTouchEnded = useSharedValue(false);
  // Limited to the column of handles, so that it takes neither the back swipe nor a toggle's slide.
  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .hitSlop({ left: -spacing.screen, width: spacing.screen + sizes.touchTarget })
        .onTouchesDown(() => hasTouchEnded.set(false))
        .onTouchesUp(() => hasTouchEnded.set(true)),
    [hasTouchEnded],
  );
  const moveModule = useCallback(
    ({ from, to }: ReorderableListReorderEvent) =>
      onChange(current => ({ ...current, order: reorderItems(current.order, from, to) })),
    [onChange],
  );
  const setVisibility = useCallback(
    (moduleKey: ModuleKey, isVisible: boolean) =>
      onChange(current => setKeyVisibility(current, moduleKey, isVisible)),
    [onChange],
  );

  return (
    <ReorderableList
      data={layout.order}
      extraData={layout.hidden}
      keyExtractor={moduleKey => moduleKey}
      renderItem={({ item, index }) => (
        <ModuleRow
          moduleKey={item}
          index={index}
          isVisible={!layout.hidden.includes(item)}
          onVisibilityChange={setVisibility}
          hasTouchEnded={hasTouchEnded}
          onMove={moveModule}
        />
      )}
      onReorder={moveModule}
      panGesture={panGesture}
      cellAnimations={OPAQUE_CELL}
      shouldUpdateActiveItem
      showsVerticalScrollIndicator={false}
    />
  );
}
