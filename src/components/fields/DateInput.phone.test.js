import { render } from '@testing-library/react-native';

import { ThemeProvider } from '@/components/theme/ThemeProvider';
import { systemOffsets } from '@/redux/device/timeZone';
import { setDeviceOffsets } from '@/redux/model/values/time';
import { pickDate } from '@/testing/phone/dateDialogs';
import { system } from '@/testing/phone/fakeLocalization';
import { DateInput } from './DateInput';

// The field is drawn on its own here, with no navigator around it.
jest.mock('expo-router', () => ({ ...jest.requireActual('expo-router'), useIsFocused: () => true }));

function show(props) {
  const onChange = jest.fn();
  render(<DateInput label="Date" onChange={onChange} {...props} />, { wrapper: ThemeProvider });
  return onChange;
}

test('a blank day is picked', async () => {
  const onChange = show({ value: '' });
  await pickDate('Date: Not set', { day: '2026-12-22' });
  expect(onChange.mock.calls).toEqual([['2026-12-22']]);
});

test('a day and a time are picked as one change', async () => {
  const onChange = show({ value: '2026-11-14T07:10', withTime: true });
  await pickDate('Date: 14 Nov 2026, 07:10', { day: '2026-10-31', clock: '23:05' });
  expect(onChange.mock.calls).toEqual([['2026-10-31T23:05']]);
});

test.each([
  ['a day', { value: '2026-11-14' }, {}],
  ['a time, after its day was picked', { value: '2026-11-14T07:10', withTime: true }, { clock: '23:05' }],
])('cancelling %s changes nothing', async (_, props, choice) => {
  const onChange = show(props);
  await pickDate(/^Date: 14 Nov 2026/, { day: '2026-10-31', cancels: true, ...choice });
  expect(onChange).not.toHaveBeenCalled();
});

test('after a journey, the picker opens on the value and gives back what it shows', async () => {
  setDeviceOffsets(systemOffsets());
  system.timeZone = 'Pacific/Chatham';
  jest.useFakeTimers({ now: Date.now() + 3_600_000 });
  const onChange = show({ value: '2026-11-14T07:10', withTime: true });
  expect(await pickDate(/^Date: 14 Nov 2026/, { day: '2026-11-13', clock: '00:30' })).toBe('2026-11-14 07:10:00');
  expect(onChange.mock.calls).toEqual([['2026-11-13T00:30']]);
});
