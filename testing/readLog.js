// Reads a foreign log as the Import screen does, for the readers' tests.
import { readFileSync } from 'node:fs';

import { strToU8 } from 'fflate';
import sortBy from 'lodash/sortBy';

import { openFile } from '@/redux/model/readers/openFile';
import { fileOf } from '@/redux/model/values/byteFile';
import { wallClockOf } from '@/redux/model/values/time';

export const EMPTY_LIBRARY = { beans: [], machines: [], grinders: [], baskets: [], tags: [] };

export const asFile = (content) => fileOf([typeof content === 'string' ? strToU8(content) : new Uint8Array(content)]);

/** Opens and reads a foreign log, given as text or bytes. */
export async function readLog(file, answers = {}, library = EMPTY_LIBRARY) {
  const pause = async () => {};
  const { source } = await openFile(asFile(file), pause);
  return source.read(answers, { library, pause });
}

/** The ids of the questions that a reading leaves open. */
export const openQuestions = ({ questions }) => questions.filter(({ open }) => open).map(({ id }) => id);

/** A reading's shots in the app's order, each with its clock time and its bean's name. */
export const namedShots = ({ records }) =>
  sortBy(records.shots, 'pulledAt', 'createdAt', 'id').map((shot) => ({
    ...shot,
    at: wallClockOf(shot).slice(0, 16),
    bean: records.beans.find(({ id }) => id === shot.beanId).name,
  }));

/** Fails while a question is open. */
export async function shotsOf(file, answers) {
  const reading = await readLog(file, answers);
  if (openQuestions(reading).length > 0) throw new Error(`Still open: ${openQuestions(reading)}`);
  return namedShots(reading);
}

export const asked = async (file, answers) => openQuestions(await readLog(file, answers));

export const sample = (name) => readFileSync(`testing/fixtures/samples/${name}`);
