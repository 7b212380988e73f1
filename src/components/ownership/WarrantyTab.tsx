import { type ReactElement, useState } from 'react';
import { useRefreshReport } from '../../hooks/useRefreshReport';
import { useWarrantyStatus } from '../../hooks/useWarrantyStatus';
import { formatDate } from '../../utils/format';
import { Card } from '../Card';
import { InputTile } from '../InputTile';
import { MethodRow } from '../MethodRow';
import { Note } from '../Note';
import { DetailSection } from '../report/DetailSection';
import { MileageTile } from '../report/ReportInputTiles';
import { Row } from '../Row';
import { ScreenScroll } from '../ScreenScroll';
import { InServiceDateSheet } from './InServiceDateSheet';
import { WARRANTY_METHOD } from './methods';
import type { OwnershipTabProps } from './OwnershipTabProps';
import { OwnershipToggle } from './OwnershipToggle';
import { WarrantyCoverages } from './WarrantyCoverages';
import { WarrantyHeadline } from './WarrantyHeadline';

export function WarrantyTab({ vehicle }: OwnershipTabProps): ReactElement {
  const { vin, displayMake } = vehicle;
  const warrantyStatus = useWarrantyStatus(vin);
  const [isEditingDate, setIsEditingDate] = useState(false);

  return (
    <ScreenScroll onRefresh={useRefreshReport(vin)}>
      <DetailSection vin={vin} sections={['warranty']} title="Warranty">
        {({ warranty }) =>
          warrantyStatus && (
            <>
              <Card>
                <WarrantyHeadline warrantyStatus={warrantyStatus} />
              </Card>
              {warranty.coverages.length > 0 && (
                <Row>
                  <MileageTile vin={vin} />
                  <InputTile
                    label="In service"
                    value={formatDate(warrantyStatus.inServiceDate.date, 'monthAndYear')}
                    isAssumed={warrantyStatus.inServiceDate.source === 'assumed'}
                    onPress={() => setIsEditingDate(true)}
                  />
                </Row>
              )}
              {warrantyStatus.inServiceDate.source === 'feed' && (
                <Note preset="small">The in-service date comes from a dealer's listing.</Note>
              )}
              {warranty.coverages.some(({ laterOwnerTerm }) => laterOwnerTerm) && (
                <Card>
                  <OwnershipToggle
                    vin={vin}
                    name="isFirstOwner"
                    label="I'm the first owner"
                    caption={`${displayMake}'s powertrain coverage is longer for whoever buys it new.`}
                  />
                </Card>
              )}
              <WarrantyCoverages coverages={warrantyStatus.coverages} />
              <MethodRow paragraphs={WARRANTY_METHOD} />
            </>
          )
        }
      </DetailSection>
      {isEditingDate && (
        <InServiceDateSheet vehicle={vehicle} onClose={() => setIsEditingDate(false)} />
      )}
    </ScreenScroll>
  );
}
