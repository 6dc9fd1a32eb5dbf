import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { GUTTER, useIsWide } from '@/components/theme/theme';

/** @import { ReactNode } from 'react' */

/**
 * Two parts of a screen: side by side on a tablet, and one after the other on a phone. Turning the
 * device changes only their style, so what is typed in them stays.
 * @param {{ children: [ReactNode, ReactNode] }} props
 */
export function Panes({ children: [first, second] }) {
  const isWide = useIsWide();
  const pane = [styles.pane, isWide && layout.fill];
  return (
    <View style={[styles.pane, isWide && styles.beside]}>
      <View style={pane}>{first}</View>
      <View style={pane}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { gap: GUTTER },
  beside: { flexDirection: 'row', alignItems: 'flex-start', gap: 1.5 * GUTTER },
});
