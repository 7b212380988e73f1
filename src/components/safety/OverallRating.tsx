import StarOff from 'lucide-react-native/icons/star-off';
import type { ReactElement } from 'react';
import { Figure } from '../Figure';
import { IconLabel } from '../IconLabel';
import { Row } from '../Row';
import { Stars } from './Stars';

interface OverallRatingProps {
  stars: number | null;
  isPre2011: boolean;
}

export function OverallRating({ stars, isPre2011 }: OverallRatingProps): ReactElement {
  if (stars === null) {
    return (
      <IconLabel
        icon={StarOff}
        tone="neutral"
        title="Not rated overall"
        subtitle={
          isPre2011
            ? "Overall ratings began with tougher tests in 2011. Older stars don't compare."
            : "That isn't a bad score: NHTSA doesn't run every test on every vehicle."
        }
      />
    );
  }

  return (
    <Row wrap justify="space-between">
      <Figure label="Overall" value={String(stars)} suffix="out of 5" />
      <Stars stars={stars} size={30} />
    </Row>
  );
}
