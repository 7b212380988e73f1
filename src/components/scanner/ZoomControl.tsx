import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, getTintStyle, radii, sizes } from '../../constants/theme';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const ZOOM_LEVELS = [1, 2, 3];

interface ZoomControlProps {
  zoom: number;
  maxZoom: number;
  onChange: (zoom: number) => void;
}

export function ZoomControl({ zoom, maxZoom, onChange }: ZoomControlProps): ReactElement | null {
  const levels = ZOOM_LEVELS.filter(level => level <= maxZoom);
  if (levels.length < 2) return null;
  return (
    <Row role="radiogroup" aria-label="Zoom" gap={0} style={styles.group}>
      {levels.map(level => (
        <Touchable
          key={level}
          role="radio"
          aria-label={`Zoom ${level}×`}
          aria-checked={level === zoom}
          onPress={() => onChange(level)}
          style={[styles.level, level === zoom && getTintStyle('accent')]}
        >
          <Text preset="bodyBold" color={level === zoom ? 'accent' : 'foreground'}>
            {level}×
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: {
    alignSelf: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  level: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
