import { router } from 'expo-router';
import { act, configure, renderRouter, screen } from 'expo-router/testing-library';

import { radio } from '@/testing/phone/fakeBleManager';
import { tap, type } from '@/testing/phone/user';
import { gramsAt } from '@/testing/scales/pours.mjs';
import { StandInScale } from '@/testing/scales/standIn.mjs';

configure({ asyncUtilTimeout: 20_000 });

async function pass(seconds) {
  for (let step = 0; step < seconds * 10; step += 1) await act(async () => jest.advanceTimersByTime(100));
}

test('after Connect in Settings, a shot takes three taps', async () => {
  const scale = new StandInScale('BOOKOO_SC 1042', { hertz: 5 });
  radio.nearby.push(scale);
  renderRouter('./src/navigations');
  await tap('Add bean');
  await type('Name', 'Nyeri AA');
  await tap('Save');
  await screen.findByRole('button', { name: 'New shot' });
  act(() => router.navigate('/settings'));
  await tap(/^Scale/);
  expect(radio.asked).toEqual([]);
  await tap('Connect');
  await pass(5);
  await tap('Done');
  act(() => router.navigate('/'));

  await tap('New shot');
  await tap('Start');
  const startedAt = Date.now();
  scale.load = () => gramsAt((Date.now() - startedAt) / 1000, { dripS: 2, stages: [[6, 6]] });
  await pass(13);
  await tap('Save');
  expect(await screen.findByLabelText('Time on the curve')).toBeOnTheScreen();
  expect(screen.getAllByText('36.0 g')).not.toEqual([]);
});
