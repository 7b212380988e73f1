import type { ReactElement } from 'react';
import { useSellerPrice } from '../../hooks/useOffer';
import { usePriceVerdict } from '../../hooks/usePriceVerdict';
import { formatDollars } from '../../utils/format';
import {
  type BuyerOffer,
  calculateBuyerOffer,
  type SellerType,
} from '../../utils/offer/buyerOffer';
import { Figure } from '../Figure';
import { PriceWarnings } from '../market/PriceWarnings';
import type { ModuleCardProps } from '../report/defineModule';
import { Text } from '../Text';
import { OfferBasis } from './OfferBasis';
import { PriceLadder } from './PriceLadder';

interface BuyerPricesProps extends ModuleCardProps<'market'> {
  sellerType?: SellerType;
  chartHeight?: number;
}

function describeOffer({ target, walkAway }: BuyerOffer, askingPrice: number | null): string {
  if (askingPrice === null) {
    return 'Add the asking price first. If it is low, these prices drop too.';
  }
  return askingPrice > walkAway
    ? `The seller has to come down ${formatDollars(askingPrice - walkAway)} to reach a fair price.`
    : `Reaching your target saves ${formatDollars(askingPrice - target)}.`;
}

export function BuyerPrices({
  vehicle: { vin },
  market,
  sellerType = 'dealer',
  chartHeight = 128,
}: BuyerPricesProps): ReactElement {
  const sellerPrice = useSellerPrice(vin);
  const verdict = usePriceVerdict(vin);
  const askingPrice = sellerPrice?.price ?? null;
  const offer = calculateBuyerOffer(market, askingPrice, sellerType);
  return (
    <>
      <Figure
        label={`Offer the ${sellerType}`}
        value={formatDollars(offer.opening)}
        suffix="to start"
      />
      <PriceLadder
        height={chartHeight}
        marker={sellerPrice}
        steps={[
          { label: 'Opening', price: offer.opening, tone: 'success' },
          { label: 'Target', price: offer.target, tone: 'accent' },
          { label: 'Walk-away', price: offer.walkAway, tone: 'warning' },
        ]}
      />
      <Text preset="bodyBold">{describeOffer(offer, askingPrice)}</Text>
      <PriceWarnings vin={vin} verdict={verdict} />
      <OfferBasis market={market} />
    </>
  );
}
