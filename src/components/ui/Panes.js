import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/components/theme/layout';
import { COLUMN, GUTTER, useIsPhoneOnItsSide, useIsWide, WIDE_COLUMN } from '@/components/theme/theme';

/** @import { ReactNode } from 'react' */

/** True within a pane, which is never split again. */
const InPane = createContext(false);

/** @param {{ style?: import('react-native').StyleProp<import('react-native').ViewStyle>, children: ReactNode }} props */
export const Pane = ({ style, children }) => (
  <InPane value={true}>
    <View style={style}>{children}</View>
  </InPane>
);

/** The least width that the content of a screen, or of one of its panes, has. */
export function usePaneWidth() {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const [isWide, isOnItsSide] = [useIsWide(), useIsPhoneOnItsSide()];
  const safeWidth = width - left - right;
  return (isWide || isOnItsSide ? Math.min(safeWidth, WIDE_COLUMN) / 2 : Math.min(safeWidth, COLUMN)) - 2 * GUTTER;
}

/**
 * Two parts of a screen: side by side on a tablet, and one after the other on a phone. Turning the
 * device changes only their style, so what is typed in them stays.
 * @param {{ children: [ReactNode, ReactNode] }} props
 */
export function Panes({ children: [first, second] }) {
  const isWide = useIsWide() && !use(InPane);
  const pane = [styles.pane, isWide && layout.fill];
  return (
    <View style={[styles.pane, isWide && styles.beside]}>
      <Pane style={pane}>{first}</Pane>
      <Pane style={pane}>{second}</Pane>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { gap: GUTTER },
  beside: { flexDirection: 'row', alignItems: 'flex-start', gap: 1.5 * GUTTER },
});
