import { act, configure, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { fileOf } from '@/redux/model/values/byteFile';
import { getAppStore } from '@/redux/start/appStore';
import { applyImport, previewImport } from '@/redux/transfer/import/importThunks';
import { openImport } from '@/redux/transfer/import/openImport';
import { backupOf } from '@/testing/backupOf';
import { seededLog } from '@/testing/seededLog';
import Share, { shareSheet } from './fakeShare';

configure({ asyncUtilTimeout: 20_000 });

const isAndroid = Platform.OS === 'android';

async function press(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => void fireEvent.press(button));
}

test('a cancelled share is no backup, a saved one is, and Android’s user is asked which it was', async () => {
  const { dispatch } = getAppStore();
  const file = fileOf([Buffer.from(backupOf(seededLog({ shots: 21, beans: 2 })))]);
  const preview = await dispatch(previewImport(await dispatch(openImport({ name: 'log.json', file })), {}));
  await dispatch(applyImport(preview, 'merge'));
  renderRouter('./src/navigations');

  shareSheet.isDismissed = true;
  await press('Export a backup');
  if (isAndroid) await press('Not saved');
  await screen.findByRole('button', { name: 'Export a backup', disabled: false });
  expect(Share.open).toHaveBeenCalledTimes(1);
  expect(screen.getByText('21 shots not backed up')).toBeOnTheScreen();
  expect(screen.queryByText(/^Exported|Was the file saved/)).toBeNull();

  shareSheet.isDismissed = false;
  await press('Export a backup');
  if (isAndroid) await press('Saved');
  await screen.findByText(/^Exported 21 shots/);
  await act(async () => void fireEvent.press(screen.getByRole('tab', { name: 'Settings' })));
  await screen.findByText(/^Last backup: Today, .* 0 shots since/);
  expect(screen.queryByText(/not backed up/, { includeHiddenElements: true })).toBeNull();
});
