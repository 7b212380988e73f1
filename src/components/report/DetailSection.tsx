import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useSections } from '../../hooks/useSections';
import type { SectionData, SectionName } from '../../services/api/sectionTypes';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Row } from '../Row';
import { Text } from '../Text';
import { SectionContent } from './SectionContent';
import { SectionPlaceholder } from './SectionPlaceholder';

interface DetailSectionProps<Name extends SectionName> {
  vin: string;
  sections: readonly Name[];
  /** Heads the placeholder while the data is missing. */
  title: string;
  hasOwnSource?: boolean;
  children: (data: Pick<SectionData, Name>) => ReactNode;
}

/** A part of a detail screen that loads and fails on its own. */
export function DetailSection<Name extends SectionName>({
  vin,
  sections,
  title,
  hasOwnSource,
  children,
}: DetailSectionProps<Name>): ReactElement {
  return (
    <SectionContent
      state={useSections(vin, sections)}
      hasOwnSource={hasOwnSource}
      renderPlaceholder={state => (
        <Card>
          <Row>
            {state.status === 'unavailable' && <IconTile icon={SearchX} tone="neutral" />}
            {state.status === 'error' && <IconTile icon={CircleAlert} tone="error" />}
            <Text fill role="heading" preset="cardTitle">
              {title}
            </Text>
          </Row>
          <SectionPlaceholder state={state} />
        </Card>
      )}
    >
      {children}
    </SectionContent>
  );
}
