import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ChipGroup } from '../components/ChipGroup';
import { ChoiceChip } from '../components/ChoiceChip';
import { BuyerGuide } from '../components/offer/BuyerGuide';
import { SellerGuide } from '../components/offer/SellerGuide';
import { VehicleScreen } from '../components/report/VehicleScreen';
import { ScreenScroll } from '../components/ScreenScroll';
import { useRefreshReport } from '../hooks/useRefreshReport';
import type { StackScreenProps } from '../navigation/routes';
import type { SellerType } from '../utils/offer/buyerOffer';

type Seller = SellerType | 'user';

const SELLER_OPTIONS: { value: Seller; label: string }[] = [
  { value: 'dealer', label: 'Dealer' },
  { value: 'owner', label: 'Private seller' },
  { value: 'user', label: "I'm selling" },
];

export function OfferScreen({ route }: StackScreenProps<'Offer'>): ReactElement {
  const { vin } = route.params;
  const [seller, setSeller] = useState<Seller>('dealer');
  const refreshReport = useRefreshReport(vin);
  return (
    <VehicleScreen vin={vin} title={seller === 'user' ? 'What to ask' : 'What to offer'}>
      {vehicle => (
        <ScreenScroll testID="offer" onRefresh={refreshReport}>
          <View role="radiogroup" aria-label="Who is selling">
            <ChipGroup>
              {SELLER_OPTIONS.map(({ value, label }) => (
                <ChoiceChip
                  key={value}
                  label={label}
                  isSelected={value === seller}
                  onPress={() => setSeller(value)}
                />
              ))}
            </ChipGroup>
          </View>
          {seller === 'user' ? (
            <SellerGuide vehicle={vehicle} />
          ) : (
            <BuyerGuide vehicle={vehicle} sellerType={seller} />
          )}
        </ScreenScroll>
      )}
    </VehicleScreen>
  );
}
