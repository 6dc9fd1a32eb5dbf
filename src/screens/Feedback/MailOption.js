import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';

/** @typedef {import('@/redux/feedback/sending').FeedbackSetup['mail']} Mail */

/**
 * @param {Mail} mail
 * @param {boolean} hasScreenshots
 */
function noteOn({ isAvailable, hasRecipient, carriesAttachments }, hasScreenshots) {
  if (!isAvailable) return t`No mail account is set up on this device.`;
  return [
    t`Opens your mail app. The draft also stays here.`,
    hasScreenshots && !carriesAttachments && t`A browser cannot attach the screenshots.`,
    !hasRecipient && t`This build has no e-mail address to send to.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** @param {{ mail: Mail, hasScreenshots: boolean, isBusy: boolean, onPress: () => void }} props */
export const MailOption = ({ mail, hasScreenshots, isBusy, onPress }) => (
  <View style={layout.tight}>
    <Button
      icon="email-outline"
      label={t`Use system e-mail`}
      disabled={isBusy || !mail.isAvailable}
      onPress={onPress}
    />
    <Footnote text={noteOn(mail, hasScreenshots)} />
  </View>
);
