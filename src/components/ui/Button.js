import { ActivityIndicator, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Icon } from '@/components/theme/Icon';
import { layout } from '@/components/theme/layout';
import { textWidth } from '@/components/theme/textWidth';
import { makeStyles, RADIUS, TOUCH, useColors } from '@/components/theme/theme';
import { useMeaning } from './lastTap';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** @import { IconName } from '@/components/theme/Icon' */

const TONES = /** @type {const} */ ({
  main: 'onAction',
  filled: 'onAction',
  outlined: 'ink',
  plain: 'accent',
  danger: 'danger',
});

/**
 * Paper's own Button keeps its label on one line, and so cuts it off at large text sizes.
 * @param {object} props
 * @param {string} props.label
 * @param {() => void} props.onPress
 * @param {keyof typeof TONES} [props.kind]
 * @param {IconName} [props.icon]
 * @param {string} [props.name] For a screen reader, when the label alone is not enough.
 * @param {boolean} [props.disabled]
 * @param {boolean} [props.busy]
 * @param {boolean} [props.tall] For a tap without looking.
 * @param {boolean} [props.grows] As tall as the button beside it.
 * @param {import('react').ReactNode} [props.children] After the label.
 */
export function Button({
  label,
  onPress,
  kind = 'outlined',
  icon,
  name = label,
  disabled,
  busy,
  tall,
  grows,
  children,
}) {
  const styles = useStyles();
  useMeaning(label);
  const tone = TONES[kind];
  const color = useColors()[tone];
  return (
    <TouchableRipple
      role="button"
      aria-label={name}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[kind], tall && styles.tall, grows && styles.grows, disabled && styles.disabled]}
    >
      <View style={[styles.content, Boolean(children) && styles.wraps]}>
        {busy ? <ActivityIndicator aria-hidden color={color} /> : icon && <Icon name={icon} size={20} color={color} />}
        <Text variant={kind === 'main' ? 'heading' : 'strong'} tone={tone} style={[layout.shrink, layout.centered]}>
          {label}
        </Text>
        {children}
      </View>
    </TouchableRipple>
  );
}

/**
 * For `Columns`: its longest word, its padding and its icon.
 * @param {Parameters<typeof Button>[0]} props
 * @param {import('@/components/theme/textSize').TextSize['type']} type
 */
Button.leastWidth = ({ label, kind, icon }, type) =>
  Math.max(...label.split(' ').map((word) => textWidth(word, kind === 'main' ? type.heading : type.strong))) +
  (icon ? 54 : 28);

/** @param {{ icon: IconName, name: string, onPress: () => void }} props */
export function IconButton({ icon, name, onPress }) {
  const styles = useStyles();
  return (
    <Tappable aria-label={name} onPress={onPress} style={styles.icon}>
      <Icon name={icon} size={24} color={useColors().ink} />
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: TOUCH,
    maxWidth: '100%',
    flexGrow: 0,
    justifyContent: 'center',
    borderRadius: RADIUS,
    paddingHorizontal: 12,
  },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6, paddingVertical: 6 },
  wraps: { flexWrap: 'wrap', rowGap: 0 },
  main: { minHeight: 54, backgroundColor: colors.action },
  filled: { backgroundColor: colors.action },
  outlined: { borderWidth: 1, borderColor: colors.edge },
  plain: {},
  danger: { borderWidth: 1, borderColor: colors.danger },
  grows: { flexGrow: 1 },
  tall: { minHeight: 84 },
  disabled: { opacity: 0.45 },
  icon: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
}));
