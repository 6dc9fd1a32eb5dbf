import { act, configure, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { sample } from '@/testing/readLog';
import { picker } from './fakeDocumentPicker';
import { shareSheet } from './fakeShare';

configure({ asyncUtilTimeout: 20_000 });

async function press(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  // A press returns its job, which may wait on a timer that only the next query advances.
  await act(async () => void fireEvent.press(button));
}

test('a backup is picked, merged, seen in Recovery and shared again', async () => {
  renderRouter('./src/navigations', { initialUrl: '/settings' });
  picker.choice = { name: 'backup.json', bytes: sample('backup-unknown-bean.json') };
  await press(/Import/);
  await press('Choose file');
  await screen.findByText('Valid');
  await press('Merge');
  await press('Confirm');
  await screen.findByText('Import complete');

  await press(/Recovery/);
  await screen.findByText('Before a merge');
  await screen.findByText('1 item');
  await press('Back');
  await press('Back');
  await press(/Export/);
  await press('Export file');
  if (Platform.OS === 'android') await press('Saved');
  await screen.findByText(/^Exported 3 shots/);
  expect(JSON.parse(shareSheet.received[0].bytes).data.beans.map(({ name }) => name)).toEqual([
    'Huila Décaf',
    'House Blend',
  ]);
});
