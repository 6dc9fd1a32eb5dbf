import { Text as NativeText } from 'react-native';

import { useTextSize } from '@/components/theme/textSize';
import { makeStyles } from '@/components/theme/theme';
import { SHOWN_UNITS } from '@/redux/model/records/fields';
import { unbroken } from './unbroken';

/** @typedef {keyof ReturnType<typeof useTones>} Tone */

const FIGURE_WITH_UNIT = new RegExp(`([\\d.,]+ (?:${SHOWN_UNITS.join('|')}))(?!\\w)`);

/** @param {import('react-native').TextProps & { variant?: import('@/components/theme/textSize').Variant, tone?: Tone }} props */
export function Text({ variant = 'body', tone, style, children, ...props }) {
  const tones = useTones();
  const { type } = useTextSize();
  return (
    <NativeText
      allowFontScaling={false}
      {...props}
      style={[type[variant], tones[tone ?? (variant === 'caption' ? 'muted' : 'ink')], style]}
    >
      {typeof children === 'string' ? unbroken(children.split(FIGURE_WITH_UNIT)) : children}
    </NativeText>
  );
}

/** @param {Parameters<typeof Text>[0] & { level?: number }} props */
export const Heading = ({ level = 2, ...props }) => (
  <Text role="heading" aria-level={level} variant="heading" {...props} />
);

/**
 * A unit after a caption. It keeps its case, since "g" and "G" are different units.
 * @param {{ text: string }} props
 */
export const Unit = ({ text }) => <NativeText style={{ textTransform: 'none' }}>{` (${text})`}</NativeText>;

const useTones = makeStyles((colors) => ({
  ink: { color: colors.ink },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  danger: { color: colors.danger },
  onBand: { color: colors.onBand },
  onAction: { color: colors.onAction },
}));
