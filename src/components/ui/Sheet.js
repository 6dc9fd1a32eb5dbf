import { t } from '@lingui/core/macro';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/components/theme/layout';
import { COLUMN, GUTTER, makeStyles } from '@/components/theme/theme';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { Heading } from './Text';

/** @import { ReactNode } from 'react' */

/** @param {{ title: string, onDismiss: () => void }} props */
export function SheetHeader({ title, onDismiss }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Heading style={layout.fill}>{title}</Heading>
      <IconButton icon="close" name={t`Close`} onPress={onDismiss} />
    </View>
  );
}

/**
 * A bottom sheet. It is open for as long as it is rendered.
 * @param {{ title: string, onDismiss: () => void, footer?: ReactNode, scrolls?: boolean, children: ReactNode }} props
 *   `scrolls` is false when the content is a list that scrolls by itself.
 */
export function Sheet({ title, onDismiss, footer, scrolls = true, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const width = Math.min(window.width - 2 * Math.max(insets.left, insets.right), COLUMN);
  const maxHeight = window.height - insets.top - 24;
  return (
    <Overlay title={title} onDismiss={onDismiss}>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t`Dismiss`}
        style={styles.backdrop}
        contentContainerStyle={{ width, alignSelf: 'center' }}
      >
        <View style={[styles.sheet, { maxHeight, paddingBottom: insets.bottom }]}>
          <SheetHeader title={title} onDismiss={onDismiss} />
          {scrolls ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </Modal>
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  backdrop: { justifyContent: 'flex-end', marginTop: 0, marginBottom: 0 },
  sheet: { borderTopWidth: 3, borderColor: colors.action, backgroundColor: colors.ground },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: 4, paddingVertical: 4 },
  content: { gap: 14, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 10, borderTopWidth: 1, borderColor: colors.rule },
}));
