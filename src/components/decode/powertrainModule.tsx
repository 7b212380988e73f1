import Cog from 'lucide-react-native/icons/cog';
import type { ReactElement } from 'react';
import { formatInteger } from '../../utils/format';
import { DRIVETRAIN_NAMES, POWERTRAIN_NAMES } from '../../utils/vehicleNames';
import { Column } from '../Column';
import { Figure } from '../Figure';
import { Pill } from '../Pill';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { SectionPlaceholder } from '../report/SectionPlaceholder';
import { Row } from '../Row';
import { Text } from '../Text';
import { DecodeSourceNote } from './DecodeSourceNote';
import { DrivetrainDiagram } from './DrivetrainDiagram';

export function PowertrainSummary({ vehicle }: ModuleCardProps): ReactElement {
  const { engine, horsepower, transmission, drivetrain, powertrain } = vehicle;
  const labels = [
    powertrain && POWERTRAIN_NAMES[powertrain],
    transmission,
    drivetrain && DRIVETRAIN_NAMES[drivetrain],
  ].filter((label): label is string => label !== null && label !== engine);

  if (engine === null && labels.length === 0) {
    const reason = "The maker didn't report an engine for this VIN.";
    return <SectionPlaceholder state={{ status: 'unavailable', reason }} />;
  }
  return (
    <Row gap={16}>
      <Column fill gap={8}>
        <Column gap={0}>
          {horsepower !== null && <Figure value={formatInteger(horsepower)} suffix="hp" />}
          {engine !== null && (
            <Text preset={horsepower === null ? 'sectionTitle' : 'bodyBold'}>{engine}</Text>
          )}
        </Column>
        <Row wrap gap={6}>
          {labels.map(label => (
            <Pill key={label} label={label} />
          ))}
        </Row>
      </Column>
      {drivetrain && drivetrain !== '2WD' && <DrivetrainDiagram drivetrain={drivetrain} />}
    </Row>
  );
}

function PowertrainCard({ vehicle }: ModuleCardProps): ReactElement {
  return (
    <>
      <PowertrainSummary vehicle={vehicle} />
      <DecodeSourceNote vin={vehicle.vin} />
    </>
  );
}

export const powertrainModule = defineModule({
  title: 'Engine and drivetrain',
  icon: Cog,
  sections: [],
  Card: PowertrainCard,
  detailRoute: 'Decode',
});
