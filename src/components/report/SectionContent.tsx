import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { MissingSections, SectionsState } from '../../hooks/useSections';
import type { SectionData, SectionName } from '../../services/api/sectionTypes';
import { SourceNote } from './SourceNote';

interface SectionContentProps<Name extends SectionName> {
  state: SectionsState<Name>;
  renderPlaceholder: (state: MissingSections) => ReactElement;
  /** Omits the sections' source, because `children` names a more exact one. */
  hasOwnSource?: boolean;
  children: (data: Pick<SectionData, Name>) => ReactNode;
}

interface SectionBodyProps<Data> {
  data: Data;
  render: (data: Data) => ReactNode;
}

/** Calls `render` below the error boundary, which cannot catch an error of its own parent. */
function SectionBody<Data>({ data, render }: SectionBodyProps<Data>): ReactNode {
  return render(data);
}

/** Renders sections with their source, and contains a render error within their placeholder. */
export function SectionContent<Name extends SectionName>({
  state,
  renderPlaceholder,
  hasOwnSource,
  children,
}: SectionContentProps<Name>): ReactElement {
  if (state.status !== 'available') return renderPlaceholder(state);

  return (
    <ErrorBoundary
      resetKeys={Object.values(state.data)}
      fallbackRender={({ error, resetErrorBoundary }) =>
        renderPlaceholder({ status: 'error', error, retry: resetErrorBoundary })
      }
    >
      <SectionBody data={state.data} render={children} />
      {!hasOwnSource && (
        <SourceNote credits={state.credits} outdatedParameters={state.outdatedParameters} />
      )}
    </ErrorBoundary>
  );
}
