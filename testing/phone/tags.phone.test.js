import { act, configure, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { tap, type, wait } from './user';

configure({ asyncUtilTimeout: 20_000 });

const chip = (name, checked) => screen.findByRole('checkbox', { name, checked });

test('a typed setup tag carries over, a tap takes it off, and the shot says so', async () => {
  renderRouter('./src/navigations');
  await tap('Add bean');
  await type('Name', 'Nyeri AA');
  await tap('Save');
  await tap('New shot');
  await type('Yield', '36');
  await tap('Add tag');
  await type('New tag', 'WDT, Puck screen');
  await tap('Add');
  await chip('Puck screen', true);
  await tap('Save');

  await screen.findByText('No previous shot');
  wait(60_000);
  await tap('Duplicate');
  const carried = await chip('WDT', true);
  await act(async () => fireEvent.press(carried));
  await chip('WDT', false);
  await type('Yield', '36');
  await tap('Save');
  expect(await screen.findByLabelText(/^From the previous shot: −\sWDT$/)).toBeOnTheScreen();
});
