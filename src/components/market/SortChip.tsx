import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactElement, useState } from 'react';
import { SORT_ORDERS, type SortOrderName } from '../../utils/market/sortComparables';
import { Chip } from '../Chip';
import { Column } from '../Column';
import { RadioRow } from '../RadioRow';
import { Sheet } from '../Sheet';

const ORDER_NAMES = Object.keys(SORT_ORDERS) as SortOrderName[];

interface SortChipProps {
  orderName: SortOrderName;
  onChange: (orderName: SortOrderName) => void;
}

export function SortChip({ orderName, onChange }: SortChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { label } = SORT_ORDERS[orderName];

  function selectOrder(name: SortOrderName): void {
    onChange(name);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        icon={ArrowUpDown}
        label={label}
        aria-label={`Sort: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Sort listings" onClose={() => setIsOpen(false)}>
          <Column role="radiogroup" gap={2}>
            {ORDER_NAMES.map(name => (
              <RadioRow
                key={name}
                label={SORT_ORDERS[name].label}
                isSelected={name === orderName}
                onPress={() => selectOrder(name)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
