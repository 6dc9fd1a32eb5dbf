// What a screen reader says without being asked.
import { act, configure, renderRouter, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform } from 'react-native';

import { toastShown } from '@/redux/app/toastSlice';
import { getAppStore } from '@/redux/start/appStore';
import { hostAncestors } from './hostTree';
import { tap, type } from './user';

configure({ asyncUtilTimeout: 20_000 });

/** Android reads a live region only on a View, and only on one that it keeps (View.js, ViewShadowNode.cpp). */
const isLiveRegion = ({ type, props }) =>
  type === 'View' && props['aria-live'] === 'polite' && props.collapsable === false;

async function timesAnnounced(text) {
  const shown = await screen.findByText(text);
  if (Platform.OS === 'android') return hostAncestors(shown).filter(isLiveRegion).length;
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.filter(([said]) => said.match(text)).length;
}

beforeAll(() => getAppStore().stored);

test('a refused save, its field’s error and a toast are each announced once', async () => {
  renderRouter('./src/navigations');
  await tap('Add bean');
  await type('Name', 'Nyeri AA');
  await tap('Save');
  await tap('New shot');
  await type('Dose', '1800');
  await tap('Save');
  await type('Yield', '36');
  expect(await timesAnnounced(/^Not saved/)).toBe(1);
  expect(await timesAnnounced(/^Dose must be a number/)).toBe(1);

  act(() => void getAppStore().dispatch(toastShown('Recipe copied')));
  expect(await timesAnnounced('Recipe copied')).toBe(1);
});
