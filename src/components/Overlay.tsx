import type { ReactElement } from 'react';
import { Modal, type ModalProps, Pressable, StyleSheet } from 'react-native';

/** A transparent, edge-to-edge modal that is open while it is mounted. */
export function Overlay(modalProps: ModalProps): ReactElement {
  return (
    // Events bubble through the React tree, so a press in the modal could reach a card that owns it.
    <Pressable accessible={false} tabIndex={-1} style={styles.pressBoundary}>
      <Modal transparent statusBarTranslucent navigationBarTranslucent {...modalProps} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressBoundary: { position: 'absolute' },
});
