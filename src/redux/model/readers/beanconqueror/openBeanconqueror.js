import { t } from '@lingui/core/macro';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { UserError } from '@/redux/model/problems/errors';
import { checkRecordCount, checkSize } from '@/redux/model/readers/files/fileLimits';
import { parseJson } from '@/redux/model/readers/files/jsonPieces';
import { unzipEntry } from '@/redux/model/readers/files/zip';
import { fileOf } from '@/redux/model/values/byteFile';
import { beansOf, brewsOf, contentOf } from './backupContent';
import { readBeanconqueror } from './readBeanconqueror';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { ZipEntry } from '@/redux/model/readers/files/zip' */
/** @import { Source } from '@/redux/model/readers/reading' */
/** @import { Content } from './backupContent' */

/** The main file holds this many brews and beans. The rest are in numbered files beside it. */
const MAIN_FILE_HOLDS = 500;

// A zip that was unpacked and packed again has its files in a folder.
const MAIN_FILE = /(^|\/)Beanconqueror\.json$/i;
const FURTHER_FILE = /^Beanconqueror_(Brews|Beans)_(\d+)\.json$/i;

const ENTRY_FAULTS = /** @type {const} */ ({ cutOff: 'entryCutOff', notJson: 'entryNotJson', notUtf8: 'notUtf8' });

/** @param {any} json */
export const isBeanconqueror = (json) =>
  ['BEANS', 'BREWS', 'MILL', 'PREPARATION'].some((key) => Array.isArray(json?.[key]));

/**
 * @param {Content} content
 * @param {string[]} warnings
 * @returns {Source}
 */
const sourceOf = (content, warnings) => ({
  read: (answers, context) => readBeanconqueror(content, warnings, answers, context),
});

/** @param {unknown} json */
export function openBeanconquerorJson(json) {
  const content = contentOf(json);
  const warnings = [
    content.brews.length === MAIN_FILE_HOLDS &&
      t`This file has exactly ${MAIN_FILE_HOLDS} brews, so it is probably only the first part of a backup. Choose the zip that Beanconqueror exported to get the rest.`,
    content.beans.length === MAIN_FILE_HOLDS &&
      t`This file has exactly ${MAIN_FILE_HOLDS} beans, so it is probably only the first part of a backup. Choose the zip that Beanconqueror exported to get the rest.`,
  ].filter((warning) => warning !== false);
  return sourceOf(content, warnings);
}

/**
 * @param {Uint8Array} bytes
 * @param {ZipEntry} entry
 * @param {(json: unknown) => boolean} isExpected
 * @param {Pause} pause
 */
async function readEntry(bytes, entry, isExpected, pause) {
  const { json, fault } = await parseJson(fileOf([await unzipEntry(bytes, entry, pause)]), pause);
  if (isExpected(json)) return json;
  throw new UserError({ code: fault ? ENTRY_FAULTS[fault] : 'entryUnknown', name: entry.name });
}

/** @param {ZipEntry} entry */
const isMainFile = ({ name }) => MAIN_FILE.test(name);

/** @param {ZipEntry[]} entries */
export const isBeanconquerorZip = (entries) => entries.some(isMainFile);

/**
 * @param {Uint8Array} bytes
 * @param {ZipEntry[]} entries
 * @param {Pause} pause
 */
export async function openBeanconquerorZip(bytes, entries, pause) {
  const [main] = entries.filter(isMainFile);
  const folder = main.name.slice(0, main.name.lastIndexOf('/') + 1);
  const parts = entries.flatMap((entry) => {
    const match = entry.name.startsWith(folder) && FURTHER_FILE.exec(entry.name.slice(folder.length));
    return match ? [{ entry, key: match[1].toLowerCase(), number: Number(match[2]) }] : [];
  });
  checkSize(main.size + sumBy(parts, ({ entry }) => entry.size), 'unzippedTooLarge');

  const json = await readEntry(bytes, main, isBeanconqueror, pause);
  const content = contentOf(json);
  const warnings = [];
  /** @type {Record<string, number>} */
  const lastNumbers = { brews: 0, beans: 0 };
  for (const { entry, key, number } of sortBy(parts, 'number')) {
    if (number > lastNumbers[key] + 1) {
      const { name } = entry;
      warnings.push(
        key === 'brews'
          ? t`A file of brews before ${name} is missing from this zip.`
          : t`A file of beans before ${name} is missing from this zip.`,
      );
    }
    lastNumbers[key] = number;
    const list = await readEntry(bytes, entry, Array.isArray, pause);
    checkRecordCount(content.brews.length + content.beans.length + list.length);
    if (key === 'brews') brewsOf(list).forEach((brew) => content.brews.push(brew));
    else beansOf(list).forEach((bean) => content.beans.push(bean));
  }
  return sourceOf(content, warnings);
}
