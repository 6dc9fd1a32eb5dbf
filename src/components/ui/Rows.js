import { Platform, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Icon } from '@/components/theme/Icon';
import { layout } from '@/components/theme/layout';
import { makeStyles, TOUCH, useColors } from '@/components/theme/theme';
import { Footnote } from './Footnote';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** @param {{ title: string, detail?: string | null, tone?: import('./Text').Tone }} props */
const Titles = ({ title, detail, tone }) => (
  <View style={layout.fill}>
    <Text variant="strong" tone={tone}>
      {title}
    </Text>
    <Footnote text={detail} />
  </View>
);

/**
 * A row of a Card that leads somewhere.
 * @param {Parameters<typeof Titles>[0] & { icon?: import('@/components/theme/Icon').IconName, trailing?: import('react').ReactNode, onPress: () => void }} props
 */
export function LinkRow({ icon, trailing, onPress, ...titles }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tappable onPress={onPress} style={styles.row}>
      {icon && <Icon name={icon} color={colors[titles.tone ?? 'accent']} />}
      <Titles {...titles} />
      {trailing}
      <Icon name="chevron-right" />
    </Tappable>
  );
}

/**
 * One of the options in a list: a radio button, or with `many` a check box.
 * @param {Parameters<typeof Titles>[0] & { checked: boolean, many?: boolean, trailing?: import('react').ReactNode, onPress: () => void }} props
 */
export function OptionRow({ checked, many, trailing, onPress, ...titles }) {
  const styles = useStyles();
  const colors = useColors();
  const [off, on] = many
    ? /** @type {const} */ (['checkbox-blank-outline', 'checkbox-marked'])
    : /** @type {const} */ (['radiobox-blank', 'radiobox-marked']);
  return (
    <Tappable role={many ? 'checkbox' : 'radio'} aria-checked={checked} onPress={onPress} style={styles.row}>
      <Icon name={checked ? on : off} color={checked ? colors.accent : colors.edge} />
      <Titles {...titles} />
      {trailing}
    </Tappable>
  );
}

/** @param {Parameters<typeof Titles>[0] & { value: boolean, onChange: (value: boolean) => void }} props */
export function SwitchRow({ value, onChange, ...titles }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.switchRow}>
      {/* The label takes a thumb's tap; a screen reader and the keyboard get the switch alone. */}
      <Tappable
        aria-hidden
        role="none"
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={[styles.row, layout.fill]}
      >
        <Titles {...titles} />
      </Tappable>
      <Switch
        // On phones a Switch does not read `aria-label`.
        accessibilityLabel={titles.title}
        accessibilityHint={titles.detail ?? undefined}
        value={value}
        onValueChange={onChange}
        color={colors.accent}
        trackColor={{ false: colors.edge, true: colors.accent }}
        thumbColor={colors.onBand}
        {...{ activeThumbColor: colors.onBand, activeTrackColor: colors.accent }}
        style={styles.switch}
      />
    </View>
  );
}

/**
 * A row of a Card that states a fact.
 * @param {{ label: string, value: string }} props
 */
export function FactRow({ label, value }) {
  const styles = useStyles();
  return (
    <View accessible style={[layout.spread, styles.fact]}>
      <Text tone="muted">{label}</Text>
      <Text selectable style={layout.shrink}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH + 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  switchRow: { flexDirection: 'row', alignItems: 'center', paddingRight: 14 },
  switch: Platform.select({ web: { height: 22 }, default: {} }),
  fact: { paddingHorizontal: 14, paddingVertical: 9 },
}));
