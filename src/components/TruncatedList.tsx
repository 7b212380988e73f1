import { type ReactElement, useState } from 'react';
import { Button } from './Button';

interface TruncatedListProps {
  /** The number of `children` that are mounted until the user asks for all. */
  initialCount: number;
  /** The plural noun in the button's label. */
  noun: string;
  children: ReactElement[];
}

export function TruncatedList({ initialCount, noun, children }: TruncatedListProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isTruncated = !isExpanded && children.length > initialCount;
  return (
    <>
      {isTruncated ? children.slice(0, initialCount) : children}
      {isTruncated && (
        <Button
          variant="plain"
          label={`Show all ${children.length} ${noun}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
