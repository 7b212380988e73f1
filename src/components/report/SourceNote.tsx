import type { ReactElement } from 'react';
import type { SourceCredit } from '../../hooks/useSections';
import type { SectionParameters } from '../../services/account/sectionQuery';
import { formatDate, formatMiles, joinDetails } from '../../utils/format';
import { Column } from '../Column';
import { Text } from '../Text';

const NO_BREAK_SPACE = '\u00A0';

interface SourceNoteProps {
  credits: SourceCredit[];
  outdatedParameters?: SectionParameters | null;
}

function selectOldestPerSource(credits: SourceCredit[]): SourceCredit[] {
  return credits.filter(
    credit => !credits.some(other => other.source === credit.source && other.asOf < credit.asOf),
  );
}

function describeCredit({ source, asOf }: SourceCredit): string {
  return `${source} · ${formatDate(asOf).replaceAll(' ', NO_BREAK_SPACE)}`;
}

function describeParameters({ zip, mileage, isMileageAssumed }: SectionParameters): string {
  return joinDetails([
    `Computed for ZIP ${zip}`,
    mileage !== undefined && formatMiles(mileage),
    isMileageAssumed && 'typical mileage',
  ]);
}

/** Names the source and date of the content above it. */
export function SourceNote({ credits, outdatedParameters }: SourceNoteProps): ReactElement | null {
  const lines = new Set(selectOldestPerSource(credits).map(describeCredit));
  if (lines.size === 0) return null;

  return (
    <Column gap={0}>
      {outdatedParameters && (
        <Text preset="caption" color="warning">
          {describeParameters(outdatedParameters)}
        </Text>
      )}
      {[...lines].map(line => (
        <Text key={line} preset="footnote" color="foregroundMuted">
          {line}
        </Text>
      ))}
    </Column>
  );
}
