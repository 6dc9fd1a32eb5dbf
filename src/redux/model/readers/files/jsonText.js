// Tells which app wrote a JSON file, even when it does not parse.
import { UserError } from '@/redux/model/problems/errors';
import { LIMITS } from '@/redux/model/values/limits';
import { eachText } from './fileText';

/** @import { Problem } from '@/redux/model/problems/problems' */
/** @import { ByteFile } from '@/redux/model/values/byteFile' */
/** @import { Pause } from './fileLimits' */

const JSON_START = /^\s*(\{\s*("|\}|$)|\[\s*([{["\]]|[\d.]+\s*[,\]]|$))/;
const JSON_AFTER_STRAY_TEXT = /^[^{]{1,200}\{\s*"(format|schemaVersion|BEANS|BREWS|MILL|PREPARATION|SETTINGS)"\s*:/;
const BACKUP_MARK = /"format"\s*:\s*"espresso-log-backup"|"checksumSha256"\s*:/;
const BEANCONQUEROR_MARK = /"(BEANS|BREWS|MILL|PREPARATION|SETTINGS)"\s*:\s*\[|"unix_timestamp"\s*:/;

/** This much of the previous piece is searched again, to find a mark that is split between two pieces. */
const SEAM_CHARACTERS = 200;

const JSON_FAULTS = /** @type {const} */ ({
  cutOff: { backup: 'backupCutOff', beanconqueror: 'beanconquerorCutOff', other: 'fileCutOff' },
  notJson: { backup: 'backupNotJson', beanconqueror: 'beanconquerorNotJson', other: 'fileNotJson' },
  notUtf8: { backup: 'backupNotUtf8', beanconqueror: 'notUtf8', other: 'notUtf8' },
  noData: { backup: 'backupWithoutData', beanconqueror: 'backupWithoutData', other: 'backupWithoutData' },
});

/** @param {string} text */
export const isJson = (text) => JSON_START.test(text) || JSON_AFTER_STRAY_TEXT.test(text);

/** @param {string} text */
export const looksLikeBackup = (text) => isJson(text) && BACKUP_MARK.test(text) && !BEANCONQUEROR_MARK.test(text);

/**
 * A damaged backup of ours can be kept in quarantine, as one text. Any other damaged JSON is refused.
 * @param {ByteFile} file
 * @param {keyof JSON_FAULTS} fault
 * @param {Pause} pause
 * @returns {Promise<{ text: string, damage: Problem }>}
 */
export async function damagedJson(file, fault, pause) {
  const codes = JSON_FAULTS[fault];
  const canBeKept = file.size <= LIMITS.fileBytes;
  let [text, seam, isOurs] = ['', '', false];
  /** @param {string} piece */
  function look(piece) {
    if (BEANCONQUEROR_MARK.test(seam + piece)) throw new UserError({ code: codes.beanconqueror });
    isOurs ||= BACKUP_MARK.test(seam + piece);
    seam = piece.slice(-SEAM_CHARACTERS);
    if (canBeKept) text += piece;
  }
  await eachText(file, pause, look, { fatal: false });
  if (isOurs && canBeKept) return { text, damage: { code: codes.backup } };
  throw new UserError({ code: isOurs ? codes.backup : codes.other });
}
