// Gives shots the bean that a title names, and the bean the details that lines such as "Roaster: Quay" state.
import { t } from '@lingui/core/macro';
import defaults from 'lodash/defaults';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { nameKey } from '@/redux/model/readers/foreign/libraryMatcher';
import { shortened } from '@/redux/model/readers/foreign/questions';
import { withoutMarkup } from '@/redux/model/readers/spreadsheet/notation/names';
import { REMARK_WORD } from '@/redux/model/readers/spreadsheet/notation/rowVocabulary';
import { foldText } from '@/redux/model/values/text';
import { LABEL_LEVEL } from './headings';
import { isText } from './rows';

/** @import { Section } from './headings' */
/** @import { Asking, LogRow } from './rows' */

/** @param {Section['titles']} titles */
const namesOf = (titles) => uniq(titles.map(({ name }) => withoutMarkup(name)));

/** @param {string[]} names */
const toOptions = (names) => names.map((name) => ({ value: name, label: shortened(name, 60) }));

/**
 * "NEW BAG" is no bean but "Nueva Esperanza" is, and only the user can tell.
 * @param {LogRow[]} rows Changed in place.
 * @param {Asking} asking
 */
export function askAboutRemarks(rows, { questions }) {
  const shots = rows.filter(({ role }) => role === 'shot');
  const cells = uniq(shots.map(({ bean }) => bean)).filter((cell) => REMARK_WORD.test(foldText(withoutMarkup(cell))));
  if (cells.length === 0) return;
  const prompt = t`Some cells in the bean column may be remarks. Which of them name a bean?`;
  const beans = questions.ask({ id: 'bean-cells', prompt, kind: 'many', options: toOptions(cells) });
  const remarks = new Set(difference(cells, beans ?? cells));
  for (const row of shots) if (remarks.has(row.bean)) [row.remark, row.beanInId, row.bean] = [row.bean, row.bean, ''];
}

/**
 * Each shot gets the nearest ticked title above it. No question is needed where every section has just one title that
 * looks like a bean, and there are several such names, a label or a bean's details.
 * @param {LogRow[]} rows Changed in place.
 * @param {Section[]} sections
 * @param {Asking} asking
 */
export function nameBeans(rows, sections, { questions, notices }) {
  const likely = sections.map(({ titles }) => titles.filter(({ isLikelyBean }) => isLikelyBean));
  // In a spreadsheet, an extra line over one table may be the file's title, a remark or the real name.
  const isEven = rows.some(({ level }) => level) || uniqBy(sections, 'titles.length').length === 1;
  const isStated = likely[0]?.[0]?.level === LABEL_LEVEL || rows.some(({ details }) => details);
  const own = namesOf(likely.flat());
  const isClear = isEven && likely.every((titles) => namesOf(titles).length === 1) && (isStated || own.length > 1);
  const options = toOptions(namesOf(sections.flatMap(({ titles }) => titles)));
  // A single title over all shots is often that of the log, so `askBean` only offers it.
  const isSingle = sections.length === 1 && sections[0].shots[0] === rows.find(({ role }) => role === 'shot');
  if (options.length === 0 || (isSingle && !isClear)) return;

  const prompt = t`Which of these titles name a bean?`;
  const notice = t`The bean is taken from the title above it.`;
  const ticked = new Set(questions.ask({ id: 'headings', prompt, kind: 'many', options }, isClear ? own : null));
  for (const { titles, shots } of sections) {
    const title = titles.findLast(({ name }) => ticked.has(withoutMarkup(name)));
    if (!title) continue;
    for (const row of title.row ? [title.row, ...shots] : shots) row.bean = title.name;
    if (title.row?.isDateInText && title.row.date) for (const row of shots) row.beanInId = title.row.cells[0];
    shots.forEach(() => notices.count('rows', notice));
  }
}

/**
 * @param {LogRow[]} rows Changed in place.
 * @param {Section[]} sections
 * @param {Asking} asking
 */
export function askBean(rows, sections, { questions }) {
  const nameless = rows.filter(({ role, bean, layout }) => role === 'shot' && !bean && !layout.matches.beanName);
  if (nameless.length === 0) return;
  const isAll = !rows.some(({ role, bean }) => role === 'shot' && bean);
  const prompt = isAll
    ? t`Which bean was used for these shots?`
    : t`Some tables do not name a bean. Which bean was used for their shots?`;
  const options = toOptions(sections.length === 1 ? namesOf(sections[0].titles) : []);
  const bean = questions.ask({ id: 'bean', prompt, kind: 'text', options })?.trim() ?? '';
  for (const row of nameless) row.bean = bean;
}

/**
 * Gives each shot the details that stand between its bean's title and its table. In a file about one bean they can
 * stand anywhere.
 * @param {LogRow[]} rows Changed in place.
 */
export function applyDetails(rows) {
  const stated = rows.filter(({ details }) => details).map(({ details }) => details);
  if (stated.length === 0) return;
  const isOneBean =
    uniqBy(uniq(rows.map(({ bean }) => bean)).filter(Boolean), (name) => nameKey(withoutMarkup(name))).length === 1;
  let [details, bean, hadShots] = [isOneBean ? defaults({}, ...stated) : {}, '', false];
  rows.forEach((row, index) => {
    const isAboutBean = isText(row) && (row.bean || row.details);
    const startsCard = isAboutBean && (hadShots || (row.bean && (row.isApart || row.level)));
    if (!isOneBean && (startsCard || row.sheet !== rows[index - 1]?.sheet)) [details, bean] = [{}, ''];
    if (isAboutBean) [details, bean, hadShots] = [{ ...details, ...row.details }, row.bean || bean, false];
    if (row.role !== 'shot') return;
    [bean, hadShots] = [bean || (row.layout.matches.beanName ? '' : row.bean), true];
    if (isOneBean || row.bean === bean) row.details = details;
  });
}
