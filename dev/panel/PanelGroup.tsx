import type { ReactElement, ReactNode } from 'react';
import { ChipGroup } from '../../src/components/ChipGroup';
import { ChoiceChip } from '../../src/components/ChoiceChip';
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
        <ChoiceChip
          key={option}
          label={option}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </PanelGroup>
  );
}
