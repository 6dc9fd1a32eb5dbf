// Prints what importing a file into an empty log would store, by the app's own reader and planner.
import { createHash } from 'node:crypto';
import { open } from 'node:fs/promises';
import { resolve } from 'node:path';

import { installPackages } from './install.mjs';
import { loadSource } from './loadSource.mjs';

const MODULES = [
  ...['openFile', 'backupReader', 'plan/planRecords', 'plan/plan'].map((name) => `readers/${name}`),
  'problems/errors',
  'problems/problems',
];

const pause = async () => {};

async function sha256(fill) {
  const hash = createHash('sha256');
  await fill((piece) => hash.update(piece));
  return hash.digest('hex');
}

async function read(app, path) {
  const file = await open(path);
  async function slice(start, end) {
    const { buffer, bytesRead } = await file.read(new Uint8Array(end - start), { position: start });
    return buffer.subarray(0, bytesRead);
  }
  const opened = await app.openFile({ size: (await file.stat()).size, slice }, pause).finally(() => file.close());
  if (opened.damage) throw new app.UserError(opened.damage);
  if (opened.source) {
    return opened.source.read({}, { library: { beans: [], machines: [], grinders: [], baskets: [], tags: [] }, pause });
  }
  const { facts, reading } = await app.readBackup(opened.json, sha256, pause);
  if (facts.replaceBlocker) console.error(app.describeProblem(facts.replaceBlocker));
  return reading;
}

async function preview(path) {
  const app = await loadSource(...MODULES.map((name) => `src/redux/model/${name}`));
  const reading = await read(app, path);
  for (const notice of reading.notices) console.error(notice);
  const { writes, quarantined } = await app.planImport(await app.checkRecords(reading, pause), app.EMPTY_LOG, pause);
  return {
    ...writes,
    quarantined: quarantined.map(({ entity, reasons, raw }) => ({
      entity,
      reason: app.describeReasons(reasons),
      record: raw,
    })),
    questions: reading.questions
      .filter(({ open }) => open)
      .map(({ id, prompt, kind, options }) => ({ id, prompt, kind, options })),
  };
}

const paths = process.argv.slice(2);
if (paths.length !== 1 || paths[0].startsWith('-')) {
  console.error('Usage: npm run -s preview-import -- FILE');
  process.exit(2);
}
installPackages();
try {
  // npm runs a script in the project's root, whatever folder it was called from.
  console.log(JSON.stringify(await preview(resolve(process.env.INIT_CWD ?? '', paths[0])), null, 2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
