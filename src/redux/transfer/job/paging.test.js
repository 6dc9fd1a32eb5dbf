import { setImmediate } from 'node:timers/promises';

import { eachPage } from './paging';

test.each(['read', 'visit'])('a %s that fails ends the paging only once the other has ended too', async (failing) => {
  const ended = [];
  async function take(step) {
    if (step === failing) throw new Error('Injected fault');
    await setImmediate();
    ended.push(step);
    return [];
  }
  const paging = eachPage(
    async (last) => (last ? take('read') : ['first']),
    () => take('visit'),
    1,
  );
  await expect(paging).rejects.toThrow('Injected fault');
  expect(ended).toEqual([failing === 'read' ? 'visit' : 'read']);
});
