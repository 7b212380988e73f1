import type { ReactElement } from 'react';
import type { SellerType } from '../../utils/offer/buyerOffer';
import { Card } from '../Card';
import { PrivateNotesTile } from '../checklist/PrivateNotesTile';
import { ListingAutofill } from '../market/ListingAutofill';
import { MethodRow } from '../MethodRow';
import { Note } from '../Note';
import type { ModuleCardProps } from '../report/defineModule';
import { DetailSection } from '../report/DetailSection';
import { AskingPriceTile, MileageTile } from '../report/ReportInputTiles';
import { Row } from '../Row';
import { BuyerPrices } from './BuyerPrices';
import { NoValueAdvice } from './NoValueAdvice';
import { BUYER_METHOD } from './offerMethods';
import { TalkingPoints } from './TalkingPoints';

interface BuyerGuideProps extends ModuleCardProps {
  sellerType: SellerType;
}

export function BuyerGuide({ vehicle, sellerType }: BuyerGuideProps): ReactElement {
  const { vin } = vehicle;
  return (
    <>
      <DetailSection vin={vin} sections={['market']} title="Offer prices">
        {({ market }) => (
          <Card>
            <BuyerPrices
              vehicle={vehicle}
              market={market}
              sellerType={sellerType}
              chartHeight={164}
            />
          </Card>
        )}
      </DetailSection>
      <NoValueAdvice vehicle={vehicle} />
      <Row>
        <MileageTile vin={vin} />
        <AskingPriceTile vin={vin} />
      </Row>
      <ListingAutofill vin={vin} />
      <TalkingPoints vehicle={vehicle} />
      <PrivateNotesTile vin={vin} />
      <MethodRow title="How we set these prices" paragraphs={BUYER_METHOD} />
      <Note preset="small">Your offer prices and notes stay out of the shared report.</Note>
    </>
  );
}
