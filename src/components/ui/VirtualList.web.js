// FlashList lays a page out several times before its first rows show, and its recycled rows are out of order for the Tab
// key. Here the rows stand in the page's own flow, so the first drawing is right before any is measured.
import { useVirtualizer } from '@tanstack/react-virtual';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useTextSize } from '@/components/theme/textSize';

const USUAL_ROW_HEIGHT = 72;

/** Of the window, until the list has been measured. */
const SHARE_OF_ROWS = 0.75;

/** Beyond each edge, for the Tab key and a quick finger. They follow the first drawing. */
const EXTRA_ROWS = 3;

/** A row that gets the focus stays clear of a heading that is pinned over the list. */
const HEADING_HEIGHT = 48;

const AS_VIEW = /** @type {const} */ ({ display: 'flex', flexDirection: 'column' });

/** @type {typeof import('./VirtualList').VirtualList} */
export function VirtualList({
  ref,
  data,
  keyExtractor,
  renderItem,
  shownIndex = -1,
  onEndReached,
  ListHeaderComponent,
  ListEmptyComponent,
  ...scrolling
}) {
  const scroller = useRef(/** @type {ScrollView | null} */ (null));
  const header = useRef(/** @type {any} */ (null));
  const [headerHeight, setHeaderHeight] = useState(0);
  useLayoutEffect(() => setHeaderHeight(header.current.offsetHeight), []);
  const { width, height } = useWindowDimensions();
  const { forText } = useTextSize();
  const belowHeading = /** @type {{}} */ ({ scrollPaddingTop: forText(HEADING_HEIGHT) });
  // eslint-disable-next-line react-hooks/incompatible-library -- The compiler leaves this component alone, as it must.
  const list = useVirtualizer({
    count: data.length,
    getItemKey: useCallback((/** @type {number} */ index) => keyExtractor(data[index]), [data, keyExtractor]),
    getScrollElement: () => /** @type {any} */ (scroller.current),
    // ScrollView puts another method in the place of its element's `scrollTo`.
    scrollToFn: (top, { adjustments = 0 }, { scrollElement }) => scrollElement?.scroll({ top: top + adjustments }),
    estimateSize: () => forText(USUAL_ROW_HEIGHT),
    overscan: useDeferredValue(EXTRA_ROWS, 0),
    scrollMargin: headerHeight,
    initialRect: { width, height: height * SHARE_OF_ROWS },
  });
  useImperativeHandle(ref, () => ({ scrollToTop: () => list.scrollToOffset(0) }), [list]);
  useEffect(() => {
    if (shownIndex >= 0) list.scrollToIndex(shownIndex, { align: 'center' });
  }, [list, shownIndex]);

  const body = useRef(/** @type {HTMLDivElement | null} */ (null));
  const placeRow = useCallback(
    (/** @type {HTMLDivElement} */ row) => {
      list.measureElement(row);
      return () => {
        // The arrow and page keys scroll only what holds the focus.
        if (row.contains(document.activeElement)) body.current?.focus({ preventScroll: true });
        list.measureElement(null);
      };
    },
    [list],
  );

  /**
   * The browser's own jump stops short, since the rows on its way are not measured yet.
   * @param {import('react').KeyboardEvent} event
   */
  function jumpByKey(event) {
    if (event.key === 'Home') list.scrollToOffset(0);
    else if (event.key === 'End') list.scrollToIndex(data.length - 1, { align: 'end' });
    else return;
    event.preventDefault();
  }

  const rows = list.getVirtualItems();
  const above = (rows[0]?.start ?? headerHeight) - headerHeight;
  const below = list.getTotalSize() + headerHeight - (rows.at(-1)?.end ?? headerHeight);
  const isNearEnd = below < height;
  useEffect(() => void (isNearEnd && onEndReached?.()), [isNearEnd, onEndReached, data]);

  return (
    <ScrollView ref={scroller} scrollEventThrottle={16} style={belowHeading} {...scrolling}>
      <View ref={header} onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
        {ListHeaderComponent}
      </View>
      {data.length === 0 && ListEmptyComponent}
      {/* The library keeps the place when a row above it turns out higher, so the browser must not. */}
      <div
        ref={body}
        tabIndex={-1}
        onKeyDown={jumpByKey}
        style={{ paddingTop: above, paddingBottom: below, overflowAnchor: 'none', outline: 'none' }}
      >
        {rows.map(({ key, index }) => (
          <div key={key} ref={placeRow} data-index={index} style={AS_VIEW}>
            {renderItem({ item: data[index], index })}
          </div>
        ))}
      </div>
    </ScrollView>
  );
}
