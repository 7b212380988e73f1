import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { SavedReport } from '../../services/api/generated/schema';
import { isComparableCount, MAX_COMPARED_COUNT } from '../../utils/compare/ComparedVehicle';
import { Button } from '../Button';
import { Column } from '../Column';
import { Sheet } from '../Sheet';
import { CompareOption } from './CompareOption';

interface CompareSheetProps {
  savedReports: SavedReport[];
  onClose: () => void;
}

/** Chooses the vehicles to compare. All start selected when they fit one comparison. */
export function CompareSheet({ savedReports, onClose }: CompareSheetProps): ReactElement {
  const navigation = useNavigation();
  const savedVins = savedReports.map(report => report.vin);
  const [vins, setVins] = useState<string[]>(isComparableCount(savedVins) ? savedVins : []);

  function toggleVin(vin: string): void {
    setVins(vins.includes(vin) ? vins.filter(otherVin => otherVin !== vin) : [...vins, vin]);
  }

  function openComparison(): void {
    onClose();
    if (isComparableCount(vins)) navigation.navigate('Compare', { vins });
  }

  return (
    <Sheet
      title="Choose vehicles"
      onClose={onClose}
      footer={
        <Button
          label={isComparableCount(vins) ? `Compare ${vins.length} vehicles` : 'Choose 2 or 3'}
          disabled={!isComparableCount(vins)}
          onPress={openComparison}
        />
      }
    >
      <Column gap={6}>
        {savedReports.map(({ vin, label }) => (
          <CompareOption
            key={vin}
            vin={vin}
            label={label}
            isSelected={vins.includes(vin)}
            disabled={vins.length === MAX_COMPARED_COUNT && !vins.includes(vin)}
            onPress={() => toggleVin(vin)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
