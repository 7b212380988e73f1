import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../constants/theme';
import { useOpenLegalPage } from '../hooks/useOpenLegalPage';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LINKS = [
  { page: 'terms', label: 'Terms' },
  { page: 'privacy', label: 'Privacy' },
] as const;

export function LegalLinks(): ReactElement {
  const openLegalPage = useOpenLegalPage();
  return (
    <Row justify="center" gap={0}>
      {LINKS.map(({ page, label }) => (
        <Touchable key={page} role="link" onPress={() => openLegalPage(page)} style={styles.link}>
          <Text preset="smallBold" color="accent">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: 12 },
});
