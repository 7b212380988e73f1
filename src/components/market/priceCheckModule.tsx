import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { usePriceVerdict } from '../../hooks/usePriceVerdict';
import { useReportInput } from '../../hooks/useReportInput';
import { formatDollars, formatMiles } from '../../utils/format';
import { ChipGroup } from '../ChipGroup';
import { Column } from '../Column';
import { Figure } from '../Figure';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { MissingInputChip } from '../report/ReportInputTiles';
import { Text } from '../Text';
import { ListingAutofill } from './ListingAutofill';
import { PriceGauge } from './PriceGauge';
import { PriceWarnings } from './PriceWarnings';

function PricePrompt({ vehicle: { vin } }: ModuleCardProps): ReactElement {
  const [askingPrice] = useReportInput(vin, 'askingPrice');
  const [mileage] = useReportInput(vin, 'mileage');

  if (askingPrice !== null && mileage !== null) {
    return (
      <>
        <Text color="foregroundMuted">
          We'll rate the price once the value at {formatMiles(mileage)} has loaded.
        </Text>
        <PriceGauge verdict={null} />
      </>
    );
  }
  return (
    <>
      <Text preset="sectionTitle">Is the price fair?</Text>
      <PriceGauge verdict={null} />
      <Column gap={6}>
        <ChipGroup>
          <MissingInputChip vin={vin} name="mileage" />
          <MissingInputChip vin={vin} name="askingPrice" />
        </ChipGroup>
        <ListingAutofill vin={vin} />
      </Column>
    </>
  );
}

function PriceCheckCard({ vehicle }: ModuleCardProps): ReactElement {
  const verdict = usePriceVerdict(vehicle.vin);
  if (!verdict) return <PricePrompt vehicle={vehicle} />;

  const { difference, scope, tone } = verdict;
  const direction = difference < 0 ? 'under' : 'over';
  return (
    <>
      <Figure
        label="By our estimate"
        value={formatDollars(Math.abs(difference))}
        suffix={`${difference === 0 ? 'from' : direction} ${scope} retail`}
        color={tone}
      />
      <PriceGauge verdict={verdict} />
      <PriceWarnings vin={vehicle.vin} verdict={verdict} />
    </>
  );
}

export const priceCheckModule = defineModule({
  title: 'Price check',
  icon: Gauge,
  sections: ['market'],
  Card: PriceCheckCard,
  detailRoute: 'Market',
});
