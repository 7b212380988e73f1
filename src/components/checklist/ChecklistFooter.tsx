import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useChecklistProgress } from '../../hooks/useChecklist';
import { Button } from '../Button';
import { ProgressBar } from '../charts/ProgressBar';
import { Column } from '../Column';
import type { ModuleCardProps } from '../report/defineModule';
import { Row } from '../Row';
import { Text } from '../Text';

export function ChecklistFooter({ vehicle }: ModuleCardProps): ReactElement {
  const navigation = useNavigation();
  const { itemCount, uncheckedCount } = useChecklistProgress(vehicle);
  const checkedCount = itemCount - uncheckedCount;
  return (
    <Row gap={16}>
      <Column fill gap={6}>
        <Text preset="smallBold">
          {checkedCount} of {itemCount} checked
        </Text>
        <ProgressBar fraction={checkedCount / itemCount} />
      </Column>
      <Button
        isCompact
        variant={uncheckedCount === 0 ? 'primary' : 'secondary'}
        label="Plan your offer"
        onPress={() => navigation.navigate('Offer', { vin: vehicle.vin }, { pop: true })}
      />
    </Row>
  );
}
