// The shots of a filter as an HTML page, to print or to share. It loads nothing.
import { plural, t } from '@lingui/core/macro';
import escape from 'lodash/escape';
import mean from 'lodash/mean';
import sumBy from 'lodash/sumBy';

import { describePeriod, formatDay, formatDayInMonth } from '@/redux/model/display/dateText';
import { describeDays, listFilter } from '@/redux/model/display/filterText';
import { formatAmount } from '@/redux/model/display/format';
import { periodsUpTo, spanOf } from '@/redux/model/display/periods';
import { AVERAGED } from '@/redux/model/display/statistics';
import { describeLeftOut, formatMean, listTotals, tableWords } from '@/redux/model/display/statisticsText';
import { fieldValue, HEADLINES, RATING_VALUES, shortLabelOf } from '@/redux/model/records/fields';
import { spokenLanguage } from '@/redux/model/values/language';
import { formatCount, joinFacts } from '@/redux/model/values/text';
import { daysBetween } from '@/redux/model/values/time';

/** @import { Display } from '@/redux/model/display/format' */
/** @import { Statistics } from '@/redux/model/display/statistics' */
/** @import { TableName } from '@/redux/model/display/statisticsText' */
/** @import { Field } from '@/redux/model/records/fields' */
/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */
/** @import { Library, Shot } from '@/redux/model/records/records' */

/**
 * @typedef {object} DailySettings
 * @property {{ coffee: string, grinder: string | null, lastShots: Record<string, Shot> }[]} tables The shots are by day.
 * @property {number | null} limitedTo How many days the tables cover, when there were more.
 */

const [MOST_ROWS, MOST_PERIODS] = [10, 14];

/** The period at the top gives the year of days that are this close together. */
const MOST_DAYS_WITHOUT_YEAR = 180;

/* eslint-disable lingui/no-unlocalized-strings -- CSS. */

/**
 * Where a table is too wide for a phone, each row's first cell takes a line of its own, above the figures.
 * @param {string} selector
 */
const stacked = (selector) => `
  ${selector} tr { display: grid; grid-template-columns: repeat(${HEADLINES.length}, minmax(0, 1fr)) }
  ${selector} :is(th, td):first-child { grid-column: 1 / -1; width: auto; padding-bottom: 0; border: 0; font-weight: bold }
  ${selector} th { hyphens: auto; overflow-wrap: anywhere }`;

const STYLE = `
  @page { margin: 12mm }
  :root { --ink: #2a1b11; --muted: #644f3b; --rule: #d5c2a1; --accent: #6b3410 }
  @media screen and (prefers-color-scheme: dark) {
    :root { --ink: #f4e9d6; --muted: #c2ae93; --rule: #45372a; --accent: #e6ae6c; background: #1a130e; color-scheme: dark }
  }
  body { max-width: 700px; margin: 0 auto; padding: 16px 12px; font: 14px/1.35 system-ui, sans-serif; color: var(--ink) }
  h1, h2, h3, dd { font-family: Georgia, serif; font-weight: bold; font-variant-numeric: lining-nums }
  h1, h2, h3, p, dd { margin: 0; overflow-wrap: anywhere }
  h1 { font-size: 26px }
  h2 { margin-top: 28px; font-size: 19px; break-after: avoid }
  h3 { margin-top: 16px; font-size: 15px }
  p { margin-top: 4px; color: var(--muted) }
  section { break-inside: avoid }
  dl { display: grid; grid-template-columns: repeat(auto-fill, minmax(86px, 1fr)); gap: 8px 12px; margin: 10px 0 }
  dl div { border-top: 1px solid var(--rule); padding-top: 4px }
  dt { font-size: 12px; color: var(--muted) }
  dd { font-size: 18px }
  table { width: 100%; margin-top: 8px; border-collapse: collapse; font-variant-numeric: tabular-nums }
  th, td { padding: 3px 0 3px 6px; border-bottom: 1px solid var(--rule); text-align: right; unicode-bidi: plaintext }
  th { border-color: var(--accent); color: var(--accent); font-size: 12px; vertical-align: top; white-space: pre-line }
  :is(th, td):first-child { padding-left: 0; text-align: left }
  .named td:first-child { width: 34%; overflow-wrap: anywhere }
  .named th:first-child { padding-top: 10px; font-size: 14px; vertical-align: bottom }
  .daily td:first-child { white-space: nowrap }
  .daily td:nth-child(2) { min-width: 3em; font-weight: bold; overflow-wrap: anywhere }
  footer { margin-top: 28px }
  @media print { body { font-size: 12px } }
  @media screen and (max-width: 480px) {
    table { font-size: 13px }
    th, td { padding-left: 3px }
    th { font-size: 11px; font-weight: normal }
    ${stacked('.named')}
  }
  @media screen and (max-width: 380px) { ${stacked('.daily')} }`;

/* eslint-enable lingui/no-unlocalized-strings */

/** @type {(name: string, ...content: string[]) => string} */
const element = (name, ...content) => `<${name}>${content.join('')}</${name.split(' ')[0]}>\n`;

/** @type {(kinds: string, rows: string[][]) => string} The first row is the head. */
const table = (kinds, rows) =>
  element(
    // eslint-disable-next-line lingui/no-unlocalized-strings -- HTML.
    `table class="${kinds}"`,
    ...rows.map((cells, index) =>
      element('tr', ...cells.map((cell) => element(index === 0 ? 'th' : 'td', escape(cell)))),
    ),
  );

/** @type {(name: string, text: string | false | null) => string} Without text there is no element. */
const textIn = (name, text) => (text ? element(name, escape(text)) : '');

/** @param {string[][]} pairs Each a label and its figure. They wrap to fit the page. */
const figures = (pairs) =>
  element('dl', ...pairs.map(([label, figure]) => element('div', textIn('dt', label), textIn('dd', figure))));

