import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { colors } from '../../constants/theme';
import { Column } from '../Column';
import { Overlay } from '../Overlay';
import { PhotoPager, type PhotoPagerProps } from './PhotoPager';

/** A full-screen photo viewer that is open while it is mounted. */
export function PhotoViewer(props: Omit<PhotoPagerProps, 'pageSize'>): ReactElement {
  const [pageSize, setPageSize] = useState<PhotoPagerProps['pageSize'] | null>(null);
  return (
    <Overlay animationType="fade" onRequestClose={props.onClose}>
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.root}>
        <Column
          fill
          gap={0}
          onAccessibilityEscape={props.onClose}
          onLayout={({ nativeEvent: { layout } }) =>
            setPageSize({ width: layout.width, height: layout.height })
          }
        >
          {pageSize && <PhotoPager {...props} pageSize={pageSize} />}
        </Column>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background, overflow: 'hidden' },
});
