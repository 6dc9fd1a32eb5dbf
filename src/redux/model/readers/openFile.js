// The one place where a picked file is recognised. Only its content counts, never its name.
import { strFromU8 } from 'fflate';

import { UserError } from '@/redux/model/problems/errors';
import { isBeanconqueror, openBeanconquerorJson, openBeanconquerorZip } from './beanconqueror/openBeanconqueror';
import { checkListLengths, checkSize } from './files/fileLimits';
import { decodeText, parseJson } from './files/fileText';
import { refusalByStart } from './files/refusals';
import { openCsv } from './spreadsheet/openCsv';

/** @import { Problem } from '@/redux/model/problems/problems' */
/** @import { Pause } from './files/fileLimits' */
/** @import { Source } from './reading' */
/** @typedef {{ source: Source } | { text: string, json: unknown } | { text: string, damage: Problem }} OpenedFile */

const START_BYTES = 2048;
const ZIP_START = /^PK(\x03\x04|\x05\x06|\x07\x08)/;
const JSON_START = /^\s*(\{\s*("|\}|$)|\[\s*([{["\]]|[\d.]+\s*[,\]]|$))/;
const JSON_AFTER_STRAY_TEXT = /^[^{]{1,200}\{\s*"(format|schemaVersion|BEANS|BREWS|MILL|PREPARATION|SETTINGS)"\s*:/;
const BACKUP_MARK = /"format"\s*:\s*"espresso-log-backup"|"checksumSha256"\s*:/;
const BEANCONQUEROR_MARK = /"(BEANS|BREWS|MILL|PREPARATION|SETTINGS)"\s*:\s*\[|"unix_timestamp"\s*:/;

const JSON_FAULTS = /** @type {const} */ ({
  cutOff: { backup: 'backupCutOff', beanconqueror: 'beanconquerorCutOff', other: 'fileCutOff' },
  notJson: { backup: 'backupNotJson', beanconqueror: 'beanconquerorNotJson', other: 'fileNotJson' },
});

/** @param {string} text */
const isJson = (text) => JSON_START.test(text) || JSON_AFTER_STRAY_TEXT.test(text);

/** @param {string} text */
const looksLikeBackup = (text) => isJson(text) && BACKUP_MARK.test(text) && !BEANCONQUEROR_MARK.test(text);

/**
 * @param {string} text
 * @param {Pause} pause
 * @returns {Promise<OpenedFile>}
 */
async function openJson(text, pause) {
  const { json, fault } = await parseJson(text, pause);
  if (fault) {
    const codes = JSON_FAULTS[fault];
    if (looksLikeBackup(text)) return { text, damage: { code: codes.backup } };
    throw new UserError({ code: BEANCONQUEROR_MARK.test(text) ? codes.beanconqueror : codes.other });
  }
  if (json.format === 'espresso-log-backup') {
    checkListLengths(json.data);
    return { text, json };
  }
  if (isBeanconqueror(json)) return { source: openBeanconquerorJson(json) };
  throw new UserError({ code: Array.isArray(json) && json[0]?.config?.uuid ? 'beanconquerorPart' : 'jsonUnknown' });
}

/**
 * @param {Uint8Array} bytes
 * @param {Pause} pause
 * @returns {Promise<OpenedFile>} Rejects with a UserError for a file that holds no log.
 */
export async function openFile(bytes, pause) {
  checkSize(bytes.length);
  const start = strFromU8(bytes.subarray(0, START_BYTES), true);
  if (ZIP_START.test(start)) return { source: await openBeanconquerorZip(bytes, pause) };
  const refusal = refusalByStart(start);
  if (refusal) throw new UserError({ code: refusal });

  let text;
  try {
    text = decodeText(bytes);
  } catch (error) {
    if (!looksLikeBackup(start)) throw error;
    // This text is only kept in quarantine. No record is read from it.
    text = new TextDecoder().decode(bytes);
    if (!looksLikeBackup(text)) throw error;
    return { text, damage: { code: 'backupNotUtf8' } };
  }
  if (!/\S/.test(text)) throw new UserError({ code: 'fileEmpty' });
  if (isJson(text)) return openJson(text, pause);
  // UTF-16 without a byte-order mark is valid UTF-8, full of NULs.
  if (start.slice(0, 16).includes('\0')) throw new UserError({ code: 'notUtf8' });
  return { source: await openCsv(text, pause) };
}
