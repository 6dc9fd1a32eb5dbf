import { t } from '@lingui/core/macro';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { UserError } from '@/redux/model/problems/errors';
import { checkRecordCount, checkSize } from '@/redux/model/readers/files/fileLimits';
import { parseJson } from '@/redux/model/readers/files/jsonPieces';
import { createFileFinder, withoutHidden } from '@/redux/model/readers/files/namedFiles';
import { listZip } from '@/redux/model/readers/files/zip';
import { beansOf, brewsOf, contentOf } from './backupContent';
import { readBeanconqueror } from './readBeanconqueror';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { NamedFile } from '@/redux/model/readers/files/namedFiles' */
/** @import { Source } from '@/redux/model/readers/reading' */

/** The main file holds this many brews and beans. The rest are in numbered files beside it. */
const MAIN_FILE_HOLDS = 500;

// A zip that was unpacked and packed again has its files in a folder.
const MAIN_FILE = /(^|\/)Beanconqueror\.json$/i;
const FURTHER_FILE = /^Beanconqueror_(Brews|Beans)_(\d+)\.json$/i;
// Automatic exports and downloads add to the name.
const ZIP_FILE = /(^|\/)Beanconqueror[^/]*\.zip$/i;

const ENTRY_FAULTS = /** @type {const} */ ({ cutOff: 'entryCutOff', notJson: 'entryNotJson', notUtf8: 'notUtf8' });

/** @param {any} json */
export const isBeanconqueror = (json) =>
  ['BEANS', 'BREWS', 'MILL', 'PREPARATION'].some((key) => Array.isArray(json?.[key]));

/**
 * @param {Parameters<typeof readBeanconqueror>[0]} content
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
 * @param {NamedFile} entry
 * @param {(json: unknown) => boolean} isExpected
 * @param {Pause} pause
 */
async function readEntry(entry, isExpected, pause) {
  const { json, fault } = await parseJson(await entry.open(pause), pause);
  if (isExpected(json)) return json;
  throw new UserError({ code: fault ? ENTRY_FAULTS[fault] : 'entryUnknown', name: entry.name });
}

/** @param {NamedFile} file */
const isMainFile = ({ name }) => MAIN_FILE.test(name);

/** @param {NamedFile} file */
const isBackup = (file) => isMainFile(file) || ZIP_FILE.test(file.name);

/** @param {NamedFile[]} files */
export const holdsBeanconqueror = (files) => files.some(isBackup);

/**
 * Reads the main file, and the numbered ones beside it.
 * @param {NamedFile} main
 * @param {NamedFile[]} entries
 * @param {Pause} pause
 */
async function readParts(main, entries, pause) {
  const folder = main.name.slice(0, main.name.lastIndexOf('/') + 1);
  const parts = entries.flatMap((entry) => {
    const match = entry.name.startsWith(folder) && FURTHER_FILE.exec(entry.name.slice(folder.length));
    return match ? [{ entry, key: match[1].toLowerCase(), number: Number(match[2]) }] : [];
  });
  checkSize(main.size + sumBy(parts, ({ entry }) => entry.size), 'unzippedTooLarge');

  const json = await readEntry(main, isBeanconqueror, pause);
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
    const list = await readEntry(entry, Array.isArray, pause);
    checkRecordCount(content.brews.length + content.beans.length + list.length);
    if (key === 'brews') brewsOf(list).forEach((brew) => content.brews.push(brew));
    else beansOf(list).forEach((bean) => content.beans.push(bean));
  }
  return { content, warnings };
}

/**
 * @param {NamedFile} zip
 * @param {Pause} pause
 */
async function readZip(zip, pause) {
  checkSize(zip.size, 'unzippedTooLarge');
  const entries = withoutHidden(await listZip(await zip.open(pause)));
  const main = entries.find(isMainFile);
  if (!main) throw new UserError({ code: 'zipUnknown' });
  return readParts(main, entries, pause);
}

/**
 * Opens Beanconqueror's zip, or a folder that has it, packed or unpacked, at any depth.
 * @param {NamedFile[]} files For which `holdsBeanconqueror` holds.
 * @param {Pause} pause
 */
export async function openBeanconquerorFiles(files, pause) {
  const backups = sortBy(files.filter(isBackup), ['modifiedAt', 'size']);
  const newest = backups[backups.length - 1];
  const { content, warnings } = await (isMainFile(newest) ? readParts(newest, files, pause) : readZip(newest, pause));
  if (backups.length > 1) {
    const { name } = newest;
    warnings.push(t`There are several Beanconqueror backups here. Only the newest is read: ${name}`);
  }
  return { ...sourceOf({ ...content, findFile: createFileFinder(files) }, warnings), needsFile: true };
}
