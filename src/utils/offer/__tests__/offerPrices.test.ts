import { STUB_COST_RATES } from '../../../../dev/stubApi/costRates';
import { STUB_MARKET, STUB_SPARSE_MARKET } from '../../../../dev/stubApi/market';
import type { TaxRule } from '../../../services/api/generated/schema';
import { getPriceVerdict } from '../../market/priceVerdict';
import { calculateBuyerOffer } from '../buyerOffer';
import { calculateSellerPlan } from '../sellerPlan';

describe('calculateBuyerOffer', () => {
  test('targets the retail value when askingPrice is high', () => {
    expect(calculateBuyerOffer(STUB_MARKET, 26_000, 'dealer')).toEqual({
      opening: 20_200,
      target: 21_450,
      walkAway: 22_750,
    });
  });

  test('discounts an askingPrice below the likely range', () => {
    expect(calculateBuyerOffer(STUB_MARKET, 17_995, 'dealer')).toEqual({
      opening: 17_100,
      target: 17_450,
      walkAway: 17_995,
    });
  });

  test.each([1, 49, 510, 19_000, 21_450, 22_760, 9_999_999])(
    'orders the prices between 1 and an askingPrice of %d',
    askingPrice => {
      const { opening, target, walkAway } = calculateBuyerOffer(STUB_MARKET, askingPrice, 'dealer');
      const prices = [1, opening, target, walkAway, askingPrice];

      expect(prices).toEqual([...prices].sort((first, second) => first - second));
    },
  );

  test('the price check rates walkAway as fair', () => {
    const { walkAway } = calculateBuyerOffer(STUB_MARKET, null, 'dealer');
    const inputs = { askingPrice: walkAway, mileage: STUB_MARKET.mileage };

    expect(getPriceVerdict(STUB_MARKET, inputs)?.rating).toBe('fair');
  });

  test('targets the private-sale value for an owner', () => {
    expect(calculateBuyerOffer(STUB_MARKET, null, 'owner').target).toBe(19_500);
  });

  test('targets the national value without a local one', () => {
    expect(calculateBuyerOffer(STUB_SPARSE_MARKET, null, 'dealer').target).toBe(21_900);
  });
});

describe('calculateSellerPlan', () => {
  const FULL_CREDIT: TaxRule = {
    ratePct: 7,
    rateExceptions: [],
    tradeInCredit: 'full',
    maxTradeInCredit: null,
    maxTax: null,
    note: null,
  };

  test('lists one spread above the private-sale value', () => {
    expect(calculateSellerPlan(STUB_MARKET, null).listPrice).toBe(20_700);
  });

  test.each<[Partial<TaxRule>, number, number]>([
    [{}, 1232, 668],
    [{ tradeInCredit: 'none' }, 0, 1900],
    [{ tradeInCredit: 'newOnly' }, 0, 1900],
    [{ maxTradeInCredit: 10_000 }, 700, 1200],
    [{ ratePct: 12 }, 2112, -212],
  ])('the tax rule %j gives a taxCredit of %d and a gain of %d', (rule, taxCredit, gain) => {
    const costRates = { ...STUB_COST_RATES, tax: { ...FULL_CREDIT, ...rule } };

    expect(calculateSellerPlan(STUB_MARKET, costRates)).toMatchObject({ taxCredit, gain });
  });

  test('taxCredit is null without cost rates', () => {
    expect(calculateSellerPlan(STUB_MARKET, null).taxCredit).toBeNull();
  });
});
