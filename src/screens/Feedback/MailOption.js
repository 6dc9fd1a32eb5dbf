import { View } from 'react-native';

import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';

/** @typedef {import('../../redux/feedback/sending').FeedbackSetup['mail']} Mail */

/**
 * @param {Mail} mail
 * @param {boolean} hasScreenshots
 */
function noteOn({ isAvailable, hasRecipient, carriesAttachments }, hasScreenshots) {
  if (!isAvailable) return 'No mail account is set up on this device.';
  return [
    'Opens your mail app. The draft also stays here.',
    hasScreenshots && !carriesAttachments && 'A browser cannot attach the screenshots.',
    !hasRecipient && 'This build names no recipient.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** @param {{ mail: Mail, hasScreenshots: boolean, isBusy: boolean, onPress: () => void }} props */
export const MailOption = ({ mail, hasScreenshots, isBusy, onPress }) => (
  <View style={layout.tight}>
    <Button icon="email-outline" label="Use system e-mail" disabled={isBusy || !mail.isAvailable} onPress={onPress} />
    <Text variant="small" tone="muted">
      {noteOn(mail, hasScreenshots)}
    </Text>
  </View>
);
