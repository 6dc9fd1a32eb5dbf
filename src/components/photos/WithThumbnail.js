import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { PhotoViewer } from './PhotoViewer';
import { Thumbnail } from './Thumbnail';

const SIDE = 56;

/**
 * Puts the first of a bag's photos, if it has any, before its row or heading. A tap on it shows them whole.
 * @param {object} props
 * @param {import('@/redux/model/records/photos').ShownPhoto[]} props.photos
 * @param {import('./PhotoViewer').PhotoActions} props.actions
 * @param {string} props.name The bag's.
 * @param {boolean} [props.isHeading] A row brings its own padding.
 * @param {import('react').ReactNode} props.children
 */
export function WithThumbnail({ photos, actions, name, isHeading, children }) {
  const [isOpen, setOpen] = useState(false);
  if (isOpen && photos.length === 0) setOpen(false);
  return (
    <View style={styles.beside}>
      {photos.length > 0 && (
        <View style={isHeading ? styles.inHeading : styles.inRow}>
          <Thumbnail
            sha256={photos[0].sha256}
            name={t`Photo of ${name}`}
            side={SIDE}
            locate={actions.locate}
            onPress={() => setOpen(true)}
          />
        </View>
      )}
      <View style={layout.fill}>{children}</View>
      {isOpen && <PhotoViewer photos={photos} startsAt={0} actions={actions} onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'center' },
  inRow: { paddingLeft: 10, paddingVertical: 8 },
  inHeading: { paddingRight: 12 },
});
