import { createStore } from '@/redux/store';
import { createNodeDevice } from '@/testing/nodeDevice';
import { preferencesChanged } from './preferencesSlice';

async function start(stored) {
  const device = createNodeDevice({ stored });
  const store = createStore({ device });
  await store.stored;
  return { ...store, device };
}

test('a damaged preference or draft costs only itself', async () => {
  const stored = new Map([
    ['preferences', '{"tempUnit":"F","decimals":7}'],
    ['feedbackDraft', '{"message":'],
  ]);
  const state = (await start(stored)).getState();
  expect(state).toMatchObject({ preferences: { tempUnit: 'F', decimals: 1 } });
  expect(state.toast.message).toMatch(/could not be read/);
});

test('a preference that cannot be stored says so', async () => {
  const { dispatch, getState, device } = await start(new Map());
  device.keyValues.set = () => Promise.reject(new Error('QuotaExceededError'));
  dispatch(preferencesChanged({ decimals: 2 }));
  await device.nextTurn();
  expect(getState().toast.message).toMatch(/could not be stored. The device is out of storage space/);
});
