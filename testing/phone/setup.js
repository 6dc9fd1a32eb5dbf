// Fakes for the phone's native edge. Everything above it is the app's own code, on real SQLite and real files.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-sqlite', () => require('./fakeExpoSqlite'));
jest.mock('react-native-fs', () => require('./fakeFs'));
jest.mock('expo-file-system', () => require('./fakeExpoFileSystem'));
jest.mock('react-native-share', () => require('./fakeShare'));
jest.mock('expo-document-picker', () => require('./fakeDocumentPicker'));
jest.mock('expo-crypto', () => require('./fakeExpoCrypto'));
jest.mock('expo-localization', () => require('./fakeLocalization'));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-haptics', () => ({ impactAsync: async () => {} }));
jest.mock('react-native-image-crop-picker', () => require('./fakeImagePicker'));
jest.mock('expo-image-manipulator', () => require('./fakeImageManipulator'));
jest.mock('expo-mail-composer', () => require('./fakeMailComposer'));
jest.mock('expo-device', () =>
  process.env.EXPO_OS === 'ios'
    ? { osName: 'iOS', osVersion: '26.1', modelName: 'iPhone 16' }
    : { osName: 'maker/phone:16/BP2A.250605:user/release-keys', osVersion: '16', modelName: 'Pixel 9' },
);
// The date picker's own JavaScript runs, above Android's dialogs.
for (const dialog of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${dialog}`, () => ({ open: jest.fn() }));
}
jest.mock('react-native/Libraries/Modal/Modal', () => require('./fakeModal'));
// A phone's views have this method, and Jest's lack it.
require('react-native').View.prototype.getBoundingClientRect = () => ({ top: 0 });
