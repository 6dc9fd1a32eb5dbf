import { plural, t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { TOUCH, TYPE, useColors } from '@/components/theme/theme';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { toastDismissed, undoDismissed } from '@/redux/app/toastSlice';
import { shotsApi } from '@/redux/shots/shotsApi';

/** @param {Pick<import('react-native-paper').SnackbarProps, 'duration' | 'action' | 'onDismiss'> & { text: string }} props */
function Bar({ text, ...props }) {
  const colors = useColors();
  return (
    <Snackbar visible wrapperStyle={styles.bar} {...props}>
      <Text role="alert" style={{ color: colors.ground }}>
        {text}
      </Text>
    </Snackbar>
  );
}

export function Toast() {
  const dispatch = useAppDispatch();
  const { run } = useAction();
  const { serial, message, deletedShots } = useAppSelector((state) => state.toast);
  const count = deletedShots.length;

  const undo = () => run(() => dispatch(shotsApi.endpoints.restoreShots.initiate(deletedShots)).unwrap());
  return (
    <View style={styles.stack}>
      {message !== null && (
        <Bar key={serial} text={message} duration={6000} onDismiss={() => dispatch(toastDismissed())} />
      )}
      {count > 0 && (
        <Bar
          key={`undo ${count}`}
          text={plural(count, { 1: 'Shot deleted', one: '# shot deleted', other: '# shots deleted' })}
          duration={10_000}
          action={{ label: t`Undo`, contentStyle: { minHeight: TOUCH }, labelStyle: TYPE.strong, onPress: undo }}
          onDismiss={() => dispatch(undoDismissed())}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Clear of the tab bar and the main button above it.
  stack: { position: 'absolute', left: 0, right: 0, bottom: 132, pointerEvents: 'box-none' },
  bar: { position: 'relative' },
});
