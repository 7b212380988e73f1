import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { useReportInput } from '../../hooks/useReportInput';
import { useSectionData } from '../../hooks/useSections';
import { UNIT_LABELS } from '../../utils/fuelEconomy';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { Column } from '../Column';
import { RadioRow } from '../RadioRow';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

interface ConfigurationPickerProps {
  vin: string;
}

/** Edits the `epaConfigurationId` input. Renders nothing unless several configurations fit. */
export function ConfigurationPicker({ vin }: ConfigurationPickerProps): ReactElement | null {
  const configurations = useSectionData(vin, 'fuelEconomy')?.configurations ?? [];
  const [chosenId, setChosenId] = useReportInput(vin, 'epaConfigurationId');
  const [isOpen, setIsOpen] = useState(false);
  if (configurations.length < 2) return null;

  const chosen = configurations.find(({ id }) => id === chosenId);

  function chooseConfiguration(id: number | null): void {
    setChosenId(id);
    setIsOpen(false);
  }

  return (
    <>
      <ChipGroup>
        <Chip
          icon={SlidersHorizontal}
          tone="accent"
          label={chosen?.label ?? `Choose from ${configurations.length} versions`}
          onPress={() => setIsOpen(true)}
        />
      </ChipGroup>
      {isOpen && (
        <Sheet title="Which version?" onClose={() => setIsOpen(false)}>
          <Text color="foregroundMuted">
            The VIN doesn't tell these apart. Your choice also sets emissions and fuel cost.
          </Text>
          <Column role="radiogroup" gap={2}>
            {configurations.map(({ id, label, unit, mpgCombined, mpgCity, mpgHighway }) => (
              <RadioRow
                key={id}
                label={label}
                caption={`${mpgCombined} ${UNIT_LABELS[unit]} · ${mpgCity} city · ${mpgHighway} hwy`}
                isSelected={id === chosenId}
                onPress={() => chooseConfiguration(id)}
              />
            ))}
            <RadioRow
              label="I'm not sure"
              caption="Show the range"
              isSelected={!chosen}
              onPress={() => chooseConfiguration(null)}
            />
          </Column>
        </Sheet>
      )}
    </>
  );
}
