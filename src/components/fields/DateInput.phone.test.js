import AndroidDateDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import AndroidTimeDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ThemeProvider } from '@/components/theme/ThemeProvider';
import { DateInput } from './DateInput';

// The field is drawn on its own here, with no navigator around it.
jest.mock('expo-router', () => ({ ...jest.requireActual('expo-router'), useIsFocused: () => true }));

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

/** Android's dialogs each change their own part of the value that they were given, and zero the seconds. */
const answers = (dialog, action, change) =>
  dialog.open.mockImplementationOnce(async ({ value }) => {
    const date = new Date(value);
    change(date);
    return { action, timestamp: date.setSeconds(0, 0) };
  });

async function pickOnAndroid(field, { day, time, cancels }) {
  answers(AndroidDateDialog, cancels && !time ? 'dismissedAction' : 'dateSetAction', (date) =>
    date.setFullYear(...day),
  );
  if (time) answers(AndroidTimeDialog, cancels ? 'dismissedAction' : 'timeSetAction', (date) => date.setHours(...time));
  await press(field);
}

async function pickOnIos(field, { day, time, cancels }) {
  await press(field);
  const calendar = screen.UNSAFE_getByType('RNDateTimePicker');
  expect(calendar.props.mode).toBe(time ? 'datetime' : 'date');
  const date = new Date(calendar.props.date);
  date.setFullYear(...day);
  if (time) date.setHours(...time);
  fireEvent(calendar, 'change', { nativeEvent: { timestamp: date.getTime() } });
  await press(cancels ? 'Close' : 'Done');
  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
}

const pick = Platform.OS === 'android' ? pickOnAndroid : pickOnIos;

function show(props) {
  const onChange = jest.fn();
  render(<DateInput label="Date" onChange={onChange} {...props} />, { wrapper: ThemeProvider });
  return onChange;
}

test('a blank day is picked', async () => {
  const onChange = show({ value: '' });
  await pick('Date: Not set', { day: [2026, 11, 22] });
  expect(onChange.mock.calls).toEqual([['2026-12-22']]);
});

test('a day and a time are picked as one change', async () => {
  const onChange = show({ value: '2026-11-14T07:10', withTime: true });
  await pick('Date: 14 Nov 2026, 07:10', { day: [2026, 9, 31], time: [23, 5] });
  expect(onChange.mock.calls).toEqual([['2026-10-31T23:05']]);
});

test.each([
  ['a day', { value: '2026-11-14' }, {}],
  ['a time, after its day was picked', { value: '2026-11-14T07:10', withTime: true }, { time: [23, 5] }],
])('cancelling %s changes nothing', async (_, props, choice) => {
  const onChange = show(props);
  await pick(/^Date: 14 Nov 2026/, { day: [2026, 9, 31], cancels: true, ...choice });
  expect(onChange).not.toHaveBeenCalled();
});
