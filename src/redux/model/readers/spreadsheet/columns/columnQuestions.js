// Lets the user confirm or change which column is which.
import { plural, t } from '@lingui/core/macro';
import omit from 'lodash/omit';
import partition from 'lodash/partition';
import pickBy from 'lodash/pickBy';

import { shortened } from '@/redux/model/readers/foreign/questions';
import { TARGET_KEYS, TARGETS } from './targets';

/** @import { Notices } from '@/redux/model/readers/foreign/notices' */
/** @import { Questions } from '@/redux/model/readers/foreign/questions' */
/** @import { Column, Layout, Matches } from './columns' */
/** @typedef {Layout & { noteColumns: Column[], questions: Questions }} Settled With the questions about its own columns. */

const NONE = 'none';

/** @param {Column} column */
const quotedLabel = ({ label }) => `“${shortened(label, 60)}”`;

/** @param {Column} column */
const toOption = ({ id, label, samples }) => ({
  value: id,
  label: shortened(label, 60),
  detail:
    [...new Set(samples)]
      .slice(0, 3)
      .map((cell) => shortened(cell, 24))
      .join(' · ') || t`Empty`,
});

/**
 * @param {Layout} layout
 * @param {Questions} questions
 * @returns {Matches}
 */
function askMatches({ columns, matches, doubts }, questions) {
  const options = [...columns.map(toOption), { value: NONE, label: t`No column` }];
  const isChosen = new Set(TARGET_KEYS.map((key) => questions.answerTo(`column:${key}`)));
  const chosen = { ...matches };
  for (const key of TARGET_KEYS) {
    const { label, isMain } = TARGETS[key];
    const guessed = matches[key]?.id ?? NONE;
    // A column that the user gave to another field no longer fills this one.
    const own = doubts.has(key) ? null : isChosen.has(guessed) ? NONE : guessed;
    const isMinor = !isMain && !matches[key];
    const answer = questions.ask({ id: `column:${key}`, prompt: label(), kind: 'one', options, isMinor }, own);
    chosen[key] = columns.find(({ id }) => id === answer);
  }
  return pickBy(chosen);
}

/**
 * A column that no field takes goes into the notes, unless the user leaves it out.
 * @param {Column[]} spare
 * @param {Questions} questions
 * @param {Notices} notices
 */
function askNoteColumns(spare, questions, notices) {
  if (spare.length === 0) return [];
  const prompt = t`Which other columns go into the notes?`;
  const answer = questions.ask(
    { id: 'keep-in-notes', prompt, kind: 'many', options: spare.map(toOption) },
    spare.map(({ id }) => id),
  );
  const [kept, left] = partition(spare, ({ id }) => answer?.includes(id));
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

/**
 * @param {Layout} layout
 * @param {Questions} questions
 * @param {Notices} notices
 * @returns {Settled}
 */
export function settleColumns(layout, questions, notices) {
  const matches = askMatches(layout, questions);
  // The method only tells which rows are shots, and no field stores it.
  const stored = new Set(Object.values(omit(matches, 'method')));
  const spare = layout.columns.filter((column) => !stored.has(column) && column.samples.length > 0);
  return { ...layout, matches, noteColumns: askNoteColumns(spare, questions, notices), questions };
}

/**
 * The parts of the notes that a file's columns can write. An empty column writes none.
 * @param {Settled[]} layouts
 */
export const describeNotes = (layouts) => ({
  hasNotes: layouts.some(({ matches }) => matches.notes?.samples.length),
  remarkLabels: layouts.flatMap(({ matches, noteColumns }) => [
    ...TARGET_KEYS.filter((key) => matches[key]?.samples.length).map((key) => TARGETS[key].label()),
    ...noteColumns.map(({ label }) => label),
  ]),
});
