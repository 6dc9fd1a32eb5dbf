// A process that imports a file, and is killed just before the first call that matches a pattern.
import { readFileSync } from 'node:fs';

import { speakEnglish } from '@/redux/model/values/language';
import { applyImport } from '@/redux/transfer/import/importThunks';
import { startApp } from './dataApp';

async function importUntil(folder, file, mode, pattern) {
  const app = await startApp(folder);
  const preview = await app.preview(readFileSync(file));
  // With so small a cache, the open transaction reaches the database file before its commit.
  app.connection.pragma('cache_size = 1');
  app.onCall = (name, [first]) => {
    if (new RegExp(pattern).test(`${name} ${first}`)) process.kill(process.pid, 'SIGKILL');
  };
  await app.dispatch(applyImport(preview, mode));
}

speakEnglish();
importUntil(...process.argv.slice(2));
