import pick from 'lodash/pick';
import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { layout } from '@/components/theme/layout';
import { Photo } from './Photo';

/**
 * Whole photos side by side, a swipe apart. Only the one that is shown and its neighbours are decoded.
 * @param {object} props
 * @param {import('@/redux/model/records/photos').ShownPhoto[]} props.photos
 * @param {number} props.index
 * @param {(index: number) => string} props.nameOf
 * @param {import('./Photo').LocatePhoto} props.locate
 * @param {(index: number) => void} props.onTurn
 * @param {import('react').Ref<{ turnTo: (index: number) => void }>} props.ref
 */
export function PhotoPages({ photos, index, nameOf, locate, onTurn, ref }) {
  const scroller = useRef(/** @type {ScrollView | null} */ (null));
  const [size, setSize] = useState({ width: 0, height: 0 });
  const turnTo = useLatestCallback((page = index) =>
    scroller.current?.scrollTo({ x: page * size.width, animated: false }),
  );
  useImperativeHandle(ref, () => ({ turnTo }));
  useLayoutEffect(() => turnTo(), [size.width, turnTo]);

  return (
    <View style={layout.fill} onLayout={({ nativeEvent }) => setSize(pick(nativeEvent.layout, 'width', 'height'))}>
      {size.width > 0 && (
        <ScrollView
          // A browser would snap back to the page that it last came to rest on.
          key={size.width}
          ref={scroller}
          horizontal
          pagingEnabled
          // The arrow keys scroll only what can take the focus.
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          // On a phone the pages are laid out after the effect above.
          onContentSizeChange={() => turnTo()}
          onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
            // Turning the device scrolls too, before the pages have their new width.
            if (Math.abs(layoutMeasurement.width - size.width) < 1) onTurn(Math.round(contentOffset.x / size.width));
          }}
        >
          {photos.map(({ id, sha256 }, page) => (
            // On iOS a ScrollView zooms at a pinch. A browser zooms the page.
            <ScrollView key={id} maximumZoomScale={4} keyboardShouldPersistTaps="handled" style={size}>
              <View accessible role="figure" aria-label={nameOf(page)} style={size}>
                {Math.abs(page - index) <= 1 && <Photo isWhole sha256={sha256} locate={locate} />}
              </View>
            </ScrollView>
          ))}
        </ScrollView>
      )}
    </View>
  );
}
