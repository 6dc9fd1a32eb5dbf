import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { TOUCH } from '@/components/theme/theme';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';

/**
 * A row of a Card for something in the freezer: a tap opens it, and its button thaws it.
 * @param {{ title: string, detail: string, what?: string, onOpen: () => void, onThaw: () => void }} props
 *   `what` names what is thawed for a screen reader, where the title is not enough.
 */
export const ThawRow = ({ title, detail, what = title, onOpen, onThaw }) => (
  <View style={[layout.row, styles.row]}>
    <Tappable onPress={onOpen} style={[layout.fill, styles.titles]}>
      <Text variant="strong">{title}</Text>
      <Footnote text={detail} />
    </Tappable>
    <View style={styles.action}>
      <Button label={t`Thaw`} name={t`Thaw ${what}`} onPress={onThaw} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { gap: 0 },
  titles: { minHeight: TOUCH + 6, justifyContent: 'center', paddingLeft: 14, paddingRight: 8, paddingVertical: 8 },
  action: { maxWidth: '50%', paddingRight: 10, paddingVertical: 8 },
});
