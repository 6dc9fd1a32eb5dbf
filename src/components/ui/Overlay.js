import { useIsFocused } from 'expo-router';
import { Modal } from 'react-native';

import { useScene } from './lastTap';

/**
 * The layer under sheets and dialogs. Paper's own leaves the screen behind it within reach of the
 * keyboard and screen readers; this one holds the focus, and closes on Escape and Android's back button.
 * @param {{ title: string, onDismiss: () => void, children: import('react').ReactNode }} props
 */
export function Overlay({ title, onDismiss, children }) {
  const isFocused = useIsFocused();
  useScene();
  return (
    <Modal
      // A browser's back button can leave the screen while this is open.
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // An iPhone would otherwise turn upright for each sheet.
      supportedOrientations={['portrait', 'landscape']}
      animationType={process.env.EXPO_OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
