// A heading, or a sheet's name, can give the rows under it their bean or their date.
import { plural, t } from '@lingui/core/macro';
import countBy from 'lodash/countBy';
import uniq from 'lodash/uniq';

import { shortened } from '@/redux/model/readers/foreign/questions';
import { isValue } from '@/redux/model/readers/spreadsheet/notation/amounts';
import { readDate } from '@/redux/model/readers/spreadsheet/notation/dates';
import { meansAboveAll, namesField, readHeader, wordsOf } from '@/redux/model/readers/spreadsheet/notation/headers';
import { CALENDAR_WORD, LOG_WORD, TITLE_WORD } from '@/redux/model/readers/spreadsheet/notation/rowVocabulary';
import { filledCells } from '@/redux/model/readers/spreadsheet/tables/headerRows';
import { countedSentence } from '@/redux/model/values/countOf';
import { foldText, joinFacts } from '@/redux/model/values/text';

/** @import { Questions } from '@/redux/model/readers/foreign/questions' */
/** @import { Asking, LogRow } from './rows' */

/**
 * @typedef {object} Title
 * @property {string} name
 * @property {boolean} isPlain It can hardly be anything but a bean.
 * @property {boolean} [isLabelled] As in "Bean: Kenya".
 * @property {LogRow} [row] A sheet's name has none.
 */

/** @typedef {{ titles: Title[], shots: LogRow[] }} Section */

const LONGEST_NAME = 80;
const TITLES_SHOWN = 3;

/**
 * @param {string[]} cells Those that are filled.
 * @returns {Title | null} null for words that only name the log or a period.
 */
function readTitle([first, second = '']) {
  const [label, ...rest] = first.split(':');
  const labelled = rest.join(':').trim() || second;
  const header = readHeader(label);
  if (labelled && namesField(header)) {
    return meansAboveAll(header, 'beanName') && !isValue(labelled)
      ? { name: labelled, isPlain: true, isLabelled: true }
      : null;
  }
  const words = wordsOf(foldText(first.slice(0, LONGEST_NAME))).filter((word) => !CALENDAR_WORD.test(word));
  const namesLog = words.some((word) => LOG_WORD.test(word));
  const hasOwnWord = words.some((word) => !LOG_WORD.test(word) && !TITLE_WORD.test(word));
  if (words.length === 0 || (namesLog && !hasOwnWord)) return null;
  return { name: first, isPlain: hasOwnWord && !namesLog && first.length < LONGEST_NAME };
}

/** @param {string} text */
const isOnlyDate = (text) =>
  readDate(text) !== null && wordsOf(foldText(text)).every((word) => CALENDAR_WORD.test(word));

/**
 * The titles over the shots that have no bean of their own since then. Headings that are dates become their row's date.
 * @param {LogRow[]} rows Changed in place.
 */
function findSections(rows) {
  /** @type {Section[]} */
  const sections = [];
  let hasBean = false;
  /** @param {Title | null} title */
  function start(title) {
    sections.push({ titles: title ? [title] : [], shots: [] });
    hasBean = false;
  }
  rows.forEach((row, index) => {
    const previous = rows[index - 1];
    if (row.sheet !== previous?.sheet) start(readTitle([row.sheet.name]));
    if (row.role !== 'shot' && !readDate(row.date)) {
      const cells = filledCells(row.cells);
      row.date = isOnlyDate(cells[0]) ? cells[0] : '';
      const title = row.bean || row.date ? null : readTitle(cells);
      const { titles } = sections[sections.length - 1];
      // The lines right under a bean's name say more about that bean.
      const addsToTitle = !row.isApart && previous?.role !== 'shot' && titles[0]?.row && titles[0].isPlain;
      if (title && addsToTitle && !title.isLabelled) titles.push({ ...title, row });
      else if (title) start({ ...title, row, isPlain: title.isPlain && (row.isApart || row.role === 'above') });
    }
    hasBean ||= row.bean !== '';
    if (row.role === 'shot' && !hasBean && !row.layout.isExact) sections[sections.length - 1].shots.push(row);
  });
  return sections.filter(({ shots }) => shots.length > 0);
}

/**
 * One title over all the shots is more often the log's than a bean's, so then the user is asked for the bean's name.
 * @param {Section[]} sections
 * @param {LogRow | undefined} firstShot
 * @param {Questions} questions
 */
function areBeans(sections, firstShot, questions) {
  const titles = sections.map((section) => section.titles.at(0));
  const names = uniq(titles.flatMap((title) => title?.name ?? []));
  const standsAlone = titles.length === 1 && !titles[0]?.isLabelled;
  if (names.length === 0 || (standsAlone && sections[0].shots[0] === firstShot)) return false;
  const detail = joinFacts(...names.slice(0, TITLES_SHOWN).map((name) => shortened(name, 40)));
  const options = [
    { value: 'beans', label: t`Yes, of the shots under them`, detail },
    { value: 'other', label: t`No, they are something else` },
  ];
  const own = !standsAlone && titles.every((title) => title?.isPlain) ? 'beans' : null;
  return (
    questions.ask({ id: 'headings', prompt: t`Do the headings name the beans?`, kind: 'one', options }, own) === 'beans'
  );
}

/**
 * Where the first section has more lines than the next, the top one may be the file's own title.
 * @param {Section[]} sections
 * @param {Questions} questions
 */
function askFirstTitle([{ titles }, next], questions) {
  if (!next || titles.length <= Math.max(1, next.titles.length) || titles[0].isLabelled) return titles[0];
  const options = titles.map(({ name }, index) => ({ value: `${index}`, label: shortened(name, 60) }));
  const prompt = t`Which of these lines names the first bean?`;
  return titles[Number(questions.ask({ id: 'headings-first', prompt, kind: 'one', options }))];
}

/**
 * @param {Section[]} sections Changed in place.
 * @param {Asking} asking
 */
function nameBeans(sections, { questions, notices }) {
  sections.forEach(({ titles, shots }, index) => {
    const title = index === 0 ? askFirstTitle(sections, questions) : titles[0];
    if (!title) return;
    for (const row of title.row ? [title.row, ...shots] : shots) row.bean = title.name;
    const sentence = title.row
      ? t`The bean is taken from the heading above.`
      : t`The bean is taken from the sheet's name.`;
    shots.forEach(() => notices.count('rows', sentence));
  });
}

/**
 * @param {LogRow[]} rows Changed in place.
 * @param {Asking} asking
 */
export function applyHeadings(rows, asking) {
  const sections = findSections(rows);
  const firstShot = rows.find(({ role }) => role === 'shot');
  if (areBeans(sections, firstShot, asking.questions)) nameBeans(sections, asking);

  /** @param {LogRow} row */
  const isUsed = ({ role, date, bean, cells }) =>
    Boolean(date || bean) && (role === 'above' || filledCells(cells).length === 1);
  const unused = rows.filter((row) => row.role !== 'shot' && !isUsed(row));
  const { above: count, heading } = countBy(unused, 'role');
  if (count)
    asking.notices.add(
      plural(count, { one: '# row above the header: not imported.', other: '# rows above the header: not imported.' }),
    );
  if (heading) asking.notices.add(countedSentence(heading, 'rows', t`Left out, because it holds no values of a shot.`));
}
