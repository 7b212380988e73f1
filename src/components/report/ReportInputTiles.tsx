import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { ASKING_PRICE_RULE, MILEAGE_RULE } from '../../constants/inputRules';
import { useTypicalMileage } from '../../hooks/useMileage';
import { useReportInput } from '../../hooks/useReportInput';
import { Chip } from '../Chip';
import { NumberSheet } from '../NumberSheet';
import { NumberTile } from '../NumberTile';

const FIELDS = {
  mileage: { label: 'Mileage', hint: 'The odometer reading, in miles.', rule: MILEAGE_RULE },
  askingPrice: {
    label: 'Asking price',
    hint: 'In dollars, before tax and fees.',
    rule: ASKING_PRICE_RULE,
  },
};

interface ReportTileProps {
  vin: string;
}

interface MileageTileProps extends ReportTileProps {
  /** Shows "Add" instead of the typical mileage, on a screen that does not use it. */
  isAssumptionHidden?: boolean;
}

export function MileageTile({ vin, isAssumptionHidden }: MileageTileProps): ReactElement {
  const [mileage, setMileage] = useReportInput(vin, 'mileage');
  const typicalMileage = useTypicalMileage(vin);
  return (
    <NumberTile
      {...FIELDS.mileage}
      value={mileage}
      assumedValue={isAssumptionHidden ? null : typicalMileage}
      onChange={setMileage}
    />
  );
}

export function AskingPriceTile({ vin }: ReportTileProps): ReactElement {
  const [askingPrice, setAskingPrice] = useReportInput(vin, 'askingPrice');
  return <NumberTile {...FIELDS.askingPrice} value={askingPrice} onChange={setAskingPrice} />;
}

interface MissingInputChipProps extends ReportTileProps {
  name: keyof typeof FIELDS;
}

/** Asks for an input from inside a card. Renders nothing once the input has a value. */
export function MissingInputChip({ vin, name }: MissingInputChipProps): ReactElement | null {
  const [value, setValue] = useReportInput(vin, name);
  const [isEditing, setIsEditing] = useState(false);
  if (value !== null) return null;

  return (
    <>
      <Chip
        icon={Plus}
        tone="accent"
        label={`Add ${FIELDS[name].label.toLowerCase()}`}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <NumberSheet
          {...FIELDS[name]}
          value={null}
          onChange={setValue}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
