import { joinDetails } from './format';

interface Price {
  price: number;
  currencyCode: string;
}

/** "$4.17 a month · save 58%". The saving is rounded down, and omitted when there is none. */
export function describeYearlyPrice(yearly: Price, monthly: Price | undefined): string {
  const pricePerMonth = yearly.price / 12;
  const format = new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency: yearly.currencyCode,
  });
  const savingPct = monthly ? Math.floor(100 - (100 * pricePerMonth) / monthly.price) : 0;
  return joinDetails([
    `${format.format(pricePerMonth)} a month`,
    savingPct > 0 && `save ${savingPct}%`,
  ]);
}
