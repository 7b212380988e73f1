import type { Vehicle } from '../services/api/generated/schema';
import { PRINTED_SECTION_NAMES, type ReportFacts } from '../utils/reportDocument/reportFacts';
import { useChecklistProgress } from './useChecklist';
import { useFuelCost } from './useFuelCost';
import { useFuelEconomy } from './useFuelEconomy';
import { useInsuranceQuote } from './useInsuranceQuote';
import { useMaintenanceProjection } from './useMaintenanceProjection';
import { useReportHeader } from './useReportHeader';
import { useReportInput } from './useReportInput';
import { useSectionQueries } from './useSectionQueries';
import { useWarrantyStatus } from './useWarrantyStatus';

/** Collects the content of the report's PDF. `isLoading` is true until each section has settled. */
export function useReportFacts(vehicle: Vehicle): { facts: ReportFacts; isLoading: boolean } {
  const { vin } = vehicle;
  const { queries } = useSectionQueries(vin, PRINTED_SECTION_NAMES);
  const [askingPrice] = useReportInput(vin, 'askingPrice');
  const [enteredMileage] = useReportInput(vin, 'mileage');
  const { problems, ...inspectionCounts } = useChecklistProgress(vehicle);
  const sectionEntries = PRINTED_SECTION_NAMES.map((name, index) => [
    name,
    queries[index]?.data?.section ?? null,
  ]);

  const facts: ReportFacts = {
    vehicle,
    decodeCredit: useReportHeader(vin, ({ source, asOf }) => ({ source, asOf })).data ?? null,
    askingPrice,
    enteredMileage,
    sections: Object.fromEntries(sectionEntries) as ReportFacts['sections'],
    fuelEconomy: useFuelEconomy(vin),
    warranty: useWarrantyStatus(vin),
    fuelCost: useFuelCost(vin),
    insuranceQuote: useInsuranceQuote(vin),
    firstYearMaintenanceCost: useMaintenanceProjection(vin)?.years[0]?.total ?? null,
    inspection: { ...inspectionCounts, problemTitles: problems.map(({ title }) => title) },
  };
  return { facts, isLoading: queries.some(({ data, error }) => !data && !error) };
}
