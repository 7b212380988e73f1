import type { ReactElement } from 'react';
import { Text, type TextProps } from './Text';

/** Small muted text that qualifies the figure above it. */
export function Caption(textProps: TextProps): ReactElement {
  return <Text preset="small" color="foregroundMuted" {...textProps} />;
}
