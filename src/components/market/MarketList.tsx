import { type ReactElement, useRef, useState } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';
import { useRefreshReport } from '../../hooks/useRefreshReport';
import { useSectionData } from '../../hooks/useSections';
import type { Comparable, Vehicle } from '../../services/api/generated/schema';
import { sortComparables, type SortOrderName } from '../../utils/market/sortComparables';
import { Column } from '../Column';
import { DetailSection } from '../report/DetailSection';
import { AskingPriceTile, MileageTile } from '../report/ReportInputTiles';
import { Row } from '../Row';
import { ScreenList } from '../ScreenScroll';
import { ComparableRow } from './ComparableRow';
import { ComparablesHeading } from './ComparablesHeading';
import { MarketOverview } from './MarketOverview';
import { SortChip } from './SortChip';

interface MarketListProps {
  vehicle: Vehicle;
  opensAtComparables: boolean;
}

/** The body of the Market screen: the overview, then the comparables as a virtualized list. */
export function MarketList({ vehicle, opensAtComparables }: MarketListProps): ReactElement {
  const { vin } = vehicle;
  const market = useSectionData(vin, 'market');
  const [orderName, setOrderName] = useState<SortOrderName>('bestMatch');
  const listRef = useRef<FlatList<Comparable>>(null);
  const isScrollPending = useRef(opensAtComparables);

  function scrollToComparablesOnce({ nativeEvent }: LayoutChangeEvent): void {
    if (!isScrollPending.current) return;
    isScrollPending.current = false;
    listRef.current?.scrollToOffset({ offset: nativeEvent.layout.y, animated: false });
  }

  return (
    <ScreenList
      ref={listRef}
      data={sortComparables(market?.comparables ?? [], orderName)}
      keyExtractor={comparable => comparable.id}
      renderItem={({ item }) => <ComparableRow comparable={item} vehicle={vehicle} />}
      onRefresh={useRefreshReport(vin)}
      ListHeaderComponent={
        <Column>
          {/* Outside the section, so that a mileage too high to value can be corrected. */}
          <Row>
            <MileageTile vin={vin} />
            <AskingPriceTile vin={vin} />
          </Row>
          <DetailSection vin={vin} sections={['market']} title="Market value">
            {data => <MarketOverview vehicle={vehicle} {...data} />}
          </DetailSection>
          {market && (
            <Column gap={0} onLayout={scrollToComparablesOnce}>
              <ComparablesHeading
                market={market}
                sortControl={<SortChip orderName={orderName} onChange={setOrderName} />}
              />
            </Column>
          )}
        </Column>
      }
    />
  );
}
