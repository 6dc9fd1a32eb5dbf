import { isAvailableAsync } from 'expo-mail-composer';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { buildSettings } from '@/redux/device/buildSettings';
import { userPicks } from '@/testing/phone/fakeImagePicker';

test('without an address or a mail account the screen says so, and Send keeps the draft', async () => {
  buildSettings.EXPO_PUBLIC_FEEDBACK_URL = '';
  isAvailableAsync.mockResolvedValue(false);
  renderRouter('./src/navigations', { initialUrl: '/feedback' });

  fireEvent.changeText(await screen.findByLabelText('Message', {}, { timeout: 20_000 }), 'Hello');
  expect(screen.getByText(/^This build has no feedback address/)).toBeOnTheScreen();
  expect(screen.getByText('No mail account is set up on this device.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use system e-mail' })).toBeDisabled();

  userPicks([{ width: 1200, height: 2400 }]);
  fireEvent.press(screen.getByRole('button', { name: 'Add screenshot' }));
  await screen.findByRole('button', { name: 'Remove screenshot 1', disabled: false });

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  expect(await screen.findByText(/^Feedback could not be sent. This build has no feedback address/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
  expect(screen.getByRole('img', { name: 'Screenshot 1' })).toBeOnTheScreen();
});
