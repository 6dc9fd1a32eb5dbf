// Which columns become tags. Any number of them can: one for the water, one for the drink, a tick for the puck screen.
import { t } from '@lingui/core/macro';

import { TAG_HEADERS } from '@/redux/model/readers/spreadsheet/notation/tagVocabulary';
import { TAG_KEYS, TAG_TYPES } from '@/redux/model/records/tags';
import { foldText } from '@/redux/model/values/text';

/** @import { Questions } from '@/redux/model/readers/foreign/questions' */
/** @import { Question } from '@/redux/model/readers/reading' */
/** @import { TagType } from '@/redux/model/records/records' */
/** @import { Column, Matches } from './columns' */

/** The type of tag that a header names, if any. @param {Pick<Column, 'label'>} column */
export function tagTypeOf({ label }) {
  const words = foldText(label)
    .normalize('NFC')
    .replace(/[\s_-]+/g, ' ')
    .trim();
  return TAG_TYPES.find((type) => TAG_HEADERS[type].test(words));
}

/**
 * @param {Column[]} free The columns that no field takes.
 * @param {Matches} matches In this app's own CSV, they include the columns of tags.
 * @param {Questions} questions
 * @param {(column: Column) => Question['options'][number]} toOption
 * @returns {Record<TagType, Column[]>}
 */
export function askTagColumns(free, matches, questions, toOption) {
  const prompts = { setup: t`Which columns become setup tags?`, taste: t`Which columns become taste tags?` };
  /** @type {Record<TagType, Column[]>} */
  const chosen = { setup: [], taste: [] };
  for (const type of TAG_TYPES) {
    const columns = free.filter((column) => !column.isSeries && !chosen.setup.includes(column));
    const named = columns.filter((column) => tagTypeOf(column) === type).map(({ id }) => id);
    const question = { id: `tags:${type}`, prompt: prompts[type], options: columns.map(toOption) };
    const answer = columns.length > 0 ? questions.ask({ ...question, kind: 'many' }, named) : [];
    chosen[type] = [matches[TAG_KEYS[type]] ?? [], columns.filter(({ id }) => answer?.includes(id))].flat();
  }
  return chosen;
}
