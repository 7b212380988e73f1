import type { ReactElement } from 'react';
import { useSectionData } from '../../hooks/useSections';
import { formatDollars, formatOptional } from '../../utils/format';
import { calculateSellerPlan, type SellerPlan } from '../../utils/offer/sellerPlan';
import { Card } from '../Card';
import { Figure } from '../Figure';
import { CostSources } from '../ownership/CostSources';
import type { ModuleCardProps } from '../report/defineModule';
import { StatStrip } from '../StatStrip';
import { Text } from '../Text';
import { OfferBasis } from './OfferBasis';
import { PriceLadder } from './PriceLadder';

function describeTaxCredit({ taxCredit, retail }: SellerPlan, stateName: string | null): string {
  if (taxCredit === null) {
    return "This leaves out any tax credit for a trade-in, because your state's rule hasn't loaded.";
  }
  const region = stateName === null ? 'At a national rate' : `In ${stateName}`;
  const savings = taxCredit === 0 ? 'no' : `${formatDollars(taxCredit)} of`;
  return `${region}, a trade-in saves ${savings} tax if your next vehicle is a used one at ${formatDollars(retail)}.`;
}

export function SellerPrices({ vehicle, market }: ModuleCardProps<'market'>): ReactElement {
  const costRates = useSectionData(vehicle.vin, 'costRates');
  const plan = calculateSellerPlan(market, costRates);
  return (
    <>
      <Card>
        <Figure label="List it at" value={formatDollars(plan.listPrice)} />
        <PriceLadder
          height={132}
          steps={[
            { label: 'Break-even', price: plan.breakEvenPrice, tone: 'warning' },
            { label: 'Expect', price: plan.privateSale, tone: 'accent' },
            { label: 'List', price: plan.listPrice, tone: 'success' },
          ]}
        />
        <Text preset="bodyBold">
          Under {formatDollars(plan.breakEvenPrice)}, a trade-in likely pays more.
        </Text>
        <OfferBasis market={market} />
      </Card>
      <Card>
        <Figure
          label="Selling it yourself"
          value={formatDollars(Math.abs(plan.gain))}
          suffix={`${plan.gain < 0 ? 'under' : 'over'} a trade-in`}
          color={plan.gain < 0 ? 'warning' : 'success'}
        />
        <StatStrip
          stats={[
            { label: 'Private', value: formatDollars(plan.privateSale) },
            { label: 'Trade-in', value: formatDollars(plan.tradeIn) },
            { label: 'Tax credit', value: formatOptional(plan.taxCredit, formatDollars) },
          ]}
        />
        <Text preset="small" color={costRates ? 'foregroundMuted' : 'warning'}>
          {describeTaxCredit(plan, costRates?.stateName ?? null)}
        </Text>
        <CostSources vin={vehicle.vin} rateNames={['tax']} />
      </Card>
    </>
  );
}
