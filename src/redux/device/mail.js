import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

export const mail = {
  carriesAttachments: true,

  isAvailable: () => isAvailableAsync().catch(() => false),

  /**
   * Opens the mail app. Whether the mail then left is unknown: Android reports "sent" even on cancel.
   * @param {{ recipient: string, subject: string, body: string, attachments: string[] }} content
   */
  async compose({ recipient, ...content }) {
    await composeAsync({ recipients: recipient ? [recipient] : [], ...content });
  },
};
