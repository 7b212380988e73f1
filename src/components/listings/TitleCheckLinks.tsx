import Landmark from 'lucide-react-native/icons/landmark';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { Card } from '../Card';
import { Column } from '../Column';
import { Divider } from '../Divider';
import { ListRow } from '../ListRow';
import { Text } from '../Text';

const NMVTIS_URL = 'https://vehiclehistory.bja.ojp.gov/nmvtis_vehiclehistory';
const NICB_URL = 'https://www.nicb.org/vincheck';

export const HISTORY_DISCLAIMER = "We don't check title, accidents or theft.";

interface TitleCheckLinksProps {
  vin: string;
}

export function TitleCheckLinks({ vin }: TitleCheckLinksProps): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <Card>
      <Column gap={2}>
        <Text preset="cardTitle">{HISTORY_DISCLAIMER}</Text>
        <Text color="foregroundMuted">Look up this VIN in both places before you pay.</Text>
        <Text selectable preset="numericSmall">
          {vin}
        </Text>
      </Column>
      <Column gap={0}>
        <Divider />
        <ListRow
          isExternal
          icon={Landmark}
          title="NMVTIS title check"
          subtitle="Federal title, salvage and odometer records, for a fee"
          onPress={() => openUrl(NMVTIS_URL)}
        />
        <Divider />
        <ListRow
          isExternal
          icon={Siren}
          title="NICB VINCheck"
          subtitle="Insurers' theft and salvage records, free"
          onPress={() => openUrl(NICB_URL)}
        />
      </Column>
    </Card>
  );
}
