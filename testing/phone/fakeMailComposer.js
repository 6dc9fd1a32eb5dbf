// expo-mail-composer, for a user who closes the mail without sending it.
import { accessSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const isAvailableAsync = jest.fn(async () => true);

export const composeAsync = jest.fn(async ({ attachments = [] }) => {
  for (const uri of attachments) accessSync(fileURLToPath(uri));
  return { status: process.env.EXPO_OS === 'android' ? 'sent' : 'cancelled' };
});
