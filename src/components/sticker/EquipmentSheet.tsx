import { type ReactElement, useState } from 'react';
import { API_LIMITS } from '../../services/api/generated/limits';
import type { Vehicle } from '../../services/api/generated/schema';
import { listEquipmentOptions, resolveEquipmentName } from '../../utils/sticker/equipment';
import { Button } from '../Button';
import { Column } from '../Column';
import { RadioRow } from '../RadioRow';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

const MAX_ITEM_COUNT = API_LIMITS.StickerDraft.equipment.maxItems;
const AVAILABILITY_LABELS = { standard: 'Standard', optional: 'Optional' };

/** Returns null for equipment that the maker did not report. */
function describeAvailability({ safetyFeatures }: Vehicle, name: string): string | null {
  const feature = safetyFeatures.find(candidate => candidate.name === name);
  return feature ? AVAILABILITY_LABELS[feature.availability] : null;
}

interface EquipmentSheetProps {
  vehicle: Vehicle;
  selectedNames: string[];
  onChange: (names: string[]) => void;
  onClose: () => void;
}

/** Saves each change at once. Closing the sheet also adds the typed item. */
export function EquipmentSheet({
  vehicle,
  selectedNames,
  onChange,
  onClose,
}: EquipmentSheetProps): ReactElement {
  // Held in state, so that rows keep their order while the user checks them.
  const [options, setOptions] = useState(() => listEquipmentOptions(vehicle, selectedNames));
  const [text, setText] = useState('');
  const typedName = resolveEquipmentName(text, options);
  const isFull = selectedNames.length >= MAX_ITEM_COUNT;
  // The typed item counts toward the limit, so it can always be added.
  const canCheckMore = selectedNames.length + (typedName ? 1 : 0) < MAX_ITEM_COUNT;

  function addTypedItem(): void {
    setText('');
    if (typedName === '' || selectedNames.includes(typedName)) return;
    setOptions([...new Set([typedName, ...options])]);
    onChange([...selectedNames, typedName]);
  }

  function toggleItem(name: string): void {
    const otherNames = selectedNames.filter(selectedName => selectedName !== name);
    onChange(selectedNames.includes(name) ? otherNames : [...selectedNames, name]);
  }

  function saveAndClose(): void {
    addTypedItem();
    onClose();
  }

  const instruction = isFull ? 'Uncheck one to add another.' : 'Check only what this vehicle has.';
  return (
    <Sheet title="Equipment" onClose={saveAndClose}>
      <TextField
        label="Add your own"
        isLabelHidden
        placeholder="Add your own"
        editable={!isFull}
        maxLength={API_LIMITS.StickerEquipment.name.maxLength}
        hint={`${selectedNames.length} of ${MAX_ITEM_COUNT} items. ${instruction}`}
        value={text}
        onChangeText={setText}
        onSubmitEditing={addTypedItem}
        submitBehavior="submit"
        accessory={
          <Button isCompact label="Add" disabled={typedName === ''} onPress={addTypedItem} />
        }
      />
      <Column gap={4}>
        {options.map(name => (
          <RadioRow
            key={name}
            role="checkbox"
            label={name}
            caption={describeAvailability(vehicle, name)}
            isSelected={selectedNames.includes(name)}
            disabled={!canCheckMore && !selectedNames.includes(name)}
            onPress={() => toggleItem(name)}
          />
        ))}
      </Column>
      <Button label="Done" onPress={saveAndClose} />
    </Sheet>
  );
}
