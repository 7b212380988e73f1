import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { useReportInput } from '../../hooks/useReportInput';
import { useSectionData } from '../../hooks/useSections';
import { formatDollars, formatMiles, formatOptional } from '../../utils/format';
import { IconLabel } from '../IconLabel';
import { Touchable } from '../Touchable';

interface ListingAutofillProps {
  vin: string;
}

/** Fills the empty price and mileage from this VIN's live listing. It never overwrites an entry. */
export function ListingAutofill({ vin }: ListingAutofillProps): ReactElement | null {
  const listing = useSectionData(vin, 'listings')?.currentListing;
  const [enteredPrice, setAskingPrice] = useReportInput(vin, 'askingPrice');
  const [enteredMileage, setMileage] = useReportInput(vin, 'mileage');
  if (!listing) return null;

  const price = enteredPrice === null ? listing.price : null;
  const mileage = enteredMileage === null ? listing.mileage : null;
  if (price === null && mileage === null) return null;

  function fillInputs(): void {
    if (price !== null) setAskingPrice(price);
    if (mileage !== null) setMileage(mileage);
  }

  const figures = [formatOptional(price, formatDollars), formatOptional(mileage, formatMiles)];
  return (
    <Touchable onPress={fillInputs} style={styles.button}>
      <IconLabel
        icon={Store}
        title={`Use ${figures.filter(Boolean).join(' and ')}`}
        subtitle={`As listed by ${listing.source}`}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    padding: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.cardRaised,
  },
});
