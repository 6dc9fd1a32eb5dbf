import { makeStyles, RADIUS } from '@/components/theme/theme';
import { Tappable } from '@/components/ui/Tappable';
import { Photo } from './Photo';

/**
 * @param {object} props
 * @param {string} props.sha256
 * @param {string} props.name For a screen reader.
 * @param {number} props.side
 * @param {boolean} [props.isCurrent]
 * @param {import('./Photo').LocatePhoto} props.locate
 * @param {() => void} props.onPress
 */
export function Thumbnail({ sha256, name, side, isCurrent, locate, onPress }) {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={name}
      aria-current={isCurrent}
      onPress={onPress}
      style={[styles.frame, isCurrent && styles.current, { width: side, height: side }]}
    >
      <Photo sha256={sha256} locate={locate} />
    </Tappable>
  );
}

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
