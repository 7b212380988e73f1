import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { Column } from './Column';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface MethodParagraph {
  heading: string;
  text: string;
}

interface MethodRowProps {
  paragraphs: MethodParagraph[];
  title?: string;
}

/** Opens a plain account of how an estimate is made. */
export function MethodRow({
  paragraphs,
  title = 'How we estimate this',
}: MethodRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow icon={Info} title={title} onPress={() => setIsOpen(true)} />
      </ListCard>
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {paragraphs.map(({ heading, text }) => (
            <Column key={heading} gap={2}>
              <Text preset="cardTitle">{heading}</Text>
              <Text color="foregroundMuted">{text}</Text>
            </Column>
          ))}
        </Sheet>
      )}
    </>
  );
}
