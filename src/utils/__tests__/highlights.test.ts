import { STUB_MARKET } from '../../../dev/stubApi/market';
import { STUB_RECALL, STUB_RECALLS } from '../../../dev/stubApi/recalls';
import { STUB_UNRATED, STUB_VARIANT_RATINGS } from '../../../dev/stubApi/safetyRatings';
import { type HighlightInputs, listHighlights } from '../highlights';
import { getPriceVerdict } from '../market/priceVerdict';

const verdict = getPriceVerdict(STUB_MARKET, { askingPrice: 20_400, mileage: STUB_MARKET.mileage });

function listLabels(inputs: HighlightInputs) {
  return listHighlights(inputs).map(highlight => highlight.label);
}

test('lists the price verdict before ordinary recalls', () => {
  expect(listLabels({ verdict, recalls: STUB_RECALLS })).toEqual(['Good price', '2 recalls']);
});

test('lists an urgent recall and an odometer warning before the price verdict', () => {
  const recalls = { recalls: [{ ...STUB_RECALL, doNotDrive: true }] };
  const odometerWarning = { title: '', message: '' };

  expect(listLabels({ verdict, recalls, odometerWarning })).toEqual([
    'Urgent recall',
    'Check odometer',
    'Good price',
  ]);
});

test('gives a range of stars when the variants disagree', () => {
  expect(listLabels({ safetyRatings: STUB_VARIANT_RATINGS })).toEqual(['3–5-star']);
});

test('lists nothing for unknown recalls and an unrated vehicle', () => {
  expect(listLabels({ recalls: null, safetyRatings: STUB_UNRATED })).toEqual([]);
});
