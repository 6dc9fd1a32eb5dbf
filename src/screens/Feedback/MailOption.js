import { View } from 'react-native';

import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';

/** @typedef {import('../../redux/feedback/sending').FeedbackSetup['mail']} Mail */

/** @param {Mail} mail */
function noteOn({ isAvailable, hasRecipient, carriesAttachments }) {
  if (!isAvailable) return 'No mail account is set up on this device.';
  return [
    'Opens your mail app. The draft also stays here.',
    !carriesAttachments && 'A browser cannot attach screenshots to it.',
    !hasRecipient && 'This build names no recipient.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** @param {{ mail: Mail, isBusy: boolean, onPress: () => void }} props */
export const MailOption = ({ mail, isBusy, onPress }) => (
  <View style={layout.tight}>
    <Button icon="email-outline" label="Use system e-mail" disabled={isBusy || !mail.isAvailable} onPress={onPress} />
    <Text variant="small" tone="muted">
      {noteOn(mail)}
    </Text>
  </View>
);
