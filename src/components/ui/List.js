import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

import { GUTTER, makeStyles } from '@/components/theme/theme';
import { Heading } from './Text';
import { VirtualList } from './VirtualList';

/**
 * A virtualised list that fills a Screen with `scrolls={false}`.
 * @template T
 * @param {import('./VirtualList').ListProps<T> & { topKey?: unknown }} props When `topKey` changes, the list goes back to its top.
 */
export function List({ topKey, ...props }) {
  const styles = useStyles();
  const list = useRef(/** @type {{ scrollToTop: (how: { animated: boolean }) => void } | null} */ (null));
  useLayoutEffect(() => list.current?.scrollToTop({ animated: false }), [topKey]);
  return (
    <VirtualList
      ref={list}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

/**
 * A row of a List. Rows that follow each other look like one Card.
 * @param {{ isFirst: boolean, children: import('react').ReactNode }} props
 */
export function ListCell({ isFirst, children }) {
  const styles = useStyles();
  return <View style={[styles.cell, isFirst && styles.first]}>{children}</View>;
}

/** @param {{ text: string }} props */
export function ListHeading({ text }) {
  const styles = useStyles();
  return (
    <Heading variant="caption" style={styles.heading}>
      {text}
    </Heading>
  );
}

const useStyles = makeStyles((colors) => ({
  content: { paddingHorizontal: GUTTER, paddingBottom: 24 },
  cell: { backgroundColor: colors.paper, borderWidth: 1, borderTopWidth: 0, borderColor: colors.rule },
  heading: { paddingTop: 8, paddingBottom: 4 },
  first: { borderTopWidth: 1 },
}));
