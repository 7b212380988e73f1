import { useSectionQueries } from '../../hooks/useSectionQueries';
import { SECTION_NAMES } from './moduleRegistry';

interface ReportLoaderProps {
  vin: string;
}

/**
 * Requests every section, including those of hidden and off-screen cards, so that the whole report
 * is cached. It is a component rather than a hook so that an arrival does not re-render its parent.
 */
export function ReportLoader({ vin }: ReportLoaderProps): null {
  useSectionQueries(vin, SECTION_NAMES, { retryOnMount: true });
  return null;
}
