import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, getTintStyle, radii, sizes } from '../constants/theme';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DELETE_SWIPE_DISTANCE = 120;

function renderDeleteBackground(): ReactElement {
  return (
    <Row aria-hidden justify="flex-end" gap={8} style={styles.background}>
      <Trash size={18} color={colors.error} />
      <Text preset="cardTitle" color="error">
        Delete
      </Text>
    </Row>
  );
}

interface DeletableRowProps {
  /** Tells screen readers which row the options button belongs to. */
  title: string;
  onDelete: () => void;
  /** Opens a sheet that also offers the deletion, for users who cannot swipe. */
  onShowOptions: () => void;
  children: ReactNode;
}

/** Adds swipe to delete and an options button to a list row. */
export function DeletableRow({
  title,
  onDelete,
  onShowOptions,
  children,
}: DeletableRowProps): ReactElement {
  return (
    <Swipeable
      renderRightActions={renderDeleteBackground}
      rightThreshold={DELETE_SWIPE_DISTANCE}
      overshootRight={false}
      onSwipeableWillOpen={onDelete}
      containerStyle={styles.container}
    >
      {children}
      <Touchable
        aria-label="More options"
        accessibilityHint={`For ${title}`}
        onPress={onShowOptions}
        style={styles.optionsButton}
      >
        <Ellipsis size={19} color={colors.neutral} />
      </Touchable>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.row },
  background: { ...getTintStyle('error'), flex: 1, paddingRight: 22 },
  optionsButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
