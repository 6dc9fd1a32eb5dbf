import { StyleSheet } from 'react-native';

import { Icon } from '@/components/theme/Icon';
import { layout } from '@/components/theme/layout';
import { TOUCH } from '@/components/theme/theme';
import { Footnote } from '@/components/ui/Footnote';
import { Tappable } from '@/components/ui/Tappable';

/**
 * One line of small print between Log's labels, which a tap opens.
 * @param {{ icon: import('@/components/theme/Icon').IconName, text: string, onPress: () => void }} props
 */
export const QuietLine = ({ icon, text, onPress }) => (
  <Tappable onPress={onPress} style={[layout.row, styles.line]}>
    <Icon name={icon} size={18} />
    <Footnote text={text} style={layout.fill} />
    <Icon name="chevron-right" size={20} />
  </Tappable>
);

const styles = StyleSheet.create({ line: { minHeight: TOUCH, marginVertical: -8, paddingLeft: 14, paddingRight: 7 } });
