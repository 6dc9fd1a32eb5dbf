// Languages and formats with only the Intl that Hermes has, to which language.js cuts Node's down.
import AndroidDateDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import AndroidTimeDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { act, configure, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import PluralRules from 'intl-pluralrules/plural-rules';
import { AppState, Platform } from 'react-native';

import { chooseLanguage, followLocale } from '@/redux/app/localeSlices';
import { formatDay, formatWallClock } from '@/redux/model/display/dateText';
import { countOf } from '@/redux/model/values/countOf';
import { formatNumber } from '@/redux/model/values/numbers';
import { getAppStore } from '@/redux/start/appStore';
import { backupOf } from '@/testing/backupOf';
import { seededLog } from '@/testing/seededLog';
import { pickDate } from './dateDialogs';
import { picker } from './fakeDocumentPicker';
import { layOut } from './fakeLayout';
import { system } from './fakeLocalization';

configure({ asyncUtilTimeout: 20_000 });

/** Changes the phone's settings. `marks` are those for grouping and for decimals. */
function setPhone(
  languageTag,
  { marks: [digitGroupingSeparator, decimalSeparator] = ',.', hours = 24, firstWeekday = 2 } = {},
) {
  const parts = languageTag.split('-');
  const [languageCode, regionCode] = [parts[0], parts.at(-1)];
  system.locales = [
    { languageTag, languageCode, regionCode, digitGroupingSeparator, decimalSeparator, temperatureUnit: 'celsius' },
  ];
  system.calendar = { uses24hourClock: hours === 24, firstWeekday };
}

function startWith(...settings) {
  setPhone(...settings);
  return getAppStore().dispatch(followLocale());
}

async function press(name) {
  const control = await screen.findByRole('button', { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

/** Releases of ICU differ in the space before "PM". */
const plain = (text) => text.replace(/\s/g, ' ');

beforeAll(() => getAppStore().stored);

test("Intl has Hermes's three formatters, and the app's own plural rules", () => {
  expect(Object.getOwnPropertyNames(Intl).sort()).toEqual([
    'Collator',
    'DateTimeFormat',
    'NumberFormat',
    'PluralRules',
    'getCanonicalLocales',
  ]);
  expect(Intl.PluralRules).toBe(PluralRules);
  expect(new Intl.NumberFormat().formatToParts).toBeUndefined();
});

test('Polish counts take each of their three forms', async () => {
  await startWith('pl-PL', { marks: ' ,' });
  expect([0, 1, 2, 5, 12, 22, 112, 1002, 100_000].map((count) => countOf(count, 'shots'))).toEqual([
    '0 shotów',
    '1 shot',
    '2 shoty',
    '5 shotów',
    '12 shotów',
    '22 shoty',
    '112 shotów',
    '1 002 shoty',
    '100 000 shotów',
  ]);
});

test.each([
  ['en-US', ',.', 'Nov 14, 2026', '1,234.5', '1,234 shots'],
  ['en-GB', ',.', '14 Nov 2026', '1,234.5', '1,234 shots'],
  ['de-DE', '.,', '14. Nov. 2026', '1.234,5', '1.234 Bezüge'],
  ['de-CH', '’.', '14. Nov. 2026', '1’234.5', '1’234 Bezüge'],
  ['pl-PL', ' ,', '14 lis 2026', '1 234,5', '1 234 shoty'],
  ['ja-JP', ',.', '2026年11月14日', '1,234.5', '1,234ショット'],
  ['zh-Hans-CN', ',.', '2026年11月14日', '1,234.5', '1,234 次萃取'],
  // The app has no Swedish.
  ['sv-SE', ' ,', '14 Nov 2026', '1 234,5', '1 234 shots'],
])('%s writes its own dates and numbers', async (tag, marks, ...written) => {
  await startWith(tag, { marks });
  expect([formatDay('2026-11-14'), formatNumber(1234.5, 1), countOf(1234, 'shots')].map(plain)).toEqual(written);
});

test.each([
  ['en-US', 12, ['12:30 AM', '12:30 PM', '7:05 PM']],
  ['en-US', 24, ['00:30', '12:30', '19:05']],
  ['en-GB', 12, ['12:30 am', '12:30 pm', '7:05 pm']],
  ['de-DE', 12, ['12:30 AM', '12:30 PM', '7:05 PM']],
  ['de-DE', 24, ['00:30', '12:30', '19:05']],
])("in %s, the clock has the phone's %i hours", async (tag, hours, clocks) => {
  await startWith(tag, { hours });
  const written = ['00:30', '12:30', '19:05'].map((time) => plain(formatWallClock(`2026-11-14T${time}`)));
  expect(written.map((text) => text.split(', ').at(-1))).toEqual(clocks);
});

test('the screens and the date picker follow settings that change while the app is away', async () => {
  await startWith('pl-PL', { marks: ' ,' });
  layOut({ width: 390, height: 844, scale: 3 }, { x: 17, y: 300, width: 120, height: 50 });
  const log = seededLog({ shots: 22, beans: 1, until: Date.UTC(2025, 2, 14, 18, 5) });
  Object.assign(log.shots.at(-1), { utcOffsetMinutes: 60, doseG: 18.5 });
  picker.choice = { name: 'backup.json', bytes: backupOf(log) };
  renderRouter('./src/navigations', { initialUrl: '/import' });
  await press('Wybierz plik');
  expect(await screen.findByText('22 shoty')).toBeOnTheScreen();
  for (const name of ['Zastąp', 'Potwierdź', 'Otwórz Historię']) await press(name);
  await act(async () => fireEvent.press(await screen.findByRole('tab', { name: 'Dziennik' })));
  expect(await screen.findAllByText(/14 mar 2025, 19:05/)).not.toEqual([]);
  expect(screen.getAllByText(/^18,5\sg$/)).not.toEqual([]);

  setPhone('en-US', { hours: 12, firstWeekday: 1 });
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([type, listener]) => type === 'change' && listener('active')),
  );
  expect(await screen.findAllByText(/Mar 14, 2025, 7:05\sPM/)).not.toEqual([]);
  expect(screen.getAllByText(/^18\.5\sg$/)).not.toEqual([]);

  await press('New shot');
  await screen.findByRole('button', { name: /^Pulled at/ });
  await pickDate(/^Pulled at/, { day: '2025-03-15', clock: '12:30' });
  expect(screen.getByRole('button', { name: /^Pulled at: Mar 15, 2025, 12:30\sPM$/ })).toBeOnTheScreen();
  // iOS's picker has no such options.
  const told = [
    AndroidDateDialog.open.mock.lastCall?.[0].firstDayOfWeek,
    AndroidTimeDialog.open.mock.lastCall?.[0].is24Hour,
  ];
  expect(told).toEqual(Platform.OS === 'android' ? [0, false] : [undefined, undefined]);
});

test("the number pad's button and the calendar speak the language that was chosen in the app", async () => {
  await startWith('en-US', { hours: 24 });
  await getAppStore().dispatch(chooseLanguage('de'));
  renderRouter('./src/navigations', { initialUrl: '/shot-editor' });
  const buttonOf = async (field) => (await screen.findByLabelText(field)).props.inputAccessoryViewButtonLabel;
  expect([await buttonOf('Dosis (g)'), await buttonOf('Zeit (s)')]).toEqual(['Weiter', 'Fertig']);

  AndroidDateDialog.open.mockResolvedValueOnce({ action: 'dismissedAction' });
  await press(/^Bezogen am/);
  if (Platform.OS === 'ios') {
    const calendar = await waitFor(() => screen.UNSAFE_getByType('RNDateTimePicker'));
    expect(calendar.props.locale).toBe('de-US-u-hc-h23');
  } else {
    const { positive, negative } = AndroidDateDialog.open.mock.lastCall[0].dialogButtons;
    expect([positive.label, negative.label]).toEqual(['Fertig', 'Abbrechen']);
  }
});
