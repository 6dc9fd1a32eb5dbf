import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/theme/Icon';
import { layout } from '@/components/theme/layout';
import { GUTTER, makeStyles, TOUCH } from '@/components/theme/theme';
import { Footnote } from '@/components/ui/Footnote';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';

/**
 * A part of a form that is folded away until it is tapped, or until one of its fields has an error.
 * @param {{ title: string, summary: string, startsOpen: boolean, hasError: boolean, children: import('react').ReactNode }} props
 */
export function Fold({ title, summary, startsOpen, hasError, children }) {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(startsOpen);
  if (hasError && !isOpen) setOpen(true);
  return (
    <View style={styles.fold}>
      <Tappable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={[layout.row, styles.head]}>
        <View style={layout.fill}>
          <Text variant="heading">{title}</Text>
          <Footnote text={!isOpen && summary} />
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </Tappable>
      {isOpen && <View style={styles.fields}>{children}</View>}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  fold: { borderBottomWidth: 1, borderColor: colors.edge },
  head: { minHeight: TOUCH, paddingVertical: 12, paddingRight: 12 },
  fields: { gap: GUTTER, paddingBottom: GUTTER },
}));
