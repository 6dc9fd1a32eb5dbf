import { cp } from 'node:fs/promises';
import { promisify } from 'node:util';

import { serve } from '../../bin/serve.mjs';
import { TEST_BUILD } from '../../scripts/testBuild.mjs';

/** Serves a copy of the build, which a test may change. */
export async function serveCopy(folder) {
  await cp(TEST_BUILD, folder, { recursive: true });
  return serve(folder, 0);
}

export async function stop(server) {
  server.closeAllConnections();
  await promisify(server.close).call(server);
}

/** Waits until the browser has stored the app. */
export const whenStored = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);
