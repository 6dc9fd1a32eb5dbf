// Lets the user confirm or change which column is which.
import { plural, t } from '@lingui/core/macro';
import difference from 'lodash/difference';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import pickBy from 'lodash/pickBy';

import { shortened } from '@/redux/model/readers/foreign/questions';
import { tagTypeOf } from '@/redux/model/readers/spreadsheet/notation/headers';
import { TAG_KEYS } from '@/redux/model/records/tags';
import { TARGET_KEYS, TARGETS } from './targets';

/** @import { Asking } from '@/redux/model/readers/spreadsheet/values/rows' */
/** @import { Column, Layout, Matches } from './columns' */
/** @typedef {Layout & Asking & { noteColumns: Column[], tagColumns: Record<string, Column[]> }} Settled A layout after the user's answers. */

const NONE = 'none';

/** @param {Column[]} columns */
const listLabels = (columns) => columns.map(({ label }) => `“${shortened(label, 60)}”`).join(', ');

/** @param {number} count @param {string} added */
const describeKept = (count, added) =>
  plural(count, { one: `# column added to the notes: ${added}.`, other: `# columns added to the notes: ${added}.` });

/** @param {number} count @param {string} dropped */
const describeLeft = (count, dropped) =>
  plural(count, { one: `# column not imported: ${dropped}.`, other: `# columns not imported: ${dropped}.` });

/** A series would swamp the notes. @param {Column} column */
const isPlain = ({ isSeries }) => !isSeries;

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
 * @param {Asking['questions']} questions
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
 * A column that no field takes becomes tags or goes into the notes, unless the user leaves it out.
 * @param {Layout} layout
 * @param {Asking} asking
 * @returns {Settled}
 */
export function settleColumns(layout, { questions, notices, pause }) {
  const matches = askMatches(layout, questions);
  // The method only tells which rows are shots, and no field stores it.
  const stored = new Set(Object.values(omit(matches, 'method')));
  let free = layout.columns.filter((column) => !stored.has(column) && column.samples.length > 0);
  /** @type {(id: string, prompt: string, offered: Column[], isUsual: (column: Column) => boolean) => Column[]} */
  function take(id, prompt, offered, isUsual) {
    if (offered.length === 0) return [];
    const own = offered.filter(isUsual).map((column) => column.id);
    const answer = questions.ask({ id, prompt, kind: 'many', options: offered.map(toOption) }, own);
    const taken = offered.filter((column) => answer?.includes(column.id));
    free = difference(free, taken);
    return taken;
  }

  const prompts = { setup: t`Which columns become setup tags?`, taste: t`Which columns become taste tags?` };
  const tagColumns = mapValues(prompts, (prompt, type) => {
    const taken = take(`tags:${type}`, prompt, free.filter(isPlain), ({ label }) => tagTypeOf(label) === type);
    // Only this app's own CSV has a match for tags.
    return [matches[TAG_KEYS[/** @type {keyof prompts} */ (type)]] ?? [], taken].flat();
  });
  const kept = take('keep-in-notes', t`Which other columns go into the notes?`, free, isPlain);
  if (kept.length > 0) notices.add(describeKept(kept.length, listLabels(kept)));
  if (free.length > 0) notices.add(describeLeft(free.length, listLabels(free)));
  return { ...layout, matches, noteColumns: kept, tagColumns, questions, notices, pause };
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
