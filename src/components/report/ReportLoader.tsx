import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../context/SessionContext';
import { useSectionQueries } from '../../hooks/useSectionQueries';
import { STALE_TIME_MS } from '../../services/account/createQueryClient';
import { getHeaderQuery } from '../../services/account/headerQuery';
import { SECTION_NAMES } from './moduleRegistry';

interface ReportLoaderProps {
  vin: string;
}

/**
 * Keeps the header and every section cached and fresh, including those of hidden and off-screen
 * cards. It is a component rather than a hook so that an arrival does not re-render its parent.
 */
export function ReportLoader({ vin }: ReportLoaderProps): null {
  useQuery({ ...getHeaderQuery(useAccount().api, vin), staleTime: STALE_TIME_MS });
  useSectionQueries(vin, SECTION_NAMES, { retryOnMount: true });
  return null;
}
