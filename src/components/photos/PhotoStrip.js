import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { useColors } from '@/components/theme/theme';
import { Button } from '@/components/ui/Button';
import { usePaneWidth } from '@/components/ui/Panes';
import { MOST_PHOTOS } from '@/redux/model/records/photos';
import { nameOfPhoto, PhotoViewer } from './PhotoViewer';
import { Thumbnail } from './Thumbnail';

const [LARGEST_SIDE, GAP] = [128, 8];

/** A computer's browser would only offer its files again. */
const mayHaveCamera = () => Platform.OS !== 'web' || navigator.maxTouchPoints > 0;

/**
 * The photos of a bean or a shot, and the ways to add one. Without photos it is one line.
 * @param {object} props
 * @param {import('@/redux/model/records/photos').ShownPhoto[]} props.photos
 * @param {import('./PhotoViewer').PhotoActions} props.actions
 * @param {boolean} props.isAdding
 * @param {(source: 'camera' | 'library') => void} props.onAdd
 */
export function PhotoStrip({ photos, actions, isAdding, onAdd }) {
  const colors = useColors();
  // Three fill a phone's width.
  const side = Math.min(LARGEST_SIDE, Math.floor((usePaneWidth() - 2 * GAP) / 3));
  const [opened, setOpened] = useState(/** @type {number | null} */ (null));
  return (
    <View role="group" aria-label={t`Photos`} aria-busy={isAdding} style={styles.strip}>
      {(photos.length > 0 || isAdding) && (
        <View style={layout.wrap}>
          {photos.map(({ id, sha256 }, index) => (
            <Thumbnail
              key={id}
              sha256={sha256}
              name={nameOfPhoto(index, photos.length)}
              side={side}
              locate={actions.locate}
              onPress={() => setOpened(index)}
            />
          ))}
          {isAdding && <ActivityIndicator aria-hidden color={colors.accent} style={{ width: side, height: side }} />}
        </View>
      )}
      {photos.length < MOST_PHOTOS && (
        <View style={[layout.wrap, styles.buttons]}>
          {mayHaveCamera() && (
            <Button kind="plain" icon="camera-outline" label={t`Take photo`} onPress={() => onAdd('camera')} />
          )}
          <Button kind="plain" icon="image-plus" label={t`Add photos`} onPress={() => onAdd('library')} />
        </View>
      )}
      {opened !== null && photos.length > 0 && (
        <PhotoViewer photos={photos} startsAt={opened} actions={actions} onClose={() => setOpened(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: GAP },
  // The buttons' own padding is the room around them.
  buttons: { gap: 0, marginVertical: -8, marginHorizontal: -12 },
});
