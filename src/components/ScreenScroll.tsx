import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type RefAttributes, useContext, useState } from 'react';
import {
  FlatList,
  type FlatListProps,
  RefreshControl,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../constants/theme';

interface RefreshProps {
  /** Enables pull to refresh. The spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
}

/** Returns the padding, keyboard and refresh props that every scrolling screen shares. */
function useScrollProps({ onRefresh }: RefreshProps): ScrollViewProps {
  const insets = useSafeAreaInsets();
  const isUnderDock = useContext(BottomTabBarHeightContext) !== undefined;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const dockHeight = isUnderDock ? sizes.dock + spacing.gap : 0;

  return {
    keyboardShouldPersistTaps: 'handled',
    showsVerticalScrollIndicator: false,
    contentContainerStyle: [
      styles.content,
      { paddingBottom: insets.bottom + dockHeight + spacing.screen },
    ],
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.cardRaised}
        onRefresh={() => {
          setIsRefreshing(true);
          void onRefresh().finally(() => setIsRefreshing(false));
        }}
      />
    ),
  };
}

/** The scrolling body of a `Screen`. */
export function ScreenScroll({
  onRefresh,
  ...scrollProps
}: ScrollViewProps & RefreshProps & RefAttributes<ScrollView>): ReactElement {
  return <ScrollView {...useScrollProps({ onRefresh })} {...scrollProps} />;
}

/** The virtualized body of a `Screen`. */
export function ScreenList<Item>({
  onRefresh,
  ...listProps
}: Omit<FlatListProps<Item>, 'onRefresh'> &
  RefreshProps &
  RefAttributes<FlatList<Item>>): ReactElement {
  return <FlatList {...useScrollProps({ onRefresh })} {...listProps} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.gap, paddingHorizontal: spacing.screen },
});
