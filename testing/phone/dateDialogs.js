// A user at the system's date pickers, which show the clock of the system's zone.
import AndroidDateDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import AndroidTimeDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

const press = (name) => act(async () => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)));

/** `YYYY-MM-DD HH:mm:ss`. */
const clockAt = (time) => Intl.DateTimeFormat('sv', { dateStyle: 'short', timeStyle: 'medium' }).format(time);
const asUtc = (clock) => Date.parse(`${clock.replace(' ', 'T')}Z`);

/** A picker changes its own part of the time that it was given, and zeroes the seconds. */
function turn(time, { day = clockAt(time).slice(0, 10), clock = clockAt(time).slice(11, 16) }) {
  const wanted = asUtc(`${day} ${clock}`);
  const corrected = (guess) => guess + wanted - asUtc(clockAt(guess));
  return corrected(corrected(wanted));
}

async function pickOnAndroid(field, { day, clock, cancels }) {
  const answers = (dialog, action, change) =>
    dialog.open.mockImplementationOnce(async ({ value }) => ({ action, timestamp: turn(value, change) }));
  answers(AndroidDateDialog, cancels && !clock ? 'dismissedAction' : 'dateSetAction', { day });
  if (clock) answers(AndroidTimeDialog, cancels ? 'dismissedAction' : 'timeSetAction', { clock });
  await press(field);
  return clockAt(AndroidDateDialog.open.mock.lastCall[0].value);
}

async function pickOnIos(field, { day, clock, cancels }) {
  await press(field);
  const calendar = await waitFor(() => screen.UNSAFE_getByType('RNDateTimePicker'));
  const { mode, date } = calendar.props;
  expect(mode).toBe(clock ? 'datetime' : 'date');
  fireEvent(calendar, 'change', { nativeEvent: { timestamp: turn(date, { day, clock }) } });
  await press(cancels ? 'Close' : 'Done');
  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
  return clockAt(date);
}

/** Picks a `day`, and maybe a `clock` time, in the field of this name. Resolves to what the picker opened with. */
export const pickDate = Platform.OS === 'android' ? pickOnAndroid : pickOnIos;
