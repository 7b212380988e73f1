import { type ReactElement, type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, StyleSheet } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { Column } from '../Column';
import { Hero } from '../Hero';
import { Logo } from '../Logo';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { ScreenScroll } from '../ScreenScroll';
import { Text } from '../Text';
import type { VehicleShape } from '../vehicle/VehicleIllustration';

interface WelcomeScreenProps {
  shape: VehicleShape;
  title: string;
  message: string;
  children: ReactNode;
}

/** The frame of the steps before Home: wordmark, illustration, headline and a form. */
export function WelcomeScreen({
  shape,
  title,
  message,
  children,
}: WelcomeScreenProps): ReactElement {
  const isNarrow = useIsNarrow();
  const scrollRef = useRef<ScrollView>(null);
  const previousHeight = useRef(0);

  // The form is last, so the keyboard would hide it when it shortens the viewport.
  function revealForm({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height < previousHeight.current) scrollRef.current?.scrollToEnd();
    previousHeight.current = layout.height;
  }

  return (
    <Screen>
      <ScreenScroll ref={scrollRef} onLayout={revealForm}>
        <Row style={styles.wordmark}>
          <Logo size={36} />
          <Text preset="sectionTitle">Lotlight</Text>
        </Row>
        <Hero shape={shape} />
        <Column gap={8} style={styles.introduction}>
          <Text role="heading" preset={isNarrow ? 'headline' : 'display'}>
            {title}
          </Text>
          <Text color="foregroundMuted" style={!isNarrow && styles.message}>
            {message}
          </Text>
        </Column>
        {children}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wordmark: { paddingTop: 18 },
  introduction: { paddingBottom: 8 },
  message: { fontSize: 15, lineHeight: 21 },
});
