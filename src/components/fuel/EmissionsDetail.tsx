import type { ReactElement } from 'react';
import { Card } from '../Card';
import type { ModuleCardProps } from '../report/defineModule';
import { SectionHeading } from '../SectionHeading';
import { EmissionsSummary } from './EmissionsSummary';

export function EmissionsDetail({ vehicle }: ModuleCardProps): ReactElement {
  return (
    <>
      <SectionHeading title="Emissions" />
      <Card>
        <EmissionsSummary vehicle={vehicle} />
      </Card>
    </>
  );
}
