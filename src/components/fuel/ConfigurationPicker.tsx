import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { useReportInput } from '../../hooks/useReportInput';
import { useSectionData } from '../../hooks/useSections';
import { UNIT_LABELS } from '../../utils/fuelEconomy';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { Column } from '../Column';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { ConfigurationOption } from './ConfigurationOption';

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
          <Column role="radiogroup" gap={8}>
            {configurations.map(({ id, label, unit, mpgCombined, mpgCity, mpgHighway }) => (
              <ConfigurationOption
                key={id}
                title={label}
                subtitle={`${mpgCombined} ${UNIT_LABELS[unit]} · ${mpgCity} city · ${mpgHighway} highway`}
                isSelected={id === chosenId}
                onPress={() => chooseConfiguration(id)}
              />
            ))}
            <ConfigurationOption
              title="I'm not sure"
              subtitle="Show the range"
              isSelected={!chosen}
              onPress={() => chooseConfiguration(null)}
            />
          </Column>
        </Sheet>
      )}
    </>
  );
}
