import { View } from 'react-native';

import { makeStyles, RADIUS } from '@/components/theme/theme';
import { Tappable } from '@/components/ui/Tappable';
import { Photo } from './Photo';

/**
 * A photo in a small square frame.
 * @param {{ sha256: string, side: number, isCurrent?: boolean, locate: import('./Photo').LocatePhoto }} props
 */
export function Picture({ side, isCurrent, ...photo }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isCurrent && styles.current, { width: side, height: side }]}>
      <Photo {...photo} />
    </View>
  );
}

/** @param {Parameters<typeof Picture>[0] & { name: string, onPress: () => void }} props `name` is for a screen reader. */
export const Thumbnail = ({ name, onPress, ...picture }) => (
  <Tappable aria-label={name} aria-current={picture.isCurrent} onPress={onPress}>
    <Picture {...picture} />
  </Tappable>
);

const useStyles = makeStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: RADIUS,
    backgroundColor: colors.tint,
  },
  current: { borderWidth: 3, borderColor: colors.accent },
}));
