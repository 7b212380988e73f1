import type { ReactElement } from 'react';
import { Column } from './Column';
import { Figure } from './Figure';
import { Row } from './Row';
import { Text } from './Text';

interface FigurePairProps {
  label: string;
  value: string;
  suffix?: string;
  sideLabel: string;
  sideValue: string;
}

/** A leading figure and a smaller one, which is left-aligned because it can wrap below the first. */
export function FigurePair({
  sideLabel,
  sideValue,
  ...figureProps
}: FigurePairProps): ReactElement {
  return (
    <Row wrap rowGap={4} justify="space-between" align="flex-start">
      <Figure {...figureProps} />
      <Column accessible gap={2}>
        <Text preset="overline" color="foregroundMuted">
          {sideLabel}
        </Text>
        <Text preset="numeric">{sideValue}</Text>
      </Column>
    </Row>
  );
}
