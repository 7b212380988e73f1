import type { ReactElement } from 'react';
import { Row } from '../Row';
import { Text } from '../Text';
import { Stars } from './Stars';

interface StarRowProps {
  label: string;
  stars: number | null;
}

export function StarRow({ label, stars }: StarRowProps): ReactElement {
  return (
    <Row accessible>
      <Text fill preset="bodyBold">
        {label}
      </Text>
      <Stars stars={stars} />
    </Row>
  );
}
