import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../context/SessionContext';
import { getHeaderQuery } from '../services/account/headerQuery';
import type { ReportHeader, Vehicle } from '../services/api/generated/schema';

/** Reads part of a report's header. The caller re-renders only when that part changes. */
export function useReportHeader<Selection>(
  vin: string,
  select: (header: ReportHeader) => Selection,
): UseQueryResult<Selection> {
  return useQuery({ ...getHeaderQuery(useAccount().api, vin), select });
}

export function useVehicle(vin: string): UseQueryResult<Vehicle> {
  return useReportHeader(vin, header => header.vehicle);
}
