import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { colors, type Tone } from '../../constants/theme';
import { type SectionsState, useSections } from '../../hooks/useSections';
import type { Vehicle } from '../../services/api/generated/schema';
import { Card } from '../Card';
import { FadeIn } from '../FadeIn';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { MODULE_REGISTRY, type ModuleKey } from './moduleRegistry';
import { SectionContent } from './SectionContent';
import { SectionPlaceholder } from './SectionPlaceholder';

const ICON_TONES: Record<SectionsState<never>['status'], Tone> = {
  available: 'accent',
  loading: 'accent',
  unavailable: 'neutral',
  error: 'error',
};

interface ModuleFrameProps {
  moduleKey: ModuleKey;
  vehicle: Vehicle;
}

function Frame({ moduleKey, vehicle }: ModuleFrameProps): ReactElement {
  const navigation = useNavigation();
  const definition = MODULE_REGISTRY[moduleKey];
  const state = useSections(vehicle.vin, definition.sections);

  function openDetailScreen(): void {
    navigation.navigate(definition.detailRoute, { vin: vehicle.vin, moduleKey });
  }

  return (
    <FadeIn testID={`module-${moduleKey}`}>
      {/* The whole card takes a tap, but screen readers get the title as the button, so that they
          can still reach the controls inside the card. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={openDetailScreen}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <Card>
          <Touchable onPress={openDetailScreen} style={styles.titleRow}>
            <IconTile icon={definition.icon} tone={ICON_TONES[state.status]} />
            <Text fill preset="cardTitle">
              {definition.title}
            </Text>
            <ChevronRight size={18} color={colors.neutral} />
          </Touchable>
          <SectionContent
            state={state}
            hasOwnSource={definition.hasOwnSource}
            renderPlaceholder={missingState => <SectionPlaceholder state={missingState} />}
          >
            {data => <definition.Card vehicle={vehicle} {...data} />}
          </SectionContent>
        </Card>
      </Pressable>
    </FadeIn>
  );
}

/** One card of the Report. */
export const ModuleFrame = memo(Frame);

const styles = StyleSheet.create({
  pressed: { opacity: 0.85 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
