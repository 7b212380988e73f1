import type { ReactElement } from 'react';
import { useSectionData } from '../../hooks/useSections';
import { listAdvisories } from '../../utils/safety/recalls';
import { Banner } from '../Banner';
import { ADVISORY_COPY } from './advisoryCopy';
import { RecallCheckButton } from './RecallCheckButton';

interface RecallAdvisoriesProps {
  vin: string;
}

/** The urgent warnings at the top of the Report. They do not depend on the module layout. */
export function RecallAdvisories({ vin }: RecallAdvisoriesProps): ReactElement {
  const recalls = useSectionData(vin, 'recalls')?.recalls ?? [];
  return (
    <>
      {listAdvisories(recalls).map(advisory => {
        const { icon, label, advice } = ADVISORY_COPY[advisory];
        return (
          <Banner
            key={advisory}
            icon={icon}
            tone="error"
            title={`Urgent recall: ${label}`}
            message={advice}
          >
            <RecallCheckButton vin={vin} />
          </Banner>
        );
      })}
    </>
  );
}
