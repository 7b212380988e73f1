import type { ReactElement } from 'react';
import { Column } from '../Column';
import { Row } from '../Row';
import { Text } from '../Text';
import { ProgressBar, type ProgressBarProps } from './ProgressBar';

interface BarRowProps extends ProgressBarProps {
  label: string;
  value: string;
}

/** One labeled bar of a horizontal bar chart. */
export function BarRow({ label, value, ...barProps }: BarRowProps): ReactElement {
  return (
    <Column accessible gap={5}>
      <Row>
        <Text fill preset="bodyBold">
          {label}
        </Text>
        <Text preset="caption" color="foregroundMuted" align="right">
          {value}
        </Text>
      </Row>
      <ProgressBar {...barProps} />
    </Column>
  );
}
