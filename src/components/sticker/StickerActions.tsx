import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDocumentAction } from '../../hooks/useDocumentAction';
import { createStickerDocument } from '../../utils/sticker/createStickerDocument';
import { Button } from '../Button';
import type { ModuleCardProps } from '../report/defineModule';
import { Row } from '../Row';
import { useSticker } from './useSticker';

export function StickerActions({ vehicle }: ModuleCardProps): ReactElement {
  const { sticker, isLoading } = useSticker(vehicle);
  const { pendingAction, runAction } = useDocumentAction();
  const isDisabled = isLoading || pendingAction !== null;

  return (
    <Row align="stretch">
      <Button
        variant="secondary"
        label="Print"
        icon={Printer}
        disabled={isDisabled}
        isLoading={pendingAction === 'printDocument'}
        onPress={() => runAction('printDocument', createStickerDocument(sticker))}
        style={styles.button}
      />
      <Button
        label="Export PDF"
        icon={Share}
        disabled={isDisabled}
        isLoading={pendingAction === 'exportPdf'}
        onPress={() => runAction('exportPdf', createStickerDocument(sticker))}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
