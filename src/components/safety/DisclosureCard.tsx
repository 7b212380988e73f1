import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { colors, sizes } from '../../constants/theme';
import { Card } from '../Card';
import { Column } from '../Column';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface DisclosureCardProps {
  overline?: string;
  title: string;
  caption: string;
  children: (isExpanded: boolean) => ReactNode;
}

/** A card that a tap expands. Screen readers get the title as the button and the body as text. */
export function DisclosureCard({
  overline,
  title,
  caption,
  children,
}: DisclosureCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => setIsExpanded(true)}>
      <Card style={styles.card}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.header}
        >
          <Column fill gap={2}>
            {overline !== undefined && (
              <Text preset="overline" color="foregroundMuted">
                {overline}
              </Text>
            )}
            <Text preset="cardTitle">{title}</Text>
            <Text preset="caption" color="foregroundMuted">
              {caption}
            </Text>
          </Column>
          <Chevron size={18} color={colors.accent} />
        </Touchable>
        {children(isExpanded)}
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: sizes.touchTarget },
});
