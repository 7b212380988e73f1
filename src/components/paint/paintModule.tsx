import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useReportInput } from '../../hooks/useReportInput';
import { getListedPaint } from '../../utils/market/paint';
import { Button } from '../Button';
import { Column } from '../Column';
import { IconButton } from '../IconButton';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { Row } from '../Row';
import { Text } from '../Text';
import { PaintSheet } from './PaintSheet';
import { PaintSwatch } from './PaintSwatch';

export function PaintCard(props: ModuleCardProps<'paint'>): ReactElement {
  const [chosenPaint, setChosenPaint] = useReportInput(props.vehicle.vin, 'paint');
  const [isEditing, setIsEditing] = useState(false);
  const color = chosenPaint ?? getListedPaint(props.paint);

  return (
    <>
      <Row gap={14}>
        <PaintSwatch hex={color?.hex ?? null} size={60} />
        <Column accessible fill gap={2}>
          {color && (
            <Text preset="overline" color="foregroundMuted">
              {chosenPaint ? 'Your choice' : 'As listed'}
            </Text>
          )}
          <Text preset="screenTitle">{color?.name ?? 'Color unknown'}</Text>
          <Text preset="caption" color="foregroundMuted">
            Code {color?.code ?? 'unknown'}
          </Text>
        </Column>
        {color && (
          <IconButton icon={Pencil} label="Change paint" onPress={() => setIsEditing(true)} />
        )}
      </Row>
      {!color && (
        <Button
          isCompact
          variant="secondary"
          label="Pick a color or type a code"
          onPress={() => setIsEditing(true)}
        />
      )}
      {isEditing && (
        <PaintSheet
          {...props}
          chosenPaint={chosenPaint}
          onChange={setChosenPaint}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

export const paintModule = defineModule({
  title: 'Paint',
  icon: Palette,
  sections: ['paint'],
  Card: PaintCard,
  detailRoute: 'Decode',
});
