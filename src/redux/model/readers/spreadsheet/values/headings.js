// A heading, or a sheet's name, can give the rows under it their bean or their date.
import { plural, t } from '@lingui/core/macro';
import countBy from 'lodash/countBy';
import uniq from 'lodash/uniq';

import { shortened } from '@/redux/model/readers/spreadsheet/columns/columnQuestions';
import { isValue } from '@/redux/model/readers/spreadsheet/notation/amounts';
import { readDate } from '@/redux/model/readers/spreadsheet/notation/dates';
import { meansAboveAll, namesField, readHeader, wordsOf } from '@/redux/model/readers/spreadsheet/notation/headers';
import { CALENDAR_WORD, LOG_WORD, TITLE_WORD } from '@/redux/model/readers/spreadsheet/notation/rowVocabulary';
import { filledCells } from '@/redux/model/readers/spreadsheet/tables/headerRows';
import { countedSentence } from '@/redux/model/values/countOf';
import { foldText, joinFacts } from '@/redux/model/values/text';

/** @import { Questions } from '@/redux/model/readers/foreign/questions' */
/** @import { Asking, LogRow } from './rows' */
/** @typedef {{ name: string, isPlain: boolean, isLabelled?: boolean }} Title A plain one can hardly be anything but a bean. */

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
 * The title over each shot that has no bean of its own since that title. Headings that are dates become their row's date.
 * @param {LogRow[]} rows Changed in place.
 * @returns {Map<LogRow, { title: Title | null, heading: LogRow | null }>}
 */
function findTitles(rows) {
  const titled = new Map();
  /** @type {{ title: Title | null, heading: LogRow | null }} */
  let over = { title: null, heading: null };
  let hasBean = false;
  rows.forEach((row, index) => {
    if (row.sheet !== rows[index - 1]?.sheet)
      [over, hasBean] = [{ title: readTitle([row.sheet.name]), heading: null }, false];
    if (row.role !== 'shot' && !readDate(row.date)) {
      const cells = filledCells(row.cells);
      row.date = isOnlyDate(cells[0]) ? cells[0] : '';
      const title = row.bean || row.date ? null : readTitle(cells);
      // The lines under a bean's name say more about that bean.
      const addsToTitle = !row.isApart && over.heading && rows[index - 1].role !== 'shot' && over.title?.isPlain;
      if (title && (title.isLabelled || !addsToTitle)) {
        const standsOut = row.isApart || row.role === 'above';
        [over, hasBean] = [{ title: { ...title, isPlain: title.isPlain && standsOut }, heading: row }, false];
      }
    }
    hasBean ||= row.bean !== '';
    if (row.role === 'shot' && !hasBean && !row.layout.isExact) titled.set(row, over);
  });
  return titled;
}

/**
 * A single title is more often the log's than a bean's, so then the user is asked for the bean's name.
 * @param {(Title | null)[]} titles
 * @param {Questions} questions
 */
function areBeans(titles, questions) {
  const names = uniq(titles.flatMap((title) => title?.name ?? []));
  if (names.length === 0 || (titles.length === 1 && !titles[0]?.isLabelled)) return false;
  const detail = joinFacts(...names.slice(0, TITLES_SHOWN).map((name) => shortened(name, 40)));
  const options = [
    { value: 'beans', label: t`Yes, of the shots under them`, detail },
    { value: 'other', label: t`No, they are something else` },
  ];
  const own = titles.every((title) => title?.isPlain) ? 'beans' : null;
  return (
    questions.ask({ id: 'headings', prompt: t`Do the headings name the beans?`, kind: 'one', options }, own) === 'beans'
  );
}

/**
 * @param {LogRow[]} rows Changed in place.
 * @param {Asking} asking
 */
export function applyHeadings(rows, { questions, notices }) {
  const titled = findTitles(rows);
  if (
    areBeans(
      [...new Set(titled.values())].map(({ title }) => title),
      questions,
    )
  ) {
    for (const [row, { title, heading }] of titled) {
      if (!title) continue;
      row.bean = title.name;
      if (heading) heading.bean = title.name;
      notices.count(
        'rows',
        heading ? t`The bean is taken from the heading above.` : t`The bean is taken from the sheet's name.`,
      );
    }
  }
  const unused = countBy(
    rows.filter(({ role, date, bean }) => role !== 'shot' && !date && !bean),
    'role',
  );
  if (unused.above) {
    notices.add(
      plural(
        { count: unused.above },
        { one: '# row above the header: not imported.', other: '# rows above the header: not imported.' },
      ),
    );
  }
  if (unused.heading)
    notices.add(countedSentence(unused.heading, 'rows', t`Left out, because it holds no values of a shot.`));
}
