import { StyleSheet, View } from 'react-native';

import { NoteLine } from '@/components/shots/NoteLine';
import { Icon } from '@/components/theme/Icon';
import { layout } from '@/components/theme/layout';
import { TOUCH } from '@/components/theme/theme';
import { Footnote } from '@/components/ui/Footnote';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';

/**
 * A cell of a bag's label that leads somewhere.
 * @param {object} props
 * @param {string} props.caption
 * @param {string[]} [props.figures]
 * @param {string} [props.instead] What stands in the figures' line when there are none.
 * @param {string | null} [props.detail]
 * @param {string | null} [props.note]
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 * @param {() => void} props.onPress
 */
export const LabelRow = ({ caption, figures = [], instead, detail, note, style, onPress }) => (
  <Tappable onPress={onPress} style={[layout.row, styles.row, style]}>
    <View style={layout.fill}>
      <Text variant="caption">{caption}</Text>
      <View style={[layout.wrap, styles.figures]}>
        {figures.map((figure) => (
          <Text key={figure} variant="number" style={layout.shrink}>
            {figure}
          </Text>
        ))}
        {figures.length === 0 && instead ? <Text tone="muted">{instead}</Text> : null}
      </View>
      <Footnote text={detail} />
      <NoteLine note={note} />
    </View>
    <Icon name="chevron-right" size={20} />
  </Tappable>
);

const styles = StyleSheet.create({
  row: { minHeight: TOUCH + 6, gap: 0, paddingLeft: 14, paddingRight: 6, paddingVertical: 8 },
  figures: { columnGap: 12, rowGap: 0 },
});
