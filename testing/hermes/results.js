// What the model makes of the sample files and of typed values. The same code runs on Node and on Hermes.
import { toByteArray } from 'base64-js';
import { strToU8 } from 'fflate';

import { compareShots } from '@/redux/model/display/comparison';
import { toCsvLines } from '@/redux/model/formats/csvFormat';
import { toTextBlocks } from '@/redux/model/formats/textFormat';
import { describeError } from '@/redux/model/problems/errors';
import { describeProblem, describeReasons } from '@/redux/model/problems/problems';
import { readBackup } from '@/redux/model/readers/backupReader';
import { TEXT_BYTES } from '@/redux/model/readers/files/fileText';
import { parseJson } from '@/redux/model/readers/files/jsonPieces';
import { openFile } from '@/redux/model/readers/openFile';
import { EMPTY_LOG, planImport } from '@/redux/model/readers/plan/plan';
import { checkRecords } from '@/redux/model/readers/plan/planRecords';
import { readForm } from '@/redux/model/records/form';
import { fileOf } from '@/redux/model/values/byteFile';
import { speakEnglish } from '@/redux/model/values/language';
import { foldText } from '@/redux/model/values/text';
import { fromWallClock, wallClockOf } from '@/redux/model/values/time';
import { aShot } from '@/testing/records';
import * as invented from '@/testing/shotFiles';

const NOW = Date.parse('2027-01-05T08:00:00Z');
const DISPLAY = { tempUnit: 'F', decimals: 2 };
const library = { beans: [], machines: [], grinders: [], baskets: [], tags: [] };
const pause = async () => {};

/** Each open question gets its first option, until none is left that has not had an answer. */
async function readAnswering(source, answers = {}) {
  const reading = await source.read(answers, { library, pause });
  const question = reading.questions.find(({ id, open }) => open && !(id in answers));
  if (!question) return reading;
  const first = question.options[0]?.value;
  const answer = { one: first, many: [first], day: '2026-11-14', text: 'Typed' }[question.kind];
  return readAnswering(source, { ...answers, [question.id]: answer });
}

async function importOf(bytes) {
  const { source, json, damage } = await openFile(fileOf([bytes]), pause);
  if (damage) return { damage: describeProblem(damage) };
  // A phone hashes in native code, which this VM lacks, so the text to be hashed is compared instead.
  let hashed = '';
  const sha256 = (fill) => fill((text) => (hashed += text)).then(() => '');
  const reading = source ? await readAnswering(source) : (await readBackup(json, sha256, pause)).reading;
  const plan = await planImport(await checkRecords(reading, pause), EMPTY_LOG, pause);
  const shots = plan.writes.shots.slice(0, 20);
  return {
    reading,
    hashed,
    plan,
    reasons: plan.quarantined.map(({ reasons }) => describeReasons(reasons)),
    csv: toCsvLines(shots),
    text: toTextBlocks(shots, DISPLAY),
    dates: shots.map(wallClockOf),
    comparisons: shots.slice(1).map((shot, index) => compareShots(shots[index], shot, DISPLAY)),
  };
}

/** A refusal is a result. Any other error would be the same on both engines, and so has to end the run. */
function refusalOf(error) {
  if (!error.problem) throw error;
  return { refusal: describeError(error) };
}

const typed = (key, texts) => texts.map((text) => readForm('shots', aShot(), { [key]: text }, 'F'));

/** After a byte-order mark, a piece of the file ends at each byte of a note's characters and escapes in turn. */
async function readAcrossPieces() {
  const list = JSON.stringify([{ notes: 'é€😀\ufeff"]\\' }, 1]);
  const parsed = [];
  for (let inFirst = 0; inFirst <= strToU8(list).length; inFirst += 1) {
    parsed.push(await parseJson(fileOf([strToU8(`\ufeff${' '.repeat(TEXT_BYTES - 3 - inFirst)}${list}`)]), pause));
  }
  return parsed;
}

function zipOfShotFiles() {
  const { decentText, decentJson, gaggiMate, gaggiuino, meticulous, sepCsv, forVisualizer, flow, zipOf } = invented;
  const files = [decentText, decentJson, gaggiMate, gaggiuino, meticulous, sepCsv, forVisualizer].map((write) =>
    write(),
  );
  return zipOf({ ...files, flow: JSON.stringify(flow()) });
}

/** @param {Record<string, string>} files Base64, by name. */
export async function resultsOf(files) {
  Date.now = () => NOW;
  speakEnglish();
  const results = {
    numbers: typed('doseG', ['18,5', ' 18. ', ',5', '-0', '1e2', '201', '١٨', '１８．５', '18.005', '']),
    temperatures: typed('tempC', ['158', '199,4', '213']),
    times: typed('pulledAt', ['2026-07-01T07:10', '2026-02-30T07:10', '2031-01-01T00:00']),
    clockChanges: ['03-29T01:30', '03-29T02:30', '03-29T03:30', '10-25T01:30', '10-25T02:30', '10-25T03:30'].map(
      (clock) => fromWallClock(`2026-${clock}`),
    ),
    acrossPieces: await readAcrossPieces(),
    shotFiles: await importOf(zipOfShotFiles()),
    search: ['DÉCAF', 'Süße Ærø', 'İSTANBUL ΟΔΟΣ', 'ﬁne ①', '👩🏽‍🍳 浓缩'].map(foldText),
  };
  for (const [name, base64] of Object.entries(files))
    results[name] = await importOf(toByteArray(base64)).catch(refusalOf);
  return results;
}
