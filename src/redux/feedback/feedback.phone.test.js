import { existsSync, readdirSync, rmSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { composeAsync } from 'expo-mail-composer';
import { Platform } from 'react-native';
import FormData from 'react-native/Libraries/Network/FormData';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import RNFS from 'react-native-fs';

import { everythingErased } from '@/redux/app/erasing';
import { buildSettings } from '@/redux/device/buildSettings';
import { device } from '@/redux/device/device';
import { describeProblem } from '@/redux/model/problems/problems';
import { EMPTY_DRAFT } from '@/redux/model/records/feedback';
import { createStore } from '@/redux/store';
import { startFeedbackServer } from '@/testing/feedbackServer.cjs';
import { MANIPULATOR_FOLDER, unreleased } from '@/testing/phone/fakeImageManipulator';
import { GALLERY, photoCopies, pickerRefuses, userPicks } from '@/testing/phone/fakeImagePicker';
import { feedbackEdited } from './feedbackSlices';
import { addScreenshots } from './screenshots';
import { mailFeedback, readFeedbackSetup, sendFeedback } from './sending';

// axios runs on React Native's own XMLHttpRequest and FormData, down to a real socket.
jest.mock('react-native/Libraries/Network/RCTNetworking', () => require('@/testing/phone/fakeNetworking'));
Object.assign(globalThis, { FormData, XMLHttpRequest });

const FOLDER = `${RNFS.DocumentDirectoryPath}/feedback`;
const SCREENSHOT = { width: 1200, height: 2400 };
const ICON = { width: 64, height: 64 };
const MESSAGE = 'Grüße ☕';

let server;
let store;

async function startApp() {
  store = createStore({ device });
  await store.stored;
}

const draft = () => store.getState().feedbackDraft;
const toast = () => store.getState().toast.message;
const filesIn = (folder) => (existsSync(folder) ? readdirSync(folder) : []);

function attach(...photos) {
  userPicks(photos);
  return store.dispatch(addScreenshots());
}

async function deliver(thunk) {
  const { diagnostics } = await store.dispatch(readFeedbackSetup());
  await store.dispatch(thunk(diagnostics));
}

beforeEach(async () => {
  server = await startFeedbackServer();
  Object.assign(buildSettings, { EXPO_PUBLIC_FEEDBACK_URL: server.url, EXPO_PUBLIC_FEEDBACK_EMAIL: 'a@example.com' });
  await AsyncStorage.clear();
  for (const folder of [FOLDER, GALLERY]) rmSync(folder, { recursive: true, force: true });
  await startApp();
  store.dispatch(feedbackEdited({ message: MESSAGE }));
});

afterEach(() => server.stop());

describe('Send', () => {
  test('two taps post once, without cookies, and success clears the draft and its files', async () => {
    await attach(SCREENSHOT, ICON);
    await Promise.all([deliver(sendFeedback), deliver(sendFeedback)]);

    expect(toast()).toMatch('Feedback sent');
    expect(server.requests).toHaveLength(1);
    const [{ headers, parts }] = server.requests;
    expect(headers.cookie).toBeUndefined();
    expect(parts.map(({ name }) => name)).toEqual(['message', 'diagnostics', 'screenshot', 'screenshot']);
    expect(parts[0].text).toBe(MESSAGE);
    expect(JSON.parse(parts[1].text)).toMatchObject({
      ...Platform.select({
        ios: { os: 'iOS 26.1', deviceModel: 'iPhone 16' },
        android: { os: 'Android 16', deviceModel: 'Pixel 9' },
      }),
      locale: 'en-GB',
    });
    expect(parts.slice(2).map(({ mimeType, bytes }) => [mimeType, JSON.parse(bytes)])).toEqual([
      ['image/jpeg', { width: 800, height: 1600, format: 'jpeg' }],
      ['image/jpeg', { ...ICON, format: 'jpeg' }],
    ]);
    expect([draft(), filesIn(FOLDER)]).toEqual([EMPTY_DRAFT, []]);
  });

  const addressIs = (address) => () => (buildSettings.EXPO_PUBLIC_FEEDBACK_URL = address());

  test.each([
    ['The server answered with error 500.', () => (server.status = 500), 1],
    ['The server answered with a redirect', () => (server.status = 302), 1],
    ['The device is offline', () => server.stop(), 0],
    ['This build has no feedback address.', addressIs(() => ''), 0],
    ['is not an HTTPS address.', addressIs(() => server.url.replace('http', 'ftp')), 0],
    ['Screenshot 1 can no longer be read.', () => rmSync(FOLDER, { recursive: true }), 0],
  ])('"%s" keeps the draft, and the cause, across a restart', async (cause, arrange, requests) => {
    await attach(SCREENSHOT);
    const before = draft();
    await arrange();
    await deliver(sendFeedback);

    expect(toast()).toMatch(cause);
    expect(server.requests).toHaveLength(requests);
    await startApp();
    expect({ ...draft(), failure: null }).toEqual(before);
    expect(describeProblem(draft().failure.problem)).toMatch(cause);
  });

  test('a kill before the answer leaves a trace, and a stored cause without words is dropped', async () => {
    server.status = null;
    const sending = deliver(sendFeedback);
    await waitFor(() => expect(server.requests).toHaveLength(1));
    await startApp();
    expect(describeProblem(draft().failure.problem)).toMatch('closed before the server answered');
    server.answer(500);
    await sending;

    await device.keyValues.set('feedbackDraft', {
      ...draft(),
      failure: { ...draft().failure, problem: { code: '?' } },
    });
    await startApp();
    expect(draft()).toMatchObject({ message: MESSAGE, failure: null });
  });

  test('a server that hangs is given up after 20 s', async () => {
    server.status = null;
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const sending = deliver(sendFeedback);
    while (server.requests.length === 0) await new Promise(setImmediate);
    jest.advanceTimersByTime(20_000);
    await sending;
    jest.useRealTimers();

    expect(toast()).toMatch('There was no answer in 20 seconds.');
    expect(draft().message).toBe(MESSAGE);
  });
});

describe('screenshots', () => {
  test('three are kept outside iCloud, temporary copies go, and the gallery is untouched', async () => {
    await attach(ICON);
    await attach(SCREENSHOT, SCREENSHOT, SCREENSHOT);

    expect(draft().imageUris).toHaveLength(3);
    expect(filesIn(FOLDER).sort()).toEqual([...draft().imageUris].sort());
    expect(RNFS.mkdir).toHaveBeenCalledWith(FOLDER, { NSURLIsExcludedFromBackupKey: true });
    expect([photoCopies(), filesIn(MANIPULATOR_FOLDER), [...unreleased]]).toEqual([[], [], []]);
    expect(filesIn(GALLERY)).toHaveLength(Platform.OS === 'android' ? 3 : 2);
  });

  test.each([9, 16])(
    'no copy of a photo stays, of any format, after a pick that works or fails (Android %i)',
    async (android) => {
      userPicks([ICON, { ...ICON, isHeic: true }], { android });
      await store.dispatch(addScreenshots());
      expect([draft().imageUris.length, photoCopies()]).toEqual([2, []]);

      userPicks([{ ...ICON, isBroken: true }], { android });
      await expect(store.dispatch(addScreenshots())).rejects.toThrow();
      expect([filesIn(GALLERY).length, photoCopies()]).toEqual([2, []]);
    },
  );

  test('what is transparent is sent on white, and a long screenshot stays wide enough to read', async () => {
    await attach(
      { ...ICON, colour: [0, 0, 0, 0] },
      { ...ICON, colour: [255, 0, 0, 51] },
      { width: 1080, height: 12_000 },
    );
    await deliver(sendFeedback);
    expect(server.requests[0].parts.slice(2).map(({ bytes }) => JSON.parse(bytes))).toMatchObject([
      { colour: [255, 255, 255] },
      { colour: [255, 204, 204] },
      { width: 720, height: 8000 },
    ]);
    expect([filesIn(MANIPULATOR_FOLDER), [...unreleased]]).toEqual([[], []]);
  });

  test('cancelling is silent, and a refused permission names the way out', async () => {
    pickerRefuses('E_PICKER_CANCELLED');
    await store.dispatch(addScreenshots());
    expect([toast(), draft().imageUris]).toEqual([null, []]);

    pickerRefuses('E_NO_LIBRARY_PERMISSION');
    await expect(store.dispatch(addScreenshots())).rejects.toThrow('system settings');
  });

  test('an unreadable picture does not cost the others', async () => {
    await expect(attach({}, ICON)).rejects.toThrow('not a picture');
    expect(draft().imageUris).toHaveLength(1);
    expect(store.getState().feedbackWork).toBeNull();
  });

  test('a full disk adds nothing to the draft', async () => {
    RNFS.appendFile.mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(attach(ICON)).rejects.toThrow('ENOSPC');
    expect([draft().imageUris, filesIn(FOLDER)]).toEqual([[], []]);
  });
});

describe('system e-mail', () => {
  test('gets the message, the diagnostics and the screenshots, and never clears the draft', async () => {
    await attach(SCREENSHOT);
    const before = draft();
    await deliver(mailFeedback);

    expect(composeAsync).toHaveBeenLastCalledWith({
      recipients: ['a@example.com'],
      subject: 'Espresso Shot Logger feedback',
      body: expect.stringMatching(`^${MESSAGE}\n\nApp version: .*\nSystem: `),
      attachments: [expect.stringMatching(/^file:\/\/.*\.jpg$/)],
    });
    expect([draft(), toast(), server.requests]).toEqual([before, null, []]);
  });

  test('a failure is shown', async () => {
    composeAsync.mockRejectedValueOnce(new Error('Mail services are not available.'));
    await deliver(mailFeedback);
    expect(toast()).toMatch('Mail services are not available. Your draft is kept.');
  });
});

test('erasing everything erases the stored draft', async () => {
  store.dispatch(everythingErased());
  await startApp();
  expect(draft()).toEqual(EMPTY_DRAFT);
});
