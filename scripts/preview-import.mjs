// Prints what importing a file into an empty log would store, by the app's own reader and planner.
import { createHash } from 'node:crypto';
import { openAsBlob, readdirSync, statSync } from 'node:fs';
import { join, resolve, sep } from 'node:path';
import { parseArgs } from 'node:util';

import { installPackages } from './install.mjs';
import { loadSource } from './loadSource.mjs';

const MODULES = [
  ...['openFile', 'backupReader', 'plan/planRecords', 'plan/plan'].map((name) => `readers/${name}`),
  'display/curveFacts',
  'problems/errors',
  'problems/problems',
  'values/samples',
];

const USAGE = 'Usage: npm run -s preview-import -- FILE_OR_FOLDER... [--answer ID=VALUE]...';

const pause = async () => {};

async function sha256(fill) {
  const hash = createHash('sha256');
  await fill((piece) => hash.update(piece));
  return hash.digest('hex');
}

async function fileAt(path) {
  const blob = await openAsBlob(path);
  // A Blob's own size stops at 4 GB.
  return {
    size: statSync(path).size,
    slice: async (...range) => new Uint8Array(await blob.slice(...range).arrayBuffer()),
  };
}

/** A file, or the files of a folder at any depth. */
function filesAt(root) {
  const names = statSync(root).isDirectory() ? readdirSync(root, { recursive: true }) : [''];
  return names.flatMap((name) => {
    const stats = statSync(join(root, name));
    const file = {
      name: name.replaceAll(sep, '/') || root.split(sep).at(-1),
      size: stats.size,
      modifiedAt: stats.mtimeMs,
    };
    return stats.isFile() ? { ...file, open: () => fileAt(join(root, name)) } : [];
  });
}

async function read(app, paths, answers) {
  const isOneFile = paths.length === 1 && !statSync(paths[0]).isDirectory();
  const opened = await (isOneFile
    ? app.openFile(await fileAt(paths[0]), pause)
    : app.openFolder(paths.flatMap(filesAt), pause));
  if (opened.damage) throw new app.UserError(opened.damage);
  if (opened.source) {
    return opened.source.read(answers, {
      library: { beans: [], machines: [], grinders: [], baskets: [], tags: [] },
      pause,
    });
  }
  const { facts, reading } = await app.readBackup(opened.json, sha256, pause);
  if (facts.replaceBlocker) console.error(app.describeProblem(facts.replaceBlocker));
  return reading;
}

/** A curve's record, with what its samples say. */
function withSeries(app, curve) {
  const series = app.withFlow(app.decodeSamples(curve.samples));
  const keys = app.SERIES_KEYS.filter((key) => series[key]);
  return { ...curve, peaks: Object.fromEntries(keys.map((key) => [key, Math.max(...series[key])])), series };
}

async function preview(paths, answers) {
  const app = await loadSource(...MODULES.map((name) => `src/redux/model/${name}`));
  const reading = await read(app, paths, answers);
  for (const notice of reading.notices) console.error(notice);
  for (const { id } of reading.questions.filter(({ open }) => open))
    console.error(`A question is open. Answer it with --answer ${id}=VALUE.`);
  const { writes, quarantined } = await app.planImport(await app.checkRecords(reading, pause), app.EMPTY_LOG, pause);
  return {
    ...writes,
    curves: writes.curves.map((curve) => withSeries(app, curve)),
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

/** `ID=VALUE`, where the value of a question with several choices is a JSON list. */
function toAnswer(text) {
  const [, id, value] = /^([^=]+)=(.*)$/s.exec(text);
  return [id, value.startsWith('[') ? JSON.parse(value) : value];
}

function readArguments() {
  const options = { answer: { type: 'string', multiple: true, default: [] } };
  try {
    const { positionals, values } = parseArgs({ options, allowPositionals: true });
    // npm runs a script in the project's root, whatever folder it was called from.
    const paths = positionals.map((path) => resolve(process.env.INIT_CWD ?? '', path));
    if (paths.length > 0) return [paths, Object.fromEntries(values.answer.map(toAnswer))];
  } catch {
    // Any fault in the arguments gets the usage.
  }
  console.error(USAGE);
  process.exit(2);
}

const [paths, answers] = readArguments();
installPackages();
try {
  console.log(JSON.stringify(await preview(paths, answers), null, 2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
