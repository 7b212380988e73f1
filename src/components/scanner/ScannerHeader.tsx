import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Text } from '../Text';

interface ScannerHeaderProps {
  action?: ReactNode;
}

export function ScannerHeader({ action }: ScannerHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton icon={X} label="Close" onPress={() => navigation.goBack()} />
      <Text role="heading" preset="screenTitle" align="center" fill>
        Scan VIN
      </Text>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingVertical: spacing.gap },
  action: { width: sizes.touchTarget },
});
