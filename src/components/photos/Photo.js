import { t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/theme/Icon';
import { layout } from '@/components/theme/layout';
import { GUTTER } from '@/components/theme/theme';
import { Text } from '@/components/ui/Text';

/** @typedef {(sha256: string, use: { isWhole: boolean, isWanted: () => boolean }) => Promise<string>} LocatePhoto */

/**
 * Fills the view around it, which also carries its name: whole, or as a thumbnail that is cut to fit.
 * @param {{ sha256: string, isWhole?: boolean, locate: LocatePhoto }} props
 */
export function Photo({ sha256, isWhole = false, locate }) {
  // A list reuses its rows, so what was found says which photo it is for.
  const [found, setFound] = useState({ sha256: '', uri: /** @type {string | null} */ (null) });
  useEffect(() => {
    let isWanted = true;
    locate(sha256, { isWhole, isWanted: () => isWanted })
      .catch(() => null)
      .then((uri) => isWanted && setFound({ sha256, uri }));
    return () => void (isWanted = false);
  }, [sha256, isWhole, locate]);

  if (found.sha256 !== sha256) return null;
  if (found.uri === null) {
    return (
      <View style={[styles.lost, isWhole && styles.padded]}>
        <Icon name="alert-circle-outline" size={isWhole ? 40 : 22} />
        {isWhole && (
          <Text tone="muted" style={layout.centered}>
            {t`This photo’s file is missing or damaged. Importing a backup that has it brings it back.`}
          </Text>
        )}
      </View>
    );
  }
  return (
    <Image
      aria-hidden
      alt=""
      accessibilityIgnoresInvertColors
      source={{ uri: found.uri }}
      resizeMode={isWhole ? 'contain' : 'cover'}
      fadeDuration={0}
      onError={() => setFound({ sha256, uri: null })}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  lost: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12 },
  padded: { padding: 2 * GUTTER },
});
