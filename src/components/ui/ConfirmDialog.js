import { t } from '@lingui/core/macro';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Modal } from 'react-native-paper';

import { makeStyles, RADIUS } from '@/components/theme/theme';
import { Button } from './Button';
import { Columns } from './Columns';
import { Overlay } from './Overlay';
import { Heading, Text } from './Text';

/**
 * A question before a step that is hard to take back. It is open for as long as it is rendered.
 * Paper's own Dialog names its backdrop in English.
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.text
 * @param {string} props.confirmLabel
 * @param {() => void} props.onConfirm
 * @param {() => void} props.onDismiss
 * @param {string} [props.dismissLabel]
 * @param {() => void} [props.onDecline] When the second button is a choice of its own, and not the way out.
 * @param {boolean} [props.destroys]
 * @param {import('react').ReactNode} [props.children]
 */
export function ConfirmDialog({
  title,
  text,
  confirmLabel,
  onConfirm,
  onDismiss,
  dismissLabel = t`Cancel`,
  onDecline = onDismiss,
  destroys,
  children,
}) {
  const styles = useStyles();
  const window = useWindowDimensions();
  // Not `maxWidth`: on iOS, Paper gives that to an inner view, and paints the outer one.
  const width = Math.min(window.width * 0.9, 420);
  return (
    <Overlay title={title} onDismiss={onDismiss}>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t`Dismiss`}
        contentContainerStyle={[styles.dialog, { width }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ maxHeight: window.height * 0.85 }}
          contentContainerStyle={styles.content}
        >
          <Heading>{title}</Heading>
          <Text tone="muted">{text}</Text>
          {children}
          <Columns least={115} gap={8}>
            <Button grows label={dismissLabel} onPress={onDecline} />
            <Button grows kind={destroys ? 'danger' : 'filled'} label={confirmLabel} onPress={onConfirm} />
          </Columns>
        </ScrollView>
      </Modal>
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  dialog: { alignSelf: 'center', borderRadius: RADIUS, backgroundColor: colors.paper },
  content: { gap: 14, padding: 20 },
}));
