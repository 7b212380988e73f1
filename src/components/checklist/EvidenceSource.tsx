import type { ReactElement } from 'react';
import { useSections } from '../../hooks/useSections';
import { SourceNote } from '../report/SourceNote';
import { Text } from '../Text';

const MISSING_REASONS = {
  loading: 'are still loading',
  error: "couldn't be loaded",
  unavailable: "aren't available for this vehicle",
};

interface EvidenceSourceProps {
  vin: string;
}

/** Credits the records that order the checklist, and names those that are missing. */
export function EvidenceSource({ vin }: EvidenceSourceProps): ReactElement {
  const sections = [
    { name: 'recall', state: useSections(vin, ['recalls']) },
    { name: 'complaint', state: useSections(vin, ['complaints']) },
  ];
  return (
    <>
      {Object.entries(MISSING_REASONS).map(([status, reason]) => {
        const names = sections
          .filter(({ state }) => state.status === status)
          .map(({ name }) => name);
        return (
          names.length > 0 && (
            <Text key={status} preset="small" color="foregroundMuted">
              The {names.join(' and ')} records {reason}, so this list doesn't reflect them.
            </Text>
          )
        );
      })}
      <SourceNote
        credits={sections.flatMap(({ state }) =>
          state.status === 'available' ? state.credits : [],
        )}
      />
    </>
  );
}
