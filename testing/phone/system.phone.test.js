// How the app meets the system: the keyboard, the back button and iCloud.
import { existsSync, readdirSync } from 'node:fs';

import { act, configure, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, KeyboardAvoidingView, Modal, Platform } from 'react-native';

import { files } from '@/redux/device/files';
import { pickDocuments } from '@/redux/device/pickDocument';
import { addScreenshots } from '@/redux/feedback/screenshots';
import { getAppStore } from '@/redux/start/appStore';
import { eraseEverything } from '@/redux/transfer/recovery/deleteThunks';
import { takeManualSnapshot } from '@/redux/transfer/snapshots/snapshotThunks';
import { picker, PICKER_CACHE } from './fakeDocumentPicker';
import RNFS from './fakeFs';
import ImagePicker, { photoCopies, userPicks } from './fakeImagePicker';

configure({ asyncUtilTimeout: 20_000 });

const emit = (...event) => act(async () => DeviceEventEmitter.emit(...event));

test('everything in Documents is in a folder that is kept out of iCloud', async () => {
  userPicks([{ width: 64, height: 64 }]);
  await getAppStore().dispatch(addScreenshots());
  await getAppStore().dispatch(takeManualSnapshot());

  const folders = readdirSync(RNFS.DocumentDirectoryPath).sort();
  expect(folders).toEqual(expect.arrayContaining(['copies', 'database', 'feedback', 'marker', 'scratch', 'snapshots']));
  for (const folder of folders) {
    expect(RNFS.mkdir).toHaveBeenCalledWith(`${RNFS.DocumentDirectoryPath}/${folder}`, {
      NSURLIsExcludedFromBackupKey: true,
    });
  }
});

test('erasing every copy erases the photos that a kill left with the picker', async () => {
  userPicks([{ width: 64, height: 64, isHeic: true }]);
  await ImagePicker.openPicker({});
  expect(photoCopies()).not.toEqual([]);
  await getAppStore().dispatch(eraseEverything());
  expect(photoCopies()).toEqual([]);
});

test('erasing every copy erases what a kill left of a picked file, and of a text that was being hashed', async () => {
  picker.choice = { name: 'Backup.json', bytes: 'A private remark' };
  await pickDocuments();
  await files.write('scratch', 'left', Buffer.from('A private remark'));
  await getAppStore().dispatch(eraseEverything());
  expect([PICKER_CACHE, `${RNFS.DocumentDirectoryPath}/scratch`].filter(existsSync)).toEqual([]);
});

test("a screen's main button stays above the keyboard", async () => {
  renderRouter('./src/navigations', { initialUrl: '/feedback' });
  await screen.findByRole('button', { name: 'Send' });
  const frame = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).findByType('View');
  fireEvent(frame, 'layout', { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } } });

  await emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', { endCoordinates: { screenY: 544 } });
  expect(frame).toHaveStyle({ paddingBottom: 300 });
  expect(frame).toContainElement(screen.getByRole('button', { name: 'Send' }));
});

if (Platform.OS === 'android') {
  test('the back button asks before a form is lost, and then closes only the question', async () => {
    renderRouter('./src/navigations');
    fireEvent.press(await screen.findByRole('button', { name: 'Add bean' }));
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Nyeri AA');

    await emit('hardwareBackPress');
    expect(screen.getByText('Discard unsaved changes?')).toBeOnTheScreen();
    // While a dialog is open, Android sends the button to it.
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(screen.queryByText('Discard unsaved changes?')).toBeNull();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nyeri AA');
  });
}
