// The statistics of a filter as one page of HTML, to print or to hand on. It loads nothing.
import { plural, t } from '@lingui/core/macro';
import escape from 'lodash/escape';
import sumBy from 'lodash/sumBy';

import { describePeriod, formatDay } from '@/redux/model/display/dateText';
import { labelWithUnit } from '@/redux/model/display/format';
import { periodsUpTo, spanOf } from '@/redux/model/display/periods';
import { AVERAGED } from '@/redux/model/display/statistics';
import { describeLeftOut, formatMean, listTotals, tableWords } from '@/redux/model/display/statisticsText';
import { RATING_VALUES } from '@/redux/model/records/fields';
import { spokenLanguage } from '@/redux/model/values/language';
import { formatCount, joinFacts } from '@/redux/model/values/text';

/** @import { Display } from '@/redux/model/display/format' */
/** @import { Statistics } from '@/redux/model/display/statistics' */
/** @import { TableName } from '@/redux/model/display/statisticsText' */
/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */

/** What fits a sheet of paper. */
const [MOST_ROWS, MOST_PERIODS] = [5, 14];

// eslint-disable-next-line lingui/no-unlocalized-strings -- CSS.
const STYLE = `
  @page { margin: 12mm }
  body { max-width: 700px; margin: 0 auto; padding: 12px; font: 12px/1.3 system-ui, sans-serif; color: #2a1b11 }
  h1 { margin: 0; font: bold 22px Georgia, serif }
  p { margin: 4px 0 }
  table { width: 100%; margin: 12px 0 0; border-collapse: collapse; font-variant-numeric: tabular-nums }
  th, td { padding: 2px 6px; border-bottom: 1px solid #d5c2a1; text-align: right; unicode-bidi: plaintext }
  th { border-color: #6b3410; color: #6b3410 }
  .named :is(th, td):first-child { width: 38%; text-align: left; overflow-wrap: anywhere }
  @media print { .named td:first-child { max-width: 0; overflow: hidden; white-space: nowrap; text-overflow: ellipsis } }
  .even { table-layout: fixed }
  .even :is(th, td) { text-align: center }
  .totals td { font: bold 18px Georgia, serif }`;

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

/** @param {string | false | null} text */
const paragraph = (text) => (text ? element('p', escape(text)) : '');

/** @param {Statistics} statistics @param {HistoryFilter} filter */
function charts({ days, ratings, unrated }, filter) {
  const span = spanOf(days);
  const periods = periodsUpTo(days, { ...span, most: MOST_PERIODS }, filter);
  const rest = sumBy(Object.entries(days), ([day, count]) => (day < periods[0].fromDay ? count : 0));
  return [
    table('even', [
      periods.map((period) => describePeriod(period, span.unit).lines.join(' ')),
      periods.map(({ count }) => formatCount(count)),
    ]),
    paragraph(
      [
        { day: t`Shots by day.`, week: t`Shots by week, each under its first day.`, month: t`Shots by month.` }[
          span.unit
        ],
        rest > 0 ? plural(rest, { one: '# shot came earlier.', other: '# shots came earlier.' }) : '',
      ].join(' '),
    ),
    table('even', [
      [...RATING_VALUES.map((rating) => t`Rated ${rating}`), t`Unrated`],
      [...ratings, unrated].map(formatCount),
    ]),
  ];
}

/** @param {Statistics} statistics @param {Display} display */
const tables = ({ tables: rowsOf }, display) =>
  Object.entries(tableWords()).map(([name, { title, blank }]) => {
    const rows = rowsOf[/** @type {TableName} */ (name)];
    const others = rows.slice(MOST_ROWS);
    return table('named', [
      [title, t`Shots`, ...AVERAGED.map((field) => labelWithUnit(field, display))],
      ...rows
        .slice(0, MOST_ROWS)
        .map((row) => [
          row.name ?? blank,
          formatCount(row.count),
          ...AVERAGED.map((field) => formatMean(field, row.means[field.key], display)),
        ]),
      ...(others.length > 0
        ? [
            [
              plural({ count: others.length }, { one: '# other', other: '# others' }),
              formatCount(sumBy(others, 'count')),
              ...AVERAGED.map(() => ''),
            ],
          ]
        : []),
    ]);
  });

/**
 * @param {Statistics} statistics
 * @param {{ day: string, filter: HistoryFilter, filterLabels: string[], display: Display }} about
 */
export function toReport(statistics, { day, filter, filterLabels, display }) {
  const title = escape(t`Espresso report`);
  const totals = listTotals(statistics);
  const span = statistics.count > 0 && spanOf(statistics.days);
  return [
    // eslint-disable-next-line lingui/no-unlocalized-strings -- HTML.
    `<!doctype html>\n<html lang="${spokenLanguage()}">\n<meta charset="utf-8">\n<meta name="viewport" content="width=device-width">\n`,
    element('title', title),
    element('style', STYLE),
    element('h1', title),
    paragraph(joinFacts(span && `${formatDay(span.firstDay)} – ${formatDay(span.lastDay)}`, ...filterLabels)),
    table(['even', 'totals'].join(' '), [totals.map(([label]) => label), totals.map(([, value]) => value)]),
    paragraph(describeLeftOut(statistics)),
    ...(span ? [...charts(statistics, filter), ...tables(statistics, display)] : []),
    paragraph(
      t`The figures beside each count are means, without missing values. Exported on ${{ day: formatDay(day) }}.`,
    ),
  ].join('');
}
