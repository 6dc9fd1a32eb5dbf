// Reads a foreign log as the Import screen does, for the readers' tests.
import { readFileSync } from 'node:fs';

import { strToU8 } from 'fflate';

import { openFile } from '@/redux/model/readers/openFile';

export const EMPTY_LIBRARY = { beans: [], machines: [], grinders: [], baskets: [] };

/** Opens and reads a foreign log, given as text or bytes. */
export async function readLog(file, answers = {}, library = EMPTY_LIBRARY) {
  const pause = async () => {};
  const { source } = await openFile(typeof file === 'string' ? strToU8(file) : new Uint8Array(file), pause);
  return source.read(answers, { library, pause });
}

/** The ids of the questions that a reading leaves open. */
export const openQuestions = ({ questions }) => questions.filter(({ open }) => open).map(({ id }) => id);

export const sample = (name) => readFileSync(`testing/fixtures/samples/${name}`);
