import type { ReactElement } from 'react';
import { useReportHeader } from '../../hooks/useReportHeader';
import { SourceNote } from '../report/SourceNote';

interface DecodeSourceNoteProps {
  vin: string;
}

/** Credits the decode, which comes with the report's header rather than with a section. */
export function DecodeSourceNote({ vin }: DecodeSourceNoteProps): ReactElement {
  const credits = useReportHeader(vin, ({ source, asOf }) => [{ source, asOf }]).data;
  return <SourceNote credits={credits ?? []} />;
}
