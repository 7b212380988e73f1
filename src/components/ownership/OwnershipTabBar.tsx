import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Chip } from '../Chip';
import { HorizontalScroll } from '../HorizontalScroll';
import { OWNERSHIP_TABS, type OwnershipTab } from './ownershipTabs';

/** Keeps part of the previous tab in view. */
const LEADING_MARGIN = 72;

interface OwnershipTabBarProps {
  selectedTab: OwnershipTab;
  onSelect: (tab: OwnershipTab) => void;
}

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
      <HorizontalScroll ref={scrollRef}>
        {OWNERSHIP_TABS.map(tab => (
          <View
            key={tab.label}
            onLayout={event => recordOffset(tab.label, event.nativeEvent.layout.x)}
          >
            <Chip
              role="tab"
              aria-selected={tab === selectedTab}
              label={tab.label}
              tone={tab === selectedTab ? 'accent' : undefined}
              onPress={() => onSelect(tab)}
            />
          </View>
        ))}
      </HorizontalScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.screen, paddingBottom: 6 },
});
