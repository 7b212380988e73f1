import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { VinProblem } from '../../utils/vin/findVinProblem';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { cardSurface } from '../Card';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface VinProblemBannerProps {
  vin: string;
  problem: VinProblem;
  onSearch: (vin: string) => void;
}

export function VinProblemBanner({ vin, problem, onSearch }: VinProblemBannerProps): ReactElement {
  const { title, message, suggestions = [], allowsSearch } = problem;
  useAnnouncement(title);
  return (
    <Banner icon={TriangleAlert} tone="warning" title={title} message={message}>
      {suggestions.map(suggestion => (
        <Touchable
          key={suggestion}
          aria-label={`Did you mean ${suggestion}`}
          onPress={() => onSearch(suggestion)}
          style={styles.suggestion}
        >
          <Text preset="overline" color="foregroundMuted">
            Did you mean
          </Text>
          <Text preset="numeric">
            {[...suggestion].map((character, index) =>
              character === vin[index] ? (
                character
              ) : (
                <Text key={index} preset="numeric" color="accent" style={styles.changedCharacter}>
                  {character}
                </Text>
              ),
            )}
          </Text>
        </Touchable>
      ))}
      {allowsSearch && (
        <Button isCompact variant="secondary" label="Search anyway" onPress={() => onSearch(vin)} />
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({
  suggestion: { ...cardSurface, alignItems: 'center', padding: 10, borderRadius: radii.control },
  changedCharacter: { textDecorationLine: 'underline' },
});
