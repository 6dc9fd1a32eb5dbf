// Lets the user confirm or change which column is which.
import { plural, t } from '@lingui/core/macro';

import { TARGET_KEYS, TARGETS } from './targets';

/** @import { Notices } from '@/redux/model/readers/foreign/notices' */
/** @import { Questions } from '@/redux/model/readers/foreign/questions' */
/** @import { Guess, Matches } from './columns' */
/** @import { Column, Table } from './table' */

const NONE = 'none';

/** @param {string} text @param {number} most */
const shortened = (text, most) =>
  (text.length > most ? `${[...text.slice(0, most * 2)].slice(0, most - 1).join('')}…` : text).replace(/\s+/g, ' ');

/** @param {Column} column */
export const quotedLabel = ({ label }) => `“${shortened(label, 60)}”`;

/** @param {Column} column */
const toOption = ({ index, label, samples }) => ({
  value: String(index),
  label: shortened(label, 60),
  detail:
    [...new Set(samples)]
      .slice(0, 3)
      .map((cell) => shortened(cell, 24))
      .join(' · ') || t`Empty`,
});

/**
 * @param {Table} table
 * @param {Guess} guess
 * @param {Questions} questions
 * @returns {Matches}
 */
export function askColumns({ columns }, { matches, doubts }, questions) {
  const options = [...columns.map(toOption), { value: NONE, label: t`No column` }];
  const isChosen = new Set(TARGET_KEYS.map((key) => questions.answers[`column:${key}`]));
  /** @type {Matches} */
  const chosen = {};
  for (const key of TARGET_KEYS) {
    const guessed = String(matches[key]?.index ?? NONE);
    // A column that the user gave to another field no longer fills this one.
    const own = doubts.has(key) ? null : isChosen.has(guessed) ? NONE : guessed;
    const answer = questions.ask({ id: `column:${key}`, prompt: TARGETS[key].label(), kind: 'one', options }, own);
    if (answer !== null && answer !== NONE) chosen[key] = columns[Number(answer)];
  }
  return chosen;
}

/**
 * Offers the columns that no field takes for the notes, and names those that are left out.
 * @param {Column[]} spare
 * @param {Questions} questions
 * @param {Notices} notices
 */
export function askNoteColumns(spare, questions, notices) {
  if (spare.length === 0) return [];
  const answer = questions.ask(
    {
      id: 'keep-in-notes',
      prompt: t`Which other columns go into the notes?`,
      kind: 'many',
      options: spare.map(toOption),
    },
    spare.filter(({ ranks }) => 'notes' in ranks).map(({ index }) => `${index}`),
  );
  const kept = spare.filter(({ index }) => answer?.includes(`${index}`));
  const left = spare.filter((column) => !kept.includes(column));
  const [added, dropped] = [kept, left].map((columns) => columns.map(quotedLabel).join(', '));
  if (added)
    notices.add(
      plural(
        { count: kept.length },
        { one: `# column added to the notes: ${added}.`, other: `# columns added to the notes: ${added}.` },
      ),
    );
  if (dropped)
    notices.add(
      plural(
        { count: left.length },
        { one: `# column not imported: ${dropped}.`, other: `# columns not imported: ${dropped}.` },
      ),
    );
  return kept;
}
