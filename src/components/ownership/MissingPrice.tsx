import type { ReactElement } from 'react';
import { useSections } from '../../hooks/useSections';
import { Column } from '../Column';
import { MissingInputChip } from '../report/ReportInputTiles';
import { SectionPlaceholder } from '../report/SectionPlaceholder';
import { Text } from '../Text';

interface MissingPriceProps {
  vin: string;
  /** Completes "Add the price to see …". */
  subject: string;
}

/** Asks for a price, unless the market value that could stand in for it is still loading. */
export function MissingPrice({ vin, subject }: MissingPriceProps): ReactElement {
  const marketState = useSections(vin, ['market']);
  if (marketState.status === 'loading') return <SectionPlaceholder state={marketState} />;

  return (
    <Column gap={0} align="flex-start">
      <Text color="foregroundMuted">Add the price to see {subject}.</Text>
      <MissingInputChip vin={vin} name="askingPrice" />
    </Column>
  );
}
