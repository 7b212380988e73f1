import type { ReactElement } from 'react';
import { Column } from '../Column';
import { Divider } from '../Divider';
import { Row } from '../Row';
import { Text } from '../Text';

export function EmailDivider(): ReactElement {
  const line = (
    <Column fill>
      <Divider />
    </Column>
  );
  return (
    <Row>
      {line}
      <Text preset="overline" color="foregroundMuted">
        Or by email
      </Text>
      {line}
    </Row>
  );
}
