import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { makeStyles, TOUCH } from '@/components/theme/theme';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';

/**
 * A row of a Card for something in the freezer: a tap opens it, and its button thaws it.
 * @param {{ title: string, detail: string, what?: string, onOpen: () => void, onThaw: () => void }} props
 *   `what` names what is thawed for a screen reader, where the title is not enough.
 */
export function ThawRow({ title, detail, what = title, onOpen, onThaw }) {
  const styles = useStyles();
  return (
    <View style={[layout.wrap, styles.row]}>
      <Tappable onPress={onOpen} style={[layout.shrink, styles.titles]}>
        <Text variant="strong">{title}</Text>
        <Footnote text={detail} />
      </Tappable>
      <View style={styles.action}>
        <Button label={t`Thaw`} name={t`Thaw ${what}`} onPress={onThaw} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((_, { forText }) => ({
  // With large text, or beside a thumbnail on a small phone, the button goes below.
  row: { justifyContent: 'flex-end', gap: 0 },
  titles: {
    flexGrow: 1,
    flexBasis: forText(120),
    minHeight: TOUCH + 6,
    justifyContent: 'center',
    paddingLeft: 14,
    paddingRight: 8,
    paddingVertical: 8,
  },
  action: { maxWidth: '100%', paddingRight: 10, paddingVertical: 8 },
}));
