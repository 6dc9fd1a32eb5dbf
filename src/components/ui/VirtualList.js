import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';

/** @import { ReactElement } from 'react' */

/**
 * @template T
 * @typedef {Pick<import('react-native').ScrollViewProps, 'onScroll' | 'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'keyboardDismissMode'> & {
 *   data: readonly T[],
 *   keyExtractor: (item: T) => string,
 *   renderItem: (row: { item: T, index: number }) => ReactElement,
 *   ListHeaderComponent?: ReactElement | null,
 *   ListEmptyComponent?: ReactElement | null,
 *   onEndReached?: () => void,
 *   shownIndex?: number,
 * }} ListProps When `shownIndex` changes, the list goes to that row.
 */

/** A screenful at once. By default the list draws and measures two rows at a time. */
const FIRST_DRAW = { initialDrawBatchSize: 10 };

/**
 * It recycles its rows, since a phone's views are slow to make.
 * @template T
 * @param {ListProps<T> & { ref: import('react').RefObject<any> }} props
 */
export function VirtualList({ ref, shownIndex = -1, ...props }) {
  useEffect(() => {
    if (shownIndex >= 0) ref.current?.scrollToIndex({ index: shownIndex, viewPosition: 0.5, animated: false });
  }, [ref, shownIndex]);
  return (
    <FlashList
      ref={ref}
      drawDistance={120}
      onEndReachedThreshold={2}
      overrideProps={FIRST_DRAW}
      // Otherwise a new first row would be added out of sight, above the top.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
