import { Children } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { makeStyles, RADIUS } from '@/components/theme/theme';
import { Heading } from './Text';

/** @import { ReactNode } from 'react' */

/**
 * Each child is a cell, with a rule between it and the one before.
 * @param {{ children: ReactNode }} props
 */
function Cells({ children }) {
  const styles = useStyles();
  return Children.toArray(children).map((child, index) => (
    <View key={/** @type {{ key: string }} */ (child).key} style={index > 0 && styles.ruled}>
      {child}
    </View>
  ));
}

/**
 * A paper label, ruled into cells.
 * @param {{ padded?: boolean, children: ReactNode }} props With `padded`, the children share one padded cell.
 */
export function Card({ padded, children }) {
  const styles = useStyles();
  return <View style={[styles.card, padded && styles.padded]}>{padded ? children : <Cells>{children}</Cells>}</View>;
}

/**
 * A titled part of a screen.
 * @param {{ title: string, action?: ReactNode, children: ReactNode }} props
 */
export function Section({ title, action, children }) {
  const styles = useStyles();
  return (
    <View role="region" aria-label={title} style={styles.section}>
      <View style={layout.spread}>
        <Heading style={layout.shrink}>{title}</Heading>
        {action}
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { backgroundColor: colors.paper, borderWidth: 1, borderColor: colors.rule, borderRadius: RADIUS },
  padded: { padding: 14, gap: 12 },
  ruled: { borderTopWidth: 1, borderColor: colors.rule },
  section: { gap: 8 },
}));
