import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { COLUMN, useColors } from '@/components/theme/theme';
import { Announced } from '@/components/ui/Announced';
import { Text } from '@/components/ui/Text';

/** @param {Pick<import('react-native-paper').SnackbarProps, 'duration' | 'action' | 'onDismiss'> & { text: string }} props */
export function ToastBar({ text, ...props }) {
  const colors = useColors();
  return (
    <Snackbar visible wrapperStyle={styles.bar} {...props}>
      <Announced isAlert text={text}>
        <Text style={{ color: colors.ground }}>{text}</Text>
      </Announced>
    </Snackbar>
  );
}

const styles = StyleSheet.create({ bar: { position: 'relative', maxWidth: COLUMN, alignSelf: 'center' } });
