import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useWarrantyStatus } from '../../hooks/useWarrantyStatus';
import { getRemainingShares } from '../../utils/ownership/warranty';
import { describeRemainingCoverage, WARRANTY_KINDS } from '../../utils/ownership/warrantyCopy';
import { BarRow } from '../charts/BarRow';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { WarrantyHeadline } from './WarrantyHeadline';

function WarrantyCard({ vehicle: { vin } }: ModuleCardProps): ReactElement | null {
  const warrantyStatus = useWarrantyStatus(vin);
  return (
    warrantyStatus && (
      <>
        <WarrantyHeadline warrantyStatus={warrantyStatus} />
        {warrantyStatus.coverages
          .filter(({ status }) => status !== 'expired')
          .map(coverage => {
            const { time, miles } = getRemainingShares(coverage);
            return (
              <BarRow
                key={coverage.kind}
                label={WARRANTY_KINDS[coverage.kind].label}
                value={describeRemainingCoverage(coverage)}
                fraction={Math.min(time, miles)}
                tone="success"
              />
            );
          })}
      </>
    )
  );
}

export const warrantyModule = defineModule({
  title: 'Warranty',
  icon: BadgeCheck,
  sections: ['warranty'],
  Card: WarrantyCard,
  detailRoute: 'Ownership',
});