/** @param {Field} field */
const headOf = (field) => (field.unit ? `${shortLabelOf(field)}\n${field.unit}` : shortLabelOf(field));

/**
 * @param {Shot[]} shots
 * @param {Display} display
 */
const meansOf = (shots, display) =>
  HEADLINES.map((field) => {
    const values = shots.flatMap((shot) => fieldValue(field, shot) ?? []);
    return AVERAGED.includes(field) ? formatMean(field, values.length > 0 ? mean(values) : null, display) : '';
  });

/** @param {DailySettings} dailySettings @param {Display} display */
function lastShotsPart({ tables, limitedTo }, display) {
  const allDays = tables.flatMap(({ lastShots }) => Object.keys(lastShots)).sort();
  const needsYear = daysBetween(allDays[0], allDays[allDays.length - 1]) > MOST_DAYS_WITHOUT_YEAR;
  const formatRowDay = needsYear ? formatDay : formatDayInMonth;
  const sections = tables.map(({ coffee, grinder, lastShots }) => {
    const days = Object.keys(lastShots).sort().reverse();
    const rows = days.map((day) => [
      formatRowDay(day),
      ...HEADLINES.map((field) => formatAmount(field, fieldValue(field, lastShots[day]), display)),
    ]);
    if (days.length > 1) rows.push([t`Mean`, ...meansOf(Object.values(lastShots), display)]);
    return element(
      'section',
      textIn('h3', coffee),
      textIn('p', grinder ?? t`No grinder`),
      table('daily', [[t`Day`, ...HEADLINES.map(headOf)], ...rows]),
    );
  });
  return [
    textIn('h2', t`Last shot of each day`),
    textIn(
      'p',
      limitedTo !== null &&
        plural(
          { count: limitedTo },
          { one: 'For the latest day with shots.', other: 'For the latest # days with shots.' },
        ),
    ),
    ...sections,
  ];
}

/** @param {Statistics} statistics @param {HistoryFilter} filter */
function countsPart({ days, ratings, unrated }, filter) {
  const span = spanOf(days);
  const periods = periodsUpTo(days, { ...span, most: MOST_PERIODS }, filter);
  const rest = sumBy(Object.entries(days), ([day, count]) => (day < periods[0].fromDay ? count : 0));
  return [
    textIn('h2', t`Shots over time`),
    textIn(
      'p',
      [
        {
          day: t`Shots by day.`,
          week: t`Shots by week, labelled with the first day of each week.`,
          month: t`Shots by month.`,
        }[span.unit],
        rest > 0 ? plural(rest, { one: '# shot came earlier.', other: '# shots came earlier.' }) : '',
      ].join(' '),
    ),
    figures(periods.map((period) => [describePeriod(period, span.unit).lines.join(' '), formatCount(period.count)])),
    textIn('h2', t`Overall ratings`),
    figures([
      ...RATING_VALUES.map((rating, index) => [t`Rated ${rating}`, formatCount(ratings[index])]),
      [t`Unrated`, formatCount(unrated)],
    ]),
  ];
}

/** @param {Statistics} statistics @param {Display} display */
const meansPart = ({ tables: rowsOf }, display) => [
  textIn('h2', t`Counts and means`),
  textIn('p', t`These means cover every shot, including those pulled while dialling in. Blank values are left out.`),
  ...Object.entries(tableWords()).map(([name, { title, blank }]) => {
    const all = rowsOf[/** @type {TableName} */ (name)];
    const others = all.slice(MOST_ROWS);
    const rows = all
      .slice(0, MOST_ROWS)
      .map((row) => [
        row.name ?? blank,
        formatCount(row.count),
        ...AVERAGED.map((field) => formatMean(field, row.means[field.key], display)),
      ]);
    if (others.length > 0) {
      rows.push([
        plural({ count: others.length }, { one: '# other', other: '# others' }),
        formatCount(sumBy(others, 'count')),
        ...AVERAGED.map(() => ''),
      ]);
    }
    return element('section', table('named', [[title, t`Shots`, ...AVERAGED.map(headOf)], ...rows]));
  }),
];

/**
 * The period and the rest of the filter. An end that the filter leaves open is the first or last day with shots.
 * @param {Statistics} statistics
 * @param {HistoryFilter} filter
 * @param {Library} library
 */
function describeScope({ count, days }, filter, library) {
  const span = count > 0 ? spanOf(days) : null;
  return joinFacts(
    describeDays({ fromDay: filter.fromDay ?? span?.firstDay ?? null, toDay: filter.toDay ?? span?.lastDay ?? null }),
    ...listFilter({ ...filter, fromDay: null, toDay: null }, library),
  );
}

/**
 * @param {Statistics} statistics
 * @param {{ day: string, filter: HistoryFilter, library: Library, dailySettings: DailySettings, display: Display }} about
 */
export const toReport = (statistics, { day, filter, library, dailySettings, display }) =>
  [
    // eslint-disable-next-line lingui/no-unlocalized-strings -- HTML.
    `<!doctype html>\n<html lang="${spokenLanguage()}">\n<meta charset="utf-8">\n<meta name="viewport" content="width=device-width">\n`,
    textIn('title', t`Espresso report`),
    element('style', STYLE),
    textIn('h1', t`Espresso report`),
    textIn('p', describeScope(statistics, filter, library)),
    figures(listTotals(statistics)),
    textIn('p', describeLeftOut(statistics)),
    ...(statistics.count > 0
      ? [...lastShotsPart(dailySettings, display), ...countsPart(statistics, filter), ...meansPart(statistics, display)]
      : []),
    element('footer', textIn('p', t`Exported on ${{ day: formatDay(day) }}.`)),
  ].join('');
