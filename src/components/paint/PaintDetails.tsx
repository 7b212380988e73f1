import type { ReactElement } from 'react';
import { Caption } from '../Caption';
import { Card } from '../Card';
import type { ModuleCardProps } from '../report/defineModule';
import { DetailSection } from '../report/DetailSection';
import { SectionHeading } from '../SectionHeading';
import { PaintCard } from './paintModule';

/** The paint part of the Decode screen. */
export function PaintDetails({ vehicle }: ModuleCardProps): ReactElement {
  return (
    <DetailSection vin={vehicle.vin} sections={['paint']} title="Paint">
      {({ paint }) => (
        <>
          <SectionHeading title="Paint" />
          <Card>
            <PaintCard vehicle={vehicle} paint={paint} />
            <Caption>Check the code on the door label before you buy paint.</Caption>
          </Card>
        </>
      )}
    </DetailSection>
  );
}
