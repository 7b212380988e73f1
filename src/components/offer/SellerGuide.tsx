import { useNavigation } from '@react-navigation/native';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { Button } from '../Button';
import { MethodRow } from '../MethodRow';
import type { ModuleCardProps } from '../report/defineModule';
import { DetailSection } from '../report/DetailSection';
import { AskingPriceTile, MileageTile } from '../report/ReportInputTiles';
import { Row } from '../Row';
import { NoValueAdvice } from './NoValueAdvice';
import { SELLER_METHOD } from './offerMethods';
import { SellerPrices } from './SellerPrices';

export function SellerGuide({ vehicle }: ModuleCardProps): ReactElement {
  const navigation = useNavigation();
  const { vin } = vehicle;
  return (
    <>
      <DetailSection vin={vin} sections={['market']} title="List price">
        {({ market }) => <SellerPrices vehicle={vehicle} market={market} />}
      </DetailSection>
      <NoValueAdvice vehicle={vehicle} />
      <Row>
        <MileageTile vin={vin} />
        <AskingPriceTile vin={vin} />
      </Row>
      <Button
        label="Make a window sticker"
        icon={Printer}
        onPress={() => navigation.navigate('Sticker', { vin })}
      />
      <MethodRow title="How we set these prices" paragraphs={SELLER_METHOD} />
    </>
  );
}
