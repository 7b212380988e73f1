import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import type { MissingSections } from '../../hooks/useSections';
import { getErrorCode } from '../../services/api/ApiError';
import { Button } from '../Button';
import { Column } from '../Column';
import { Row } from '../Row';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';

interface SectionPlaceholderProps {
  state: MissingSections;
}

/** The loading, unavailable and error states of every card and detail section. */
export function SectionPlaceholder({ state }: SectionPlaceholderProps): ReactElement {
  switch (state.status) {
    case 'loading':
      return (
        <Column accessible role="progressbar" aria-label="Loading">
          <Skeleton width="45%" height={34} />
          <Skeleton width="90%" height={12} />
          <Skeleton width="60%" height={12} />
        </Column>
      );
    case 'unavailable':
      return (
        <Column gap={2}>
          <Text>Not available for this vehicle</Text>
          <Text preset="small" color="foregroundMuted">
            {state.reason}
          </Text>
        </Column>
      );
    case 'error':
      return (
        <Row>
          <Text fill color="foregroundMuted">
            {getErrorCode(state.error) === 'offline'
              ? 'This needs a connection.'
              : "We couldn't load this."}
          </Text>
          <Button
            isCompact
            variant="secondary"
            icon={RotateCw}
            label="Retry"
            onPress={() => state.retry()}
          />
        </Row>
      );
  }
}
