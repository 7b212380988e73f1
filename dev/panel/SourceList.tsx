import type { ReactElement } from 'react';
import { DetailTable } from '../../src/components/DetailTable';
import { Text } from '../../src/components/Text';
import { formatCount } from '../../src/utils/format';
import { useDevStatus } from './useDevStatus';

export function SourceList(): ReactElement {
  const sources = useDevStatus()?.sources ?? [];
  return (
    <>
      <Text preset="overline" color="chartViolet">
        Data sources
      </Text>
      <DetailTable
        rows={sources.map(({ name, isSample, rowCount }) => ({
          label: name,
          value: `${isSample ? 'Sample' : 'Real'} · ${formatCount(rowCount, 'row')}`,
        }))}
      />
      {sources.some(source => source.isSample) && (
        <Text selectable preset="small" color="foregroundMuted">
          To replace the government samples with the real files, run{' '}
          <Text preset="caption">npm run data:sync</Text>. Real listings need a dealer feed: see
          docs/dealer-feeds.md.
        </Text>
      )}
    </>
  );
}
