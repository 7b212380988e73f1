import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../constants/theme';
import { IconLabel, type IconLabelProps } from './IconLabel';
import { Touchable } from './Touchable';

interface ListRowProps extends IconLabelProps {
  onPress: () => void;
  /** Marks a row that leaves the app. */
  isExternal?: boolean;
}

/** A pressable row of a `ListCard`. */
export function ListRow({ onPress, isExternal, ...labelProps }: ListRowProps): ReactElement {
  const TrailingIcon = isExternal ? ExternalLink : ChevronRight;
  return (
    <Touchable role={isExternal ? 'link' : 'button'} onPress={onPress} style={styles.row}>
      <IconLabel trailing={<TrailingIcon size={17} color={colors.neutral} />} {...labelProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 11 },
});
