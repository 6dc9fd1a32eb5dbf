// The pickers where the screens have them, and dates after a journey.
import { act, configure, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { getAppStore } from '@/redux/start/appStore';
import { backupOf } from '@/testing/backupOf';
import { seededLog } from '@/testing/seededLog';
import { openSqlite } from '@/testing/sqliteDriver';
import { pickDate } from './dateDialogs';
import { picker } from './fakeDocumentPicker';
import RNFS from './fakeFs';
import { layOut } from './fakeLayout';
import { system } from './fakeLocalization';

configure({ asyncUtilTimeout: 20_000 });

const openAt = (initialUrl) => renderRouter('./src/navigations', { initialUrl });

async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

const log = seededLog({ shots: 3, beans: 1 });
const [bean, machine, grinder, basket] = [log.beans[0], log.machines[0], log.grinders[0], log.baskets[0]];
const ITEMS = { Bean: bean, Machine: machine, Grinder: grinder, Basket: basket };
log.shots.forEach((shot, index) =>
  Object.assign(shot, {
    machineId: log.machines[Math.min(index, 1)].id,
    grinderId: grinder.id,
    basketId: basket.id,
    pulledAt: `2025-03-0${index + 1}T08:00:00.000Z`,
    utcOffsetMinutes: 60,
  }),
);

const expectCount = async (count) => expect(await screen.findByText(count)).toBeOnTheScreen();

beforeAll(async () => {
  // Made during a render, the store would keep the ticks of that render's fake clock.
  getAppStore();
  layOut({ width: 411.43, height: 914.29, scale: 2.625 }, { x: 17, y: 300, width: 119.14, height: 50 });
  picker.choice = { name: 'backup.json', bytes: backupOf(log) };
  openAt('/import');
  for (const name of ['Choose file', 'Replace', 'Confirm']) await press(name);
  await screen.findByText('Import complete');
  screen.unmount();
});

test.each([
  ['by touch', false],
  ['with a screen reader', true],
])("History's filter takes each picker and both dates, %s", async (_, hasScreenReader) => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(hasScreenReader);
  openAt('/history');
  await expectCount('3 shots');
  await press(/^Filter/);
  await screen.findByRole('button', { name: 'Apply' });
  await pickDate(/^First date/, { day: '2025-03-01' });
  await pickDate(/^Last date/, { day: '2025-03-02' });
  await press('Apply');
  await expectCount('2 shots');

  await press(/^Filter/);
  for (const [label, { name }] of Object.entries(ITEMS)) {
    await press(`${label}: Any`);
    await press(new RegExp(name), 'radio');
    expect(screen.getByRole('button', { name: new RegExp(`^${label}: ${name}`) })).toBeOnTheScreen();
  }
  await press('Apply');
  await expectCount('1 shot');
  await press(/^Filter/);
  await press('Clear');
});

test("a shot after a journey has the system's offset, and is still in 7 days after the journey back", async () => {
  openAt('/');
  await screen.findByRole('button', { name: 'New shot' });
  // Its clocks are a whole day ahead of Honolulu's.
  system.timeZone = 'Pacific/Kiritimati';
  jest.setSystemTime(new Date().setUTCHours(24 + 11));
  await press('New shot');
  await press('Save');
  await screen.findByRole('button', { name: 'Duplicate' });
  const { connection } = openSqlite(`${RNFS.DocumentDirectoryPath}/database/espresso-log.db`);
  const last = connection.prepare('SELECT utcOffsetMinutes FROM shots ORDER BY pulledAt DESC').get();
  expect(last).toEqual({ utcOffsetMinutes: 840 });
  const now = Date.now();
  screen.unmount();

  openAt('/history');
  system.timeZone = 'Pacific/Honolulu';
  jest.setSystemTime(now + 4 * 3_600_000);
  await expectCount('4 shots');
  await press(/^Filter/);
  await press('7 days', 'radio');
  await press('Apply');
  await expectCount('1 shot');
});
