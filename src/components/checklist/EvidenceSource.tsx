import type { ReactElement } from 'react';
import { useSections } from '../../hooks/useSections';
import { Caption } from '../Caption';
import { SourceNote } from '../report/SourceNote';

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
            <Caption key={status}>
              The {names.join(' and ')} records {reason}, so this list doesn't reflect them.
            </Caption>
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
