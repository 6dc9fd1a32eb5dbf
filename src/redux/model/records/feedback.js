// What a feedback message may hold, where it may go, and what exactly is sent.
import * as v from '@badrap/valita';
import { t } from '@lingui/core/macro';

import { INSTANT_TEXT, withDefaults } from '@/redux/model/values/withDefaults';

/** @import { Problem } from '@/redux/model/problems/problems' */

/**
 * @typedef {object} FeedbackDraft
 * @property {string} message
 * @property {string} email Blank when none is given.
 * @property {string[]} imageUris File names only, since the storage of an iOS app can move.
 * @property {boolean} includeDiagnostics
 * @property {{ at: string, problem: Problem } | null} failure Why the last attempt did not send it.
 */
/** @typedef {{ appVersion: string, os: string, deviceModel: string, locale: string }} Diagnostics */

export const FEEDBACK_LIMITS = { messageLength: 2000, screenshots: 3, waitSeconds: 20 };

/**
 * In pixels. A long screenshot keeps a width at which it can be read, up to the largest picture that a browser can
 * draw.
 */
const PICTURE = { longSide: 1600, shortSide: 720, longestSide: 16_000 };

/** @type {FeedbackDraft} */
export const EMPTY_DRAFT = { message: '', email: '', imageUris: [], includeDiagnostics: true, failure: null };

/** @returns {Record<keyof Diagnostics, string>} */
const diagnosticLabels = () => ({
  appVersion: t`App version`,
  os: t`System`,
  deviceModel: t`Device model`,
  locale: t`Locale`,
});

/**
 * A stored draft, with any damaged part left empty.
 * @param {unknown} stored
 * @returns {FeedbackDraft}
 */
export function readDraft(stored) {
  const schemas = {
    message: v.string(),
    email: v.string(),
    imageUris: v.array(v.string()),
    includeDiagnostics: v.boolean(),
    failure: v.object({
      at: INSTANT_TEXT,
      problem: /** @type {v.Type<any>} */ (v.object({ code: v.string() }).rest(v.unknown())),
    }),
  };
  return withDefaults(EMPTY_DRAFT, schemas, stored);
}

/**
 * An emoji counts as one character.
 * @param {string} message
 */
export const lengthOf = (message) => [...message].length;

/**
 * @param {string} message
 * @returns {Problem | null}
 */
function messageError(message) {
  const excess = lengthOf(message) - FEEDBACK_LIMITS.messageLength;
  if (message.trim() === '') return { code: 'noMessage' };
  return excess > 0 ? { code: 'messageTooLong', most: FEEDBACK_LIMITS.messageLength, excess } : null;
}

/**
 * Loose on purpose: real addresses have apostrophes, accents and other scripts.
 * @param {string} email
 * @returns {Problem | null}
 */
const emailError = (email) =>
  email === '' || (email.length <= 254 && /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(email)) ? null : { code: 'notEmail' };

/** @param {FeedbackDraft} draft */
export const errorsOf = ({ message, email }) => ({ message: messageError(message), email: emailError(email.trim()) });

const SECURE_ADDRESS = /^(https:\/\/[^\s/?#]+|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?)([/?]\S*)?$/i;

/**
 * Why feedback cannot go to this build's address, or null when it can.
 * @param {string} address
 * @returns {Problem | null}
 */
export function addressProblem(address) {
  if (address === '') return { code: 'noAddress' };
  return SECURE_ADDRESS.test(address) ? null : { code: 'insecureAddress' };
}

/**
 * @param {Diagnostics} diagnostics
 * @returns {[label: string, value: string][]}
 */
export const labelDiagnostics = (diagnostics) =>
  Object.entries(diagnostics).map(([key, value]) => [
    diagnosticLabels()[/** @type {keyof Diagnostics} */ (key)],
    value,
  ]);

/**
 * The text parts of the request, by name.
 * @param {FeedbackDraft} draft
 * @param {Diagnostics} diagnostics
 * @returns {Record<string, string>}
 */
export const textPartsOf = ({ message, email, includeDiagnostics }, diagnostics) => ({
  message: message.trim(),
  ...(email.trim() !== '' && { email: email.trim() }),
  ...(includeDiagnostics && { diagnostics: JSON.stringify(diagnostics) }),
});

/**
 * The same content as the body of an e-mail.
 * @param {FeedbackDraft} draft
 * @param {Diagnostics} diagnostics
 */
export function mailBodyOf({ message, email, includeDiagnostics }, diagnostics) {
  const facts = labelDiagnostics(diagnostics).map(([label, value]) => `${label}: ${value}`);
  return [
    message.trim(),
    email.trim() && t`Reply to: ${{ email: email.trim() }}`,
    includeDiagnostics && facts.join('\n'),
  ]
    .filter(Boolean)
    .join('\n\n');
}

/**
 * The width that fits a picture within the limit, or null when it fits already.
 * @param {{ width: number, height: number }} size
 */
export function fittedWidth({ width, height }) {
  const [short, long] = [Math.min(width, height), Math.max(width, height)];
  const scale = Math.min(Math.max(PICTURE.longSide / long, PICTURE.shortSide / short), PICTURE.longestSide / long);
  return scale < 1 ? Math.max(1, Math.floor(width * scale + 1e-6)) : null;
}
