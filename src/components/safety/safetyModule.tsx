import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { formatOptional } from '../../utils/format';
import { getOverallStars } from '../../utils/safety/overallStars';
import { Caption } from '../Caption';
import { Figure } from '../Figure';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { StatStrip } from '../StatStrip';
import { OverallRating } from './OverallRating';
import { StarRow } from './StarRow';

function formatStars(stars: number): string {
  return `${stars}/5`;
}

function SafetyCard({ safetyRatings }: ModuleCardProps<'safetyRatings'>): ReactElement {
  const { overall, frontal, side, rollover, isPre2011, variants } = safetyRatings;
  const variantStars = overall === null ? getOverallStars(safetyRatings) : null;
  return (
    <>
      {variantStars ? (
        <>
          <Figure
            label={variantStars.hasUnratedVariant ? 'Overall, where rated' : 'Overall, by version'}
            value={variantStars.text}
            suffix="out of 5"
          />
          {variants.map(variant => (
            <StarRow key={variant.label} label={variant.label} stars={variant.overall} />
          ))}
        </>
      ) : (
        <OverallRating stars={overall} isPre2011={isPre2011} />
      )}
      <StatStrip
        stats={[
          { label: 'Frontal', value: formatOptional(frontal, formatStars) },
          { label: 'Side', value: formatOptional(side, formatStars) },
          { label: 'Rollover', value: formatOptional(rollover, formatStars) },
        ]}
      />
      {variants.length > 0 && !variantStars && (
        <Caption>
          This VIN fits {variants.length} versions, and some of their ratings differ.
        </Caption>
      )}
    </>
  );
}

export const safetyModule = defineModule({
  title: 'Safety',
  icon: ShieldCheck,
  sections: ['safetyRatings'],
  Card: SafetyCard,
  detailRoute: 'Safety',
});
