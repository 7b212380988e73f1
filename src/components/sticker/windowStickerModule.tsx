import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../Column';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { Row } from '../Row';
import { Text } from '../Text';
import { StickerPreview } from './StickerPreview';
import { useSticker } from './useSticker';

function WindowStickerCard({ vehicle }: ModuleCardProps): ReactElement {
  const { sticker } = useSticker(vehicle);
  return (
    <Row gap={16}>
      <View aria-hidden style={styles.thumbnail}>
        <StickerPreview sticker={sticker} isThumbnail />
      </View>
      <Column fill gap={4}>
        <Text preset="screenTitle">Selling it?</Text>
        <Text color="foregroundMuted">Print a sign with your price, specs and ratings.</Text>
      </Column>
    </Row>
  );
}

export const windowStickerModule = defineModule({
  title: 'Window sticker',
  icon: Printer,
  sections: [],
  Card: WindowStickerCard,
  detailRoute: 'Sticker',
});

const styles = StyleSheet.create({
  thumbnail: { width: 90, pointerEvents: 'none' },
});
