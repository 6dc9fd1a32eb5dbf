import { configure, renderRouter } from 'expo-router/testing-library';
import { TextInput } from 'react-native';

import { isScreenCovered } from '@/testing/phone/fakeModal';
import { tap, type, wait } from '@/testing/phone/user';

configure({ asyncUtilTimeout: 20_000 });

test('"Use time" focuses Yield once the system has taken the sheet away', async () => {
  renderRouter('./src/navigations');
  await tap('Add bean');
  await type('Name', 'Nyeri AA');
  await tap('Save');
  await tap('New shot');
  await tap('Timer');
  await tap('Start');
  wait(2000);

  const focused = [];
  jest.spyOn(TextInput.prototype, 'focus').mockImplementation(function focus() {
    focused.push({ name: this.props['aria-label'] ?? this.props.accessibilityLabel, isCovered: isScreenCovered() });
  });
  await tap('Use time');
  wait(1000);
  expect(focused).toEqual([{ name: 'Yield (g)', isCovered: false }]);
});
