import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { sample } from '../readLog';
import { picker } from './fakeDocumentPicker';
import { shareSheet } from './fakeShare';

const WAIT = { timeout: 20_000 };

async function press(name) {
  const button = await screen.findByRole('button', { name, disabled: false }, WAIT);
  await act(async () => fireEvent.press(button));
}

test('a backup is picked, merged, seen in Recovery and shared again', async () => {
  renderRouter('./src/navigations', { initialUrl: '/settings' });
  picker.choice = { name: 'backup.json', bytes: sample('backup-unknown-bean.json') };
  await press(/Import/);
  await press('Choose file');
  await screen.findByText('Valid', {}, WAIT);
  await press('Merge');
  await press('Confirm');
  await screen.findByText('Import complete', {}, WAIT);

  await press(/Recovery/);
  await screen.findByText('Before a merge', {}, WAIT);
  await screen.findByText('1 item', {}, WAIT);
  await press('Back');
  await press('Back');
  await press(/Export/);
  await press('Export file');
  await screen.findByText(/^Exported 3 shots/, {}, WAIT);
  expect(JSON.parse(shareSheet.received[0].bytes).data.beans.map(({ name }) => name)).toEqual([
    'Huila Décaf',
    'House Blend',
  ]);
});
