// What the system does with a Modal, after RCTModalHostViewComponentView.mm and ReactModalHostView.kt.
import { createContext, use, useLayoutEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';

const NativeModal = 'Modal';

// Read now, since a Modal can finish leaving after its test has ended.
const { addEventListener } = AppState;

const ANIMATION_MS = 350;
const FRAME_MS = 17;

/** What presents a Modal on iOS: the screen, or the Modal that it is in. */
const SCREEN = { isPresenting: false, dismissesFrom: 0, dismissesUntil: 0 };
const Presenter = createContext(SCREEN);

const isDismissing = ({ dismissesFrom, dismissesUntil }) => Date.now() >= dismissesFrom && Date.now() < dismissesUntil;

/** Whether a Modal lies over the screen, or is still leaving it. A field that is focused then gets no keyboard. */
export const isScreenCovered = () => SCREEN.isPresenting || isDismissing(SCREEN);

function focusAndroidWindow() {
  if (isScreenCovered()) return;
  for (const [event, listener] of addEventListener.mock.calls) if (event === 'focus') listener();
}

export default function Modal({ children, ...props }) {
  const presenter = use(Presenter);
  const [self] = useState({ ...SCREEN, isPresenting: false, dismissesUntil: 0 });
  const { visible = true, animationType = 'none' } = props;

  useLayoutEffect(() => {
    if (!visible) return;
    if (Platform.OS === 'ios' && (presenter.isPresenting || isDismissing(presenter))) {
      throw new Error('iOS presents no Modal while another shows or leaves. The unseen one would take every touch.');
    }
    Object.assign(presenter, { isPresenting: true });
    return () => {
      const takes = Platform.OS === 'ios' && animationType !== 'none' ? ANIMATION_MS : FRAME_MS;
      Object.assign(presenter, { isPresenting: false, dismissesFrom: Date.now(), dismissesUntil: Date.now() + takes });
      if (Platform.OS === 'android') setTimeout(focusAndroidWindow, takes);
    };
  }, [animationType, presenter, visible]);

  if (!visible) return null;
  return (
    <NativeModal {...props}>
      <Presenter value={self}>{children}</Presenter>
    </NativeModal>
  );
}
