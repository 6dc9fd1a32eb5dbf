import { act, configure, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import { upsertRecords } from '@/redux/database/tables';
import { getAppStore } from '@/redux/start/appStore';
import { contextOf } from '@/redux/transfer/job/jobContext';
import { openLastSaved } from '@/redux/transfer/recovery/lastSaved';
import { aBean, aShot } from '@/testing/records';

configure({ asyncUtilTimeout: 20_000 });

test('each save is appended to a change file unasked, and reads back', async () => {
  renderRouter('./src/navigations');
  await screen.findByText('Add a bean to start');
  const store = getAppStore();
  const { database, device } = store.dispatch((_dispatch, _getState, services) => services);
  const savedShots = async () => [...(await openLastSaved(contextOf(store.getState(), device))).changes.shots.values()];

  await act(() => database.write((sql) => upsertRecords(sql, 'beans', [aBean()])));
  const shots = [aShot({ id: 'a', notes: 'Süß ☕' }), aShot({ id: 'b' })];
  for (const [index, shot] of shots.entries()) {
    await act(() => database.write((sql) => upsertRecords(sql, 'shots', [shot])));
    await waitFor(async () => expect(await savedShots()).toEqual(shots.slice(0, index + 1)));
  }
});
