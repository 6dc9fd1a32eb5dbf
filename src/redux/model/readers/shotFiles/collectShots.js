// Finds the shots among the files of a folder, a zip or a selection.
import { plural, t } from '@lingui/core/macro';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { UserError } from '@/redux/model/problems/errors';
import { checkSize } from '@/redux/model/readers/files/fileLimits';
import { LIMITS } from '@/redux/model/values/limits';
import { openShotFiles } from './readShotFiles';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { NamedFile } from '@/redux/model/readers/files/namedFiles' */
/** @import { ByteFile } from '@/redux/model/values/byteFile' */
/** @import { ShotFile } from './shotFile' */

/** Not worth unpacking. A flow file of Beanconqueror's backup has its date and bean only in that backup. */
const NO_SHOT = /(\.(jpe?g|png|heic|webp|gif|mp4|mov|pdf|zip|xlsx)|_flow_profile\.json)$/i;

const MOST_NAMED = 5;

/** @param {string[]} names */
function describeOthers(names) {
  const examples = [...names.slice(0, MOST_NAMED), ...(names.length > MOST_NAMED ? ['…'] : [])].join(', ');
  const leftOut = plural(names.length, {
    one: '# file is left out, because it is damaged or is not the file of one shot.',
    other: '# files are left out, because they are damaged or are not the file of one shot.',
  });
  return `${leftOut} ${t`To see the cause, choose one alone: ${examples}`}`;
}

/**
 * @param {NamedFile[]} files
 * @param {(file: ByteFile, pause: Pause) => Promise<ShotFile | undefined>} readShot
 * @param {Pause} pause
 * @returns {Promise<import('@/redux/model/readers/reading').Source | null>} null when none of them holds a shot.
 */
export async function collectShots(files, readShot, pause) {
  const candidates = new Set(files.filter((file) => !NO_SHOT.test(file.name) && file.size <= LIMITS.shotFileBytes));
  checkSize(sumBy([...candidates], 'size'), 'shotFilesTooLarge', LIMITS.shotFilesBytes);
  const [shots, others] = [/** @type {ShotFile[]} */ ([]), /** @type {string[]} */ ([])];
  for (const [done, file] of sortBy(files, 'name').entries()) {
    const showProgress = () => pause(done, files.length);
    await showProgress();
    const read = async () => readShot(await file.open(showProgress), showProgress);
    const shot =
      candidates.has(file) &&
      (await read().catch((error) => (error instanceof UserError ? null : Promise.reject(error))));
    if (shot) shots.push(shot);
    else others.push(file.name);
  }
  return shots.length > 0 ? openShotFiles(shots, others.length > 0 ? [describeOthers(others)] : []) : null;
}
