import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useOdometerWarning } from '../../hooks/useOdometerWarning';
import { useCurrentValuation } from '../../hooks/useCurrentValuation';
import { useSectionData } from '../../hooks/useSections';
import { useWarrantyStatus } from '../../hooks/useWarrantyStatus';
import { listHighlights } from '../../utils/highlights';
import { Chip } from '../Chip';
import { HorizontalScroll } from '../HorizontalScroll';
import { MODULE_REGISTRY } from './moduleRegistry';

interface HighlightChipsProps {
  vin: string;
}

/** Sums the report up. Each chip opens what its module's card opens, even if that card is hidden. */
export function HighlightChips({ vin }: HighlightChipsProps): ReactElement | null {
  const navigation = useNavigation();
  const highlights = listHighlights({
    odometerWarning: useOdometerWarning(vin),
    verdict: useCurrentValuation(vin)?.verdict,
    recalls: useSectionData(vin, 'recalls'),
    safetyRatings: useSectionData(vin, 'safetyRatings'),
    warranty: useWarrantyStatus(vin),
  });
  if (highlights.length === 0) return null;

  return (
    <View testID="highlights" style={styles.chips}>
      <HorizontalScroll inset={spacing.card}>
        {highlights.map(({ moduleKey, label, tone }) => {
          const { icon, detailRoute } = MODULE_REGISTRY[moduleKey];
          return (
            <Chip
              key={moduleKey}
              label={label}
              tone={tone}
              icon={tone === 'neutral' ? Info : icon}
              accessibilityHint={`Opens ${detailRoute}`}
              onPress={() => navigation.navigate(detailRoute, { vin, moduleKey })}
            />
          );
        })}
      </HorizontalScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  // Offsets the blank part of the touch targets.
  chips: { marginTop: 3, marginBottom: -7 },
});
