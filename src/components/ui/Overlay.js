import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { Animated, Modal, Platform } from 'react-native';

import { layout } from '@/components/theme/layout';
import { useScene } from './lastTap';
import { useMayShowModal } from './nativeModals';

/** @import { ReactNode } from 'react' */

/**
 * Stands in for iOS's own fade, during which no other Modal could open and this one could not close.
 * @param {{ children: ReactNode }} props
 */
function FadeIn({ children }) {
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => Animated.timing(opacity, { toValue: 1, duration: 150, useNativeDriver: true }).start(), [opacity]);
  return <Animated.View style={[layout.fill, { opacity }]}>{children}</Animated.View>;
}

/**
 * The layer under sheets and dialogs. Paper's own leaves the screen behind it within reach of the
 * keyboard and screen readers; this one holds the focus, and closes on Escape and Android's back button.
 * @param {{ title: string, onDismiss: () => void, children: ReactNode }} props
 */
export function Overlay({ title, onDismiss, children }) {
  // A browser's back button can leave the screen while this is open.
  const isVisible = useMayShowModal(useIsFocused());
  useScene();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // An iPhone would otherwise turn upright for each sheet.
      supportedOrientations={['portrait', 'landscape']}
      animationType={Platform.OS === 'android' ? 'fade' : 'none'}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      {Platform.OS === 'ios' ? <FadeIn>{children}</FadeIn> : children}
    </Modal>
  );
}
