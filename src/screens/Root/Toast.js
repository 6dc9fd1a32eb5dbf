import { t } from '@lingui/core/macro';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextSize } from '@/components/theme/textSize';
import { TOUCH } from '@/components/theme/theme';
import { noteSceneChange } from '@/components/ui/lastTap';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { toastDismissed } from '@/redux/app/toastSlice';
import { undo, undoDismissed } from '@/redux/changes/undoSlice';
import { describeChange } from '@/redux/model/display/changeText';
import { ToastBar } from './ToastBar';

/** Undo takes back one change at a time, the last one first. */
function UndoBar() {
  const dispatch = useAppDispatch();
  const { run } = useAction();
  const { type } = useTextSize();
  const change = useAppSelector((state) => state.undoable.at(-1));
  const isUndoing = useRef(false);
  useEffect(noteSceneChange, [change]);
  if (!change) return null;

  const { id, summary } = change;
  function takeBack() {
    isUndoing.current = true;
    run(() => dispatch(undo(id)).finally(() => (isUndoing.current = false)));
  }
  return (
    <ToastBar
      key={id}
      text={describeChange(summary)}
      duration={10_000}
      action={{
        label: t`Undo`,
        contentStyle: { minHeight: TOUCH },
        labelStyle: type.strong,
        maxFontSizeMultiplier: 1,
        onPress: takeBack,
      }}
      // Paper dismisses a bar when its action is tapped, too.
      onDismiss={() => isUndoing.current || dispatch(undoDismissed())}
    />
  );
}

export function Toast() {
  const dispatch = useAppDispatch();
  const { serial, message } = useAppSelector((state) => state.toast);
  return (
    <View style={styles.stack}>
      {message !== null && (
        <ToastBar key={serial} text={message} duration={6000} onDismiss={() => dispatch(toastDismissed())} />
      )}
      <UndoBar />
    </View>
  );
}

const styles = StyleSheet.create({
  // Clear of the tab bar and the main button above it.
  stack: { position: 'absolute', left: 0, right: 0, bottom: 132, pointerEvents: 'box-none' },
});
