import type { ReactElement } from 'react';
import type { SafetyRatings } from '../../services/api/generated/schema';
import { Card } from '../Card';
import { ChipGroup } from '../ChipGroup';
import { Column } from '../Column';
import { Divider } from '../Divider';
import { ChoiceChip } from '../ChoiceChip';
import { Note } from '../Note';
import { OverallRating } from './OverallRating';
import { StarRow } from './StarRow';

interface RatingsDetailProps {
  safetyRatings: SafetyRatings;
  /** The index in `safetyRatings.variants` to show. Ignored when there are none. */
  variantIndex: number;
  onSelectVariant: (index: number) => void;
}

export function RatingsDetail({
  safetyRatings,
  variantIndex,
  onSelectVariant,
}: RatingsDetailProps): ReactElement {
  const { variants, isPre2011 } = safetyRatings;
  const rating = variants[variantIndex] ?? safetyRatings;
  return (
    <>
      {variants.length > 0 && (
        <Column gap={2}>
          <Note>This VIN fits {variants.length} versions. Choose the one you're looking at.</Note>
          <ChipGroup role="radiogroup">
            {variants.map(({ label }, index) => (
              <ChoiceChip
                key={label}
                label={label}
                isSelected={index === variantIndex}
                onPress={() => onSelectVariant(index)}
              />
            ))}
          </ChipGroup>
        </Column>
      )}
      <Card>
        <OverallRating stars={rating.overall} isPre2011={isPre2011} />
        <Divider />
        {/* Before 2011 NHTSA rated these crashes only per seat. */}
        {!isPre2011 && (
          <>
            <StarRow label="Frontal crash" stars={rating.frontal} />
            <StarRow label="Side crash" stars={rating.side} />
          </>
        )}
        <StarRow label="Rollover" stars={rating.rollover} />
      </Card>
    </>
  );
}
