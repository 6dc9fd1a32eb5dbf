// Beanconqueror's flow files, each with the graph of one brew.
import { t } from '@lingui/core/macro';
import mapValues from 'lodash/mapValues';

import { UserError } from '@/redux/model/problems/errors';
import { parseJson } from '@/redux/model/readers/files/jsonPieces';
import { readCurve } from '@/redux/model/readers/foreign/foreignCurves';
import { listOf, readingOf, textOf } from '@/redux/model/readers/foreign/jsonValues';
import { curveOf } from '@/redux/model/records/curves';
import { LIMITS } from '@/redux/model/values/limits';
import { DAY_MS } from '@/redux/model/values/time';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { NamedFile } from '@/redux/model/readers/files/namedFiles' */
/** @import { Sample } from '@/redux/model/values/samples' */

/** Each series' list, and the keys of its value. `actual_weight` is filtered, and can freeze on a spike. */
const SERIES = {
  weightG: ['weight', 'not_mutated_weight', 'actual_weight'],
  flowGPerS: ['realtimeFlow', 'flow_value'],
  pressureBar: ['pressureFlow', 'actual_pressure'],
  tempC: ['temperatureFlow', 'actual_temperature'],
};

/** @param {any} json */
export const isFlow = (json) => Array.isArray(json.weight) && Array.isArray(json.waterFlow);

/**
 * The milliseconds since midnight, or NaN. An entry's `brew_time` is no time, but the second and a counter.
 * @param {any} entry
 */
const clockOf = (entry) => Date.parse(`1970-01-01T${textOf(entry?.timestamp)}Z`);

/**
 * @param {any} flow
 * @returns {{ measured: import('@/redux/model/readers/foreign/foreignCurves').Measured, clockMs: number }}
 *   `clockMs` is the time of day at which it starts, or NaN.
 */
export function readFlow(flow) {
  const firsts = Object.values(flow ?? {}).flatMap((list) => listOf(list).map(clockOf).find(Number.isFinite) ?? []);
  /** A brew can run through midnight. @param {number} from @param {number} to */
  const between = (from, to) => ((to - from + 1.5 * DAY_MS) % DAY_MS) - DAY_MS / 2;
  const clockMs = firsts.reduce((earliest, each) => (between(earliest, each) < 0 ? each : earliest), firsts[0] ?? NaN);
  const measured = mapValues(SERIES, ([name, ...keys]) => {
    const entries = listOf(flow?.[name]);
    const key = keys.find((each) => entries.some((entry) => readingOf(entry?.[each]) > 0)) ?? '';
    return entries.map(
      (entry) => /** @type {Sample} */ ([between(clockMs, clockOf(entry)) / 1000, readingOf(entry?.[key])]),
    );
  });
  return { measured, clockMs };
}

/**
 * The samples of the files that were read. A backup is read again whenever an answer changes.
 * @type {WeakMap<NamedFile, string | null>}
 */
const samplesByFile = new WeakMap();

/**
 * @param {NamedFile} file
 * @param {number | null} doseG
 * @param {Pause} pause
 */
async function readSamples(file, doseG, pause) {
  if (file.size > LIMITS.shotFileBytes) return null;
  try {
    const { json } = await parseJson(await file.open(pause), pause);
    return readCurve(readFlow(json).measured, doseG).samples;
  } catch (error) {
    if (error instanceof UserError) return null;
    throw error;
  }
}

/**
 * The curves of the shots whose brews name a flow file.
 * @param {{ shot: import('@/redux/model/records/records').Shot, file: NamedFile | undefined }[]} named
 * @param {import('@/redux/model/readers/foreign/notices').Notices} notices
 * @param {Pause} pause
 */
export async function readCurves(named, notices, pause) {
  const missing = t`The file is missing. Graphs are not in Beanconqueror’s zip, but beside it: choose that folder, or a zip of it.`;
  const curves = [];
  for (const [done, { shot, file }] of named.entries()) {
    const showProgress = () => pause(done, named.length);
    if (file && !samplesByFile.has(file)) samplesByFile.set(file, await readSamples(file, shot.doseG, showProgress));
    const samples = file && samplesByFile.get(file);
    if (samples) curves.push(curveOf(shot, samples));
    else notices.count('curves', file ? t`The file has no measurements that can be read.` : missing);
    await showProgress();
  }
  return curves;
}
