import { randomBytes } from 'node:crypto';
import { join } from 'node:path';

import { transformFileSync } from '@babel/core';

import { cacheStores } from '@/metro.config';
import { ROOT } from './expoCommand';

const ADDRESS = 'https://example.com/one-build-only';

/** Offers a production build's module to Metro's cache, and returns its code and whether it was kept. */
async function offerToCache(path) {
  const caller = { name: 'metro', bundler: 'metro', platform: 'web', isDev: false };
  const { code } = transformFileSync(join(ROOT, path), { caller, comments: false });
  const [store] = cacheStores;
  const key = randomBytes(32);
  await store.set(key, { dependencies: [], output: [{ data: { code } }] });
  return { code, isKept: (await store.get(key)) !== null };
}

test("one build's feedback address cannot reach another build through Metro's cache", async () => {
  process.env.EXPO_PUBLIC_FEEDBACK_URL = ADDRESS;
  expect(await offerToCache('src/redux/device/buildSettings.js')).toEqual({
    code: expect.stringContaining(ADDRESS),
    isKept: false,
  });
  expect(await offerToCache('src/redux/device/http.js')).toMatchObject({ isKept: true });
});
