import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount, formatDollars, formatMiles, joinDetails } from '../../utils/format';
import { formatDollarChange, getMarketValues } from '../../utils/market/marketValues';
import { Caption } from '../Caption';
import { Column } from '../Column';
import { ListCard } from '../ListCard';
import type { ModuleCardProps } from '../report/defineModule';
import { Row } from '../Row';
import { Text } from '../Text';

interface StepRowProps {
  title: string;
  detail: string;
  amount: string;
  isTotal?: boolean;
}

function StepRow({ title, detail, amount, isTotal }: StepRowProps): ReactElement {
  return (
    <Row accessible style={styles.row}>
      <Column fill gap={0}>
        <Text preset="bodyBold">{title}</Text>
        <Caption>{detail}</Caption>
      </Column>
      <Text preset={isTotal ? 'numeric' : 'numericSmall'} color={isTotal ? 'accent' : 'foreground'}>
        {amount}
      </Text>
    </Row>
  );
}

/** The dollar steps from the model's typical listing to this vehicle's retail value. */
export function ValueStepsTable({ vehicle, market }: ModuleCardProps<'market'>): ReactElement {
  const { valueSteps: steps, basis, location } = market;
  const { retail, scope } = getMarketValues(market);
  const years = [...new Set([basis.minYear, basis.maxYear])].join('–');

  return (
    <ListCard>
      <StepRow
        title={`Typical ${vehicle.displayModel}`}
        detail={`${formatCount(basis.listingCount, 'US listing')} (${years}), averaging ${formatMiles(basis.mileage)}`}
        amount={formatDollars(steps.base)}
      />
      <StepRow
        title="Model year"
        detail={String(vehicle.year)}
        amount={formatDollarChange(steps.modelYear)}
      />
      <StepRow
        title="Trim"
        detail={
          joinDetails([vehicle.displayTrim, vehicle.engine, vehicle.drivetrain]) || 'From the VIN'
        }
        amount={formatDollarChange(steps.trim)}
      />
      <StepRow
        title="Mileage"
        detail={joinDetails([formatMiles(market.mileage), market.isMileageAssumed && 'assumed'])}
        amount={formatDollarChange(steps.mileage)}
      />
      {scope === 'local' && (
        <StepRow
          title="National retail"
          detail="The sum of the above"
          amount={formatDollars(market.nationalValue)}
        />
      )}
      {steps.localMarket !== null && location && (
        <StepRow
          title="Local market"
          detail={`Around ${location.city}, ${location.state}`}
          amount={formatDollarChange(steps.localMarket)}
        />
      )}
      <StepRow
        isTotal
        title={scope === 'local' ? 'Dealer retail' : 'National retail'}
        detail="Our estimate"
        amount={formatDollars(retail)}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 9 },
});
