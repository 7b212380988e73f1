import type { ReactElement } from 'react';
import { Card } from '../Card';
import { MethodRow } from '../MethodRow';
import type { ModuleCardProps } from '../report/defineModule';
import { SectionHeading } from '../SectionHeading';
import { LocalValueCard } from './localValueModule';
import { MarketSummaryCard } from './marketSummaryModule';
import { PriceMileageCard } from './PriceMileageCard';
import { VALUE_METHOD } from './valueMethod';
import { ValueStepsTable } from './ValueStepsTable';

/** The Market screen's content above the comparables. */
export function MarketOverview(props: ModuleCardProps<'market'>): ReactElement {
  return (
    <>
      <Card>
        <LocalValueCard {...props} />
      </Card>
      <PriceMileageCard {...props} />
      {props.market.medianAsk !== null && (
        <Card>
          <MarketSummaryCard {...props} />
        </Card>
      )}
      <SectionHeading title="How it adds up" />
      <ValueStepsTable {...props} />
      <MethodRow paragraphs={VALUE_METHOD} />
    </>
  );
}
