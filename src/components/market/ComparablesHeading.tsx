import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Market } from '../../services/api/generated/schema';
import { describeSearchArea } from '../../utils/market/marketValues';
import { EmptyState } from '../EmptyState';
import { SectionHeading } from '../SectionHeading';
import { Text } from '../Text';

interface ComparablesHeadingProps {
  market: Market;
  sortControl: ReactNode;
}

export function ComparablesHeading({ market, sortControl }: ComparablesHeadingProps): ReactElement {
  const shownCount = market.comparables.length;
  if (shownCount === 0) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={describeSearchArea(market)}
        message="Tap the ZIP code above to try a larger city."
      />
    );
  }
  return (
    <>
      <SectionHeading title="Nearby listings" action={shownCount > 1 && sortControl} />
      <Text preset="small" color="foregroundMuted" style={styles.note}>
        {shownCount < market.compCount && `The ${shownCount} most similar of `}
        {describeSearchArea(market)}. Under and over compare each price with that car's own
        estimated value.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 4 },
});
