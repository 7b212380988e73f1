import type { ReactElement, ReactNode } from 'react';
import { Chip } from '../../src/components/Chip';
import { ChipGroup } from '../../src/components/ChipGroup';
import { Column } from '../../src/components/Column';
import { Text } from '../../src/components/Text';

interface PanelGroupProps {
  title: string;
  children: ReactNode;
}

export function PanelGroup({ title, children }: PanelGroupProps): ReactElement {
  return (
    <Column gap={2}>
      <Text preset="overline" color="chartViolet">
        {title}
      </Text>
      <ChipGroup>{children}</ChipGroup>
    </Column>
  );
}

interface ChoiceGroupProps<Option extends string> {
  title: string;
  options: readonly Option[];
  value: Option | null;
  onChange: (option: Option) => void;
}

export function ChoiceGroup<Option extends string>({
  title,
  options,
  value,
  onChange,
}: ChoiceGroupProps<Option>): ReactElement {
  return (
    <PanelGroup title={title}>
      {options.map(option => (
        <Chip
          key={option}
          label={option}
          tone={option === value ? 'chartViolet' : undefined}
          onPress={() => onChange(option)}
        />
      ))}
    </PanelGroup>
  );
}
