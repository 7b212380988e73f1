import { type ReactElement, type ReactNode, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useRefreshReport } from '../../hooks/useRefreshReport';
import { Column } from '../Column';
import { ScreenScroll } from '../ScreenScroll';

interface DetailScrollProps {
  vin: string;
  /** The screen's content in order, keyed by the module that each part expands on. */
  parts: Record<string, ReactNode>;
  /** The key of the part to open at. */
  moduleKey?: string;
}

/** The scrolling body of a detail screen that several cards lead to. */
export function DetailScroll({ vin, parts, moduleKey }: DetailScrollProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);

  function scrollToPartOnce({ nativeEvent }: LayoutChangeEvent): void {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  return (
    <ScreenScroll ref={scrollRef} onRefresh={useRefreshReport(vin)}>
      {Object.entries(parts).map(([key, part]) => (
        <Column key={key} onLayout={key === moduleKey ? scrollToPartOnce : undefined}>
          {part}
        </Column>
      ))}
    </ScreenScroll>
  );
}
