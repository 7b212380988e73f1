import type { ReactElement } from 'react';
import { DetailTable } from '../../src/components/DetailTable';
import { Text } from '../../src/components/Text';
import { useDevStatus } from './useDevStatus';

export function SourceList(): ReactElement {
  const sources = useDevStatus()?.sources ?? [];
  return (
    <>
      <Text preset="overline" color="chartViolet">
        Data sources
      </Text>
      <DetailTable rows={sources.map(({ name, label }) => ({ label: name, value: label }))} />
    </>
  );
}
