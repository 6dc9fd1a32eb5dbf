import { Snackbar } from 'react-native-paper';

import { TOUCH, TYPE, useColors } from '../../components/theme';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { shotsApi } from '../../redux/shots/shotsApi';
import { toastDismissed } from '../../redux/toast/toastSlice';

/** Clear of the tab bar and the main button above it. */
const ABOVE_FOOTER = { bottom: 132, pointerEvents: /** @type {const} */ ('box-none') };

export function Toast() {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const { run } = useAction();
  const { serial, message, deletedShot } = useAppSelector((state) => state.toast);
  if (message === null) return null;

  const undo = deletedShot && {
    label: 'Undo',
    contentStyle: { minHeight: TOUCH },
    labelStyle: TYPE.strong,
    onPress: () => run(() => dispatch(shotsApi.endpoints.restoreShot.initiate(deletedShot)).unwrap()),
  };
  return (
    <Snackbar
      key={serial}
      visible
      duration={undo ? 10_000 : 6000}
      action={undo ?? undefined}
      onDismiss={() => dispatch(toastDismissed())}
      wrapperStyle={ABOVE_FOOTER}
    >
      <Text role="alert" style={{ color: colors.ground }}>
        {message}
      </Text>
    </Snackbar>
  );
}
