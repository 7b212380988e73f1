import {
  buildComparison,
  COMPARED_SECTIONS,
  type ComparisonRow,
} from '../utils/compare/buildComparison';
import {
  type ComparedVehicle,
  type ComparedVins,
  COST_BASIS_NAMES,
} from '../utils/compare/ComparedVehicle';
import { useFuelEconomy } from './useFuelEconomy';
import { useMileage } from './useMileage';
import { useOwnershipCost } from './useOwnershipCost';
import { useOwnershipInputs } from './useOwnershipInputs';
import { usePayment } from './usePayment';
import { usePriceVerdict } from './usePriceVerdict';
import { type Freshness, useReportFreshness } from './useReportFreshness';
import { useVehicle } from './useReportHeader';
import { useReportInput } from './useReportInput';
import { useSectionQueries } from './useSectionQueries';
import { useSectionData } from './useSections';
import { useWarrantyStatus } from './useWarrantyStatus';

interface Comparison {
  rows: ComparisonRow[];
  freshness: Freshness;
  hasFailedSections: boolean;
}

function useComparedVehicle(vin: string): ComparedVehicle & Freshness {
  const hasHeaderFailed = useVehicle(vin).isLoadingError;
  const { queries, outdatedQueries } = useSectionQueries(vin, COMPARED_SECTIONS, {
    retryOnMount: true,
  });
  return {
    ...useReportFreshness(vin),
    askingPrice: useReportInput(vin, 'askingPrice')[0],
    isMileageAssumed: useMileage(vin).isAssumed,
    market: useSectionData(vin, 'market'),
    verdict: usePriceVerdict(vin),
    cost: useOwnershipCost(vin),
    costInputs: useOwnershipInputs(vin, COST_BASIS_NAMES),
    defaultCoverageLevel: useSectionData(vin, 'insurance')?.defaultLevel ?? null,
    priceSource: usePayment(vin)?.priceSource ?? null,
    fuelEconomy: useFuelEconomy(vin),
    safetyRatings: useSectionData(vin, 'safetyRatings'),
    recalls: useSectionData(vin, 'recalls'),
    complaints: useSectionData(vin, 'complaints'),
    warranty: useWarrantyStatus(vin),
    loadingSections: COMPARED_SECTIONS.filter(
      (_, index) => !hasHeaderFailed && queries[index]?.isPending,
    ),
    failedSections: COMPARED_SECTIONS.filter(
      (_, index) => hasHeaderFailed || queries[index]?.isLoadingError,
    ),
    outdatedSections: outdatedQueries.flatMap(query => query.data?.name ?? []),
  };
}

/** Compares two or three vehicles, with the figures that their reports show. */
export function useComparison(vins: ComparedVins): Comparison {
  const [firstVin, secondVin, thirdVin = secondVin] = vins;
  // The number of hook calls must be constant, so a pair reads its second vehicle twice.
  const vehicles = [
    useComparedVehicle(firstVin),
    useComparedVehicle(secondVin),
    useComparedVehicle(thirdVin),
  ].slice(0, vins.length);
  const fetchTimes = vehicles.flatMap(vehicle => vehicle.fetchedAt ?? []);

  return {
    rows: buildComparison(vehicles),
    freshness: {
      fetchedAt: fetchTimes.length > 0 ? Math.min(...fetchTimes) : null,
      hasRefreshFailed: vehicles.some(vehicle => vehicle.hasRefreshFailed),
    },
    hasFailedSections: vehicles.some(vehicle => vehicle.failedSections.length > 0),
  };
}
