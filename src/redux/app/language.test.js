import { createStore } from '@/redux/store';
import { backupOf } from '@/testing/backupOf';
import { freshApps } from '@/testing/freshApps';
import { createNodeDevice } from '@/testing/nodeDevice';
import { preferencesChanged } from './preferencesSlice';

const { openApp } = freshApps();

test('a backup carries the language, which Replace takes unless the file names none', async () => {
  const [first, second] = [await openApp(), await openApp()];
  const loadCatalogue = jest.fn(async () => null);
  Object.assign(second.device, { loadCatalogue });
  first.dispatch(preferencesChanged({ language: 'pl' }));
  const backup = await first.backup();
  await second.import(backup);
  expect(second.getState().preferences.language).toBeNull();
  await second.import(backup, 'replace');
  await second.import(backupOf({}), 'replace');
  expect([second.getState().preferences.language, loadCatalogue.mock.calls]).toEqual(['pl', [['pl']]]);
});

test.each([
  [{ language: 'de' }, 'de'],
  [{ language: 'de', preferences: { decimals: 2 } }, 'de'],
  [{ language: 'de', preferences: { language: null } }, null],
  [{ preferences: { language: 'tlh' } }, null],
])('with %j stored, as release 1.1.0 or a later one left it, the language is %s', async (stored, language) => {
  const entries = Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]);
  const store = createStore({ device: createNodeDevice({ stored: new Map(entries) }) });
  await store.stored;
  expect(store.getState().preferences.language).toBe(language);
});
