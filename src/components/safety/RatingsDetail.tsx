import type { ReactElement } from 'react';
import type { SafetyRatings } from '../../services/api/generated/schema';
import { selectVariant } from '../../utils/safety/overallStars';
import { Card } from '../Card';
import { ChipGroup } from '../ChipGroup';
import { ChoiceChip } from '../ChoiceChip';
import { Column } from '../Column';
import { Divider } from '../Divider';
import { Note } from '../Note';
import { OverallRating } from './OverallRating';
import { StarRow } from './StarRow';

interface RatingsDetailProps {
  safetyRatings: SafetyRatings;
  /** Null until the user has chosen a variant. */
  variantLabel: string | null;
  onSelectVariant: (label: string) => void;
}

export function RatingsDetail({
  safetyRatings,
  variantLabel,
  onSelectVariant,
}: RatingsDetailProps): ReactElement {
  const { variants, isPre2011 } = safetyRatings;
  const variant = selectVariant(safetyRatings, variantLabel);
  const rating = variant ?? safetyRatings;
  return (
    <>
      {variants.length > 0 && (
        <Column gap={2}>
          <Note>This VIN fits {variants.length} versions. Choose the one you're looking at.</Note>
          <ChipGroup role="radiogroup">
            {variants.map(({ label }) => (
              <ChoiceChip
                key={label}
                label={label}
                isSelected={label === variant?.label}
                onPress={() => onSelectVariant(label)}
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
