// Tells whose JSON a text is, even when it does not parse.
import { UserError } from '@/redux/model/problems/errors';

/** @import { Problem } from '@/redux/model/problems/problems' */

const JSON_START = /^\s*(\{\s*("|\}|$)|\[\s*([{["\]]|[\d.]+\s*[,\]]|$))/;
const JSON_AFTER_STRAY_TEXT = /^[^{]{1,200}\{\s*"(format|schemaVersion|BEANS|BREWS|MILL|PREPARATION|SETTINGS)"\s*:/;
const BACKUP_MARK = /"format"\s*:\s*"espresso-log-backup"|"checksumSha256"\s*:/;
const BEANCONQUEROR_MARK = /"(BEANS|BREWS|MILL|PREPARATION|SETTINGS)"\s*:\s*\[|"unix_timestamp"\s*:/;

const JSON_FAULTS = /** @type {const} */ ({
  cutOff: { backup: 'backupCutOff', beanconqueror: 'beanconquerorCutOff', other: 'fileCutOff' },
  notJson: { backup: 'backupNotJson', beanconqueror: 'beanconquerorNotJson', other: 'fileNotJson' },
});

/** @param {string} text */
export const isJson = (text) => JSON_START.test(text) || JSON_AFTER_STRAY_TEXT.test(text);

/** @param {string} text */
export const looksLikeBackup = (text) => isJson(text) && BACKUP_MARK.test(text) && !BEANCONQUEROR_MARK.test(text);

/**
 * A damaged backup of ours can be kept in quarantine. Any other damaged JSON is refused.
 * @param {string} text
 * @param {keyof JSON_FAULTS} fault
 * @returns {{ text: string, damage: Problem }}
 */
export function damagedJson(text, fault) {
  const codes = JSON_FAULTS[fault];
  if (looksLikeBackup(text)) return { text, damage: { code: codes.backup } };
  throw new UserError({ code: BEANCONQUEROR_MARK.test(text) ? codes.beanconqueror : codes.other });
}
