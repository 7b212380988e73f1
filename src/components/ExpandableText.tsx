import { type ReactElement, useState } from 'react';
import { Text, type TextProps } from './Text';
import { Touchable } from './Touchable';

/** Longer text fills more than `COLLAPSED_LINE_COUNT` lines on any phone. */
const MAX_UNCOLLAPSED_LENGTH = 190;
const COLLAPSED_LINE_COUNT = 3;

interface ExpandableTextProps extends TextProps {
  children: string;
}

/** Collapses long text behind "More". */
export function ExpandableText(textProps: ExpandableTextProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (textProps.children.length <= MAX_UNCOLLAPSED_LENGTH) return <Text {...textProps} />;

  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <Text numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT} {...textProps} />
      <Text preset="bodyBold" color="accent">
        {isExpanded ? 'Less' : 'More'}
      </Text>
    </Touchable>
  );
}
