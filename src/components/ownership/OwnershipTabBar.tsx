import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { OWNERSHIP_TABS, type OwnershipTab } from './ownershipTabs';

/** Keeps part of the previous tab in view. */
const LEADING_MARGIN = 56;
const TAB_PADDING = 5;

interface OwnershipTabBarProps {
  selectedTab: OwnershipTab;
  onSelect: (tab: OwnershipTab) => void;
}

/** Shows all five tabs on a typical phone, and scrolls where they do not fit. */
export function OwnershipTabBar({ selectedTab, onSelect }: OwnershipTabBarProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [tabOffsets, setTabOffsets] = useState<Record<string, number>>({});
  const selectedOffset = tabOffsets[selectedTab.label] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - LEADING_MARGIN) });
  }, [selectedOffset]);

  function recordOffset(label: string, offset: number): void {
    setTabOffsets(offsets => ({ ...offsets, [label]: offset }));
  }

  return (
    <View role="tablist" style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {OWNERSHIP_TABS.map(tab => (
          <View
            key={tab.label}
            style={styles.cell}
            onLayout={event => recordOffset(tab.label, event.nativeEvent.layout.x)}
          >
            <Touchable
              role="tab"
              aria-selected={tab === selectedTab}
              onPress={() => onSelect(tab)}
              style={styles.tab}
            >
              <Text
                preset="smallBold"
                align="center"
                color={tab === selectedTab ? 'accent' : 'foregroundMuted'}
              >
                {tab.label}
              </Text>
              {tab === selectedTab && <View style={styles.indicator} />}
            </Touchable>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginBottom: spacing.gap, borderBottomWidth: 1, borderBottomColor: colors.outline },
  content: { flexGrow: 1, gap: 4, paddingHorizontal: spacing.screen - TAB_PADDING },
  cell: { flexGrow: 1 },
  tab: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: TAB_PADDING },
  indicator: {
    position: 'absolute',
    right: TAB_PADDING,
    bottom: 0,
    left: TAB_PADDING,
    height: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
