import fc from 'fast-check';

import { anyUse, checkUse } from '@/testing/deviceModel';
import { freshApps } from '@/testing/freshApps';

const { openApp } = freshApps();

afterEach(() => jest.restoreAllMocks());

test('two or three devices that edit, delete, undo and merge in any order lose nothing, and end equal', async () => {
  let [time, offsetMs] = [Date.UTC(2027, 0, 5), 0];
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 10) + offsetMs);
  await fc.assert(
    fc.asyncProperty(anyUse, (use) => checkUse(use, openApp, (ms) => (offsetMs = ms))),
    { numRuns: 60 },
  );
});
