import Fuel from 'lucide-react-native/icons/fuel';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFuelEconomy } from '../../hooks/useFuelEconomy';
import { formatEpaRange, isPlugInHybrid, UNIT_LABELS } from '../../utils/fuelEconomy';
import { BarRow } from '../charts/BarRow';
import { Column } from '../Column';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { Row } from '../Row';
import { StatStrip } from '../StatStrip';
import { Text } from '../Text';
import { ConfigurationPicker } from './ConfigurationPicker';

/** The value of a full bar. It is fixed so that bars compare between vehicles. */
const BAR_MAXIMUMS = { mpg: 60, mpge: 150 };
const DRIVING_CYCLES = [
  { label: 'City', field: 'mpgCity' },
  { label: 'Highway', field: 'mpgHighway' },
] as const;

export function FuelEconomyCard({ vehicle }: ModuleCardProps): ReactElement | null {
  const fuelEconomy = useFuelEconomy(vehicle.vin);
  if (!fuelEconomy) return null;

  const { configuration, candidates } = fuelEconomy;
  const { unit } = configuration;
  const mpge = formatEpaRange(candidates, ({ electric }) => electric?.mpgeCombined);
  const rangeMiles = formatEpaRange(candidates, ({ electric }) => electric?.rangeMiles);
  const chargeHours = formatEpaRange(candidates, ({ electric }) => electric?.chargeHours, 1);
  return (
    <>
      <Row wrap gap={18}>
        <Column accessible gap={0}>
          <Text preset="numericLarge">
            {formatEpaRange(candidates, ({ mpgCombined }) => mpgCombined)}
          </Text>
          <Text preset="overline" color="foregroundMuted">
            {UNIT_LABELS[unit]} {isPlugInHybrid(configuration) ? 'on gas' : 'combined'}
          </Text>
        </Column>
        <Column fill gap={8} style={styles.bars}>
          {DRIVING_CYCLES.map(({ label, field }) => (
            <BarRow
              key={field}
              label={label}
              value={formatEpaRange(candidates, candidate => candidate[field]) ?? ''}
              fraction={configuration[field] / BAR_MAXIMUMS[unit]}
            />
          ))}
        </Column>
      </Row>
      <StatStrip
        stats={[
          { label: 'Electric MPGe', value: isPlugInHybrid(configuration) ? mpge : null },
          { label: 'Electric range', value: rangeMiles && `${rangeMiles} mi` },
          { label: '240 V charge', value: chargeHours && `${chargeHours} hr` },
        ]}
      />
      <ConfigurationPicker vin={vehicle.vin} />
    </>
  );
}

const styles = StyleSheet.create({
  bars: { minWidth: 125 },
});

export const fuelEconomyModule = defineModule({
  title: 'Fuel economy',
  icon: Fuel,
  sections: ['fuelEconomy'],
  Card: FuelEconomyCard,
  detailRoute: 'Decode',
});
