import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useMileageBaseline } from '../../hooks/useMileage';
import { useOdometerWarning } from '../../hooks/useOdometerWarning';
import { useReportInput } from '../../hooks/useReportInput';
import { useSectionData } from '../../hooks/useSections';
import { formatInteger, formatMiles } from '../../utils/format';
import { type MileageBaseline, rateMileage } from '../../utils/market/mileageCheck';
import { Banner } from '../Banner';
import { BarRow } from '../charts/BarRow';
import { ChipGroup } from '../ChipGroup';
import { Figure } from '../Figure';
import { Pill } from '../Pill';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { MissingInputChip } from '../report/ReportInputTiles';
import { Row } from '../Row';
import { Text } from '../Text';

interface MileageComparisonProps {
  /** Says where `mileage` came from. */
  label: string;
  mileage: number;
  baseline: MileageBaseline;
  /** Withholds the rating, so that a possible rollback is not praised as low mileage. */
  isDisputed: boolean;
}

function MileageComparison({
  label,
  mileage,
  baseline,
  isDisputed,
}: MileageComparisonProps): ReactElement {
  const { typicalMileage, typicalMilesPerYear } = baseline;
  const rating = rateMileage(mileage, baseline);
  const maximum = Math.max(mileage, typicalMileage);
  return (
    <>
      <Row wrap gap={4} justify="space-between">
        <Figure label="Miles a year" value={formatInteger(rating.milesPerYear)} />
        {!isDisputed && <Pill label={rating.label} tone={rating.tone} />}
      </Row>
      <BarRow
        label={label}
        value={formatMiles(mileage)}
        fraction={mileage / maximum}
        tone={isDisputed ? 'error' : rating.tone}
      />
      <BarRow
        label="Typical for its age"
        value={formatMiles(typicalMileage)}
        fraction={typicalMileage / maximum}
        tone="neutral"
      />
      <Text preset="footnote" color="foregroundMuted">
        We assume {formatMiles(typicalMilesPerYear)} a year is typical
      </Text>
    </>
  );
}

export function MileageCheckCard({ vehicle: { vin } }: ModuleCardProps): ReactElement {
  const [enteredMileage] = useReportInput(vin, 'mileage');
  const listedMileage = useSectionData(vin, 'listings')?.currentListing?.mileage ?? null;
  const baseline = useMileageBaseline(vin);
  const warning = useOdometerWarning(vin);
  const mileage = enteredMileage ?? listedMileage;

  return (
    <>
      {warning && <Banner icon={TriangleAlert} tone="error" {...warning} />}
      {mileage !== null && baseline !== null ? (
        <MileageComparison
          label={enteredMileage === null ? 'This car, as listed' : 'This car'}
          mileage={mileage}
          baseline={baseline}
          isDisputed={warning !== null}
        />
      ) : (
        <>
          <Text>Has it been driven more than most cars its age?</Text>
          <ChipGroup>
            <MissingInputChip vin={vin} name="mileage" />
          </ChipGroup>
        </>
      )}
    </>
  );
}

export const mileageCheckModule = defineModule({
  title: 'Mileage check',
  icon: Route,
  sections: [],
  Card: MileageCheckCard,
  detailRoute: 'Listings',
});
