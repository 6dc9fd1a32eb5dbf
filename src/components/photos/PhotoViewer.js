import { t } from '@lingui/core/macro';
import clamp from 'lodash/clamp';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/components/theme/layout';
import { GUTTER, makeStyles, TOUCH } from '@/components/theme/theme';
import { Button, IconButton } from '@/components/ui/Button';
import { Overlay } from '@/components/ui/Overlay';
import { Heading } from '@/components/ui/Text';
import { PhotoPages } from './PhotoPages';
import { Thumbnail } from './Thumbnail';

/** @import { ShownPhoto } from '@/redux/model/records/photos' */

/**
 * @typedef {object} PhotoActions
 * @property {import('./Photo').LocatePhoto} locate
 * @property {(photo: ShownPhoto) => void} putFirst
 * @property {(photo: ShownPhoto) => void} remove
 */

/** @param {number} index @param {number} count */
export const nameOfPhoto = (index, count) => (count > 1 ? t`Photo ${{ number: index + 1 }} of ${count}` : t`Photo`);

/**
 * Shows photos whole, on the full screen. It closes for a change, whose result and Undo are on the screen behind it.
 * @param {{ photos: ShownPhoto[], startsAt: number, actions: PhotoActions, onClose: () => void }} props
 */
export function PhotoViewer({ photos, startsAt, actions: { locate, putFirst, remove }, onClose }) {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const pages = useRef(/** @type {{ turnTo: (index: number) => void } | null} */ (null));
  const [turnedTo, setTurnedTo] = useState(startsAt);
  const index = clamp(turnedTo, 0, photos.length - 1);
  const nameOf = (/** @type {number} */ at) => nameOfPhoto(at, photos.length);

  /** @param {(photo: ShownPhoto) => void} change */
  function closeAnd(change) {
    onClose();
    change(photos[index]);
  }
  /** @param {number} page */
  function turnTo(page) {
    setTurnedTo(page);
    pages.current?.turnTo(page);
  }
  return (
    <Overlay title={t`Photos`} onDismiss={onClose}>
      <View style={[styles.viewer, { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }]}>
        <View style={[layout.row, styles.header]}>
          <IconButton icon="close" name={t`Close`} onPress={onClose} />
          <View style={[layout.fill, layout.spread]}>
            <Heading aria-label={nameOf(index)}>
              {photos.length > 1 ? `${index + 1}/${photos.length}` : t`Photo`}
            </Heading>
            {index > 0 && <Button kind="plain" label={t`Put first`} onPress={() => closeAnd(putFirst)} />}
          </View>
          <IconButton icon="delete-outline" name={t`Delete photo`} onPress={() => closeAnd(remove)} />
        </View>
        <PhotoPages ref={pages} photos={photos} index={index} nameOf={nameOf} locate={locate} onTurn={setTurnedTo} />
        {photos.length > 1 && (
          <View style={[layout.wrap, styles.thumbnails]}>
            {photos.map(({ id, sha256 }, page) => (
              <Thumbnail
                key={id}
                sha256={sha256}
                name={nameOf(page)}
                side={TOUCH}
                isCurrent={page === index}
                locate={locate}
                onPress={() => turnTo(page)}
              />
            ))}
          </View>
        )}
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.ground },
  header: { gap: 0, minHeight: TOUCH + 12, paddingHorizontal: 4 },
  thumbnails: { justifyContent: 'center', gap: 4, paddingVertical: GUTTER },
}));
