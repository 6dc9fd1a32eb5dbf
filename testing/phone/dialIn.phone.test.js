import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { act, configure, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, Share } from 'react-native';

import { openSqlite } from '@/testing/sqliteDriver';
import RNFS from './fakeFs';
import { tap, toggle, type, wait } from './user';

configure({ asyncUtilTimeout: 20_000 });

const markBest = () => toggle('Personal best', true);
const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const goTo = (state) =>
  act(() => AppState.addEventListener.mock.calls.forEach(([event, listener]) => event === 'change' && listener(state)));

test('acceptance checks 1 to 6, with a failed save, the back button and the share sheet', async () => {
  AppState.addEventListener.mockReturnValue({ remove() {} });
  renderRouter('./src/navigations');
  await expectText('Add a bean to start');
  await tap('Add bean');
  await type('Name', 'Nyeri AA');
  await tap('Save');

  await tap('New shot');
  await type('Dose', '18');
  await type('Yield', '36');
  await tap('Timer');
  await tap('Start');
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  wait(2000);
  goTo('inactive');
  wait(1000);
  goTo('background');
  wait(5000);
  goTo('active');
  await expectText('Paused: app left foreground');
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  await tap('Use time');
  expect(screen.getByLabelText('Time (s)')).toHaveDisplayValue('3.0');
  await tap('Save');
  await expectText('No personal best marked');
  await expectText('1:2.00');
  await markBest();
  await expectText('This is the marked personal best');

  await tap('Duplicate');
  await type('Dose', '18,5');
  act(() => router.back());
  await tap('Keep editing');

  const { connection } = openSqlite(`${RNFS.DocumentDirectoryPath}/database/espresso-log.db`);
  connection.exec(
    "CREATE TRIGGER no_room BEFORE INSERT ON shots BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END",
  );
  await tap('Save');
  await expectText('Not saved. The device is out of storage space.');
  expect(screen.getByLabelText('Dose (g)')).toHaveDisplayValue('18,5');
  connection.exec('DROP TRIGGER no_room');

  await tap('Save');
  expect(await screen.findAllByText('Dose +0.5 g')).toHaveLength(3);
  await markBest();
  await tap('Replace');
  await expectText('This is the marked personal best');
  expect(connection.prepare('SELECT doseG, timeS, isPersonalBest FROM shots ORDER BY doseG').all()).toEqual([
    { doseG: 18, timeS: 3, isPersonalBest: 0 },
    { doseG: 18.5, timeS: null, isPersonalBest: 1 },
  ]);

  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  await tap('Share');
  await tap('Share recipe');
  expect(Share.share).toHaveBeenCalledWith({ message: 'Nyeri AA\nDose 18.5 g' });
  expect(screen.queryByText('Recipe copied')).toBeNull();
});
