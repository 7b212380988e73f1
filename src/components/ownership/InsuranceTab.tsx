import type { ReactElement } from 'react';
import { useInsuranceQuote } from '../../hooks/useInsuranceQuote';
import { useSetOwnershipInput } from '../../hooks/useOwnershipInputs';
import { useRefreshReport } from '../../hooks/useRefreshReport';
import { Card } from '../Card';
import { Column } from '../Column';
import { MethodRow } from '../MethodRow';
import { DetailSection } from '../report/DetailSection';
import { Row } from '../Row';
import { ScreenScroll } from '../ScreenScroll';
import { SectionHeading } from '../SectionHeading';
import { CoverageOption } from './CoverageOption';
import { InsuranceFigures } from './InsuranceFigures';
import { INSURANCE_METHOD } from './methods';
import { OwnershipField } from './OwnershipField';
import type { OwnershipTabProps } from './OwnershipTabProps';

export function InsuranceTab({ vehicle }: OwnershipTabProps): ReactElement {
  const { vin } = vehicle;
  const selectedLevel = useInsuranceQuote(vin)?.level;
  const setInput = useSetOwnershipInput(vin);

  return (
    <ScreenScroll onRefresh={useRefreshReport(vin)}>
      <DetailSection vin={vin} sections={['insurance']} title="Insurance">
        {({ insurance }) => (
          <>
            <Card>
              <InsuranceFigures vehicle={vehicle} insurance={insurance} />
            </Card>
            <SectionHeading title="Coverage level" />
            <Column role="radiogroup">
              {insurance.quotes.map(quote => (
                <CoverageOption
                  key={quote.level}
                  quote={quote}
                  isSelected={quote.level === selectedLevel}
                  onPress={() => setInput('coverageLevel', quote.level)}
                />
              ))}
            </Column>
          </>
        )}
      </DetailSection>
      <SectionHeading title="Have a quote?" />
      <Row>
        <OwnershipField
          vin={vin}
          name="monthlyPremium"
          hint="The total cost uses it instead of an estimate."
        />
      </Row>
      <MethodRow paragraphs={INSURANCE_METHOD} />
    </ScreenScroll>
  );
}
