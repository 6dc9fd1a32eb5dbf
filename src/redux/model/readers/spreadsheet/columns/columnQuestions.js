// Lets the user confirm or change which column is which.
import { plural, t } from '@lingui/core/macro';
import difference from 'lodash/difference';
import omit from 'lodash/omit';
import partition from 'lodash/partition';
import pickBy from 'lodash/pickBy';

import { shortened } from '@/redux/model/readers/foreign/questions';
import { askTagColumns } from './tagColumns';
import { TARGET_KEYS, TARGETS } from './targets';

/** @import { Questions } from '@/redux/model/readers/foreign/questions' */
/** @import { Column, Layout, Matches } from './columns' */
/** @typedef {Layout & { noteColumns: Column[], tagColumns: ReturnType<typeof askTagColumns>, questions: Questions }} Settled A layout after the user's answers. */

const NONE = 'none';

/** @param {Column[]} columns */
const listLabels = (columns) => columns.map(({ label }) => `“${shortened(label, 60)}”`).join(', ');

/** @param {number} count @param {string} added */
const describeKept = (count, added) =>
  plural(
    { count },
    { one: `# column added to the notes: ${added}.`, other: `# columns added to the notes: ${added}.` },
  );

/** @param {number} count @param {string} dropped */
const describeLeft = (count, dropped) =>
  plural({ count }, { one: `# column not imported: ${dropped}.`, other: `# columns not imported: ${dropped}.` });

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
 * A column that no field takes becomes tags or goes into the notes, unless the user leaves it out. A series would swamp
 * the notes.
 * @param {Layout} layout
 * @param {import('@/redux/model/readers/spreadsheet/values/rows').Asking} asking
 * @returns {Settled}
 */
export function settleColumns(layout, { questions, notices }) {
  const matches = askMatches(layout, questions);
  // The method only tells which rows are shots, and no field stores it.
  const stored = new Set(Object.values(omit(matches, 'method')));
  const free = layout.columns.filter((column) => !stored.has(column) && column.samples.length > 0);
  const tagColumns = askTagColumns(free, matches, questions, toOption);
  const others = difference(free, ...Object.values(tagColumns));
  const [prompt, options] = [t`Which other columns go into the notes?`, others.map(toOption)];
  const own = others.filter(({ isSeries }) => !isSeries).map(({ id }) => id);
  const answer = others.length > 0 ? questions.ask({ id: 'keep-in-notes', prompt, kind: 'many', options }, own) : [];
  const [kept, left] = partition(others, ({ id }) => answer?.includes(id));
  if (kept.length > 0) notices.add(describeKept(kept.length, listLabels(kept)));
  if (left.length > 0) notices.add(describeLeft(left.length, listLabels(left)));
  return { ...layout, matches, noteColumns: kept, tagColumns, questions };
}

/**
 * Whether the file has notes, and the labels under which its columns can add lines to them, as in "Water: soft".
 * @param {Settled[]} layouts
 */
export const describeNotes = (layouts) => ({
  hasNotes: layouts.some(({ matches }) => matches.notes?.samples.length),
  remarkLabels: layouts.flatMap(({ matches, noteColumns }) => [
    ...TARGET_KEYS.filter((key) => matches[key]?.samples.length).map((key) => TARGETS[key].label()),
    ...noteColumns.map(({ label }) => label),
  ]),
});
