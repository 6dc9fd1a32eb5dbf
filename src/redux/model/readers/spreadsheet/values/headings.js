// Finds the titles that each shot stands under. Headings also give their rows a date, details of the bean or equipment.
import pick from 'lodash/pick';

import { DETAIL_KEYS } from '@/redux/model/readers/spreadsheet/columns/targets';
import { readDate } from '@/redux/model/readers/spreadsheet/notation/dates';
import { filledCells } from '@/redux/model/readers/spreadsheet/tables/headerRows';
import { eachWithPauses, mapWithPauses } from '@/redux/model/values/eachWithPauses';
import { isText } from './rows';
import { findDate, isOnlyDate, readLabelled, readTitle } from './textLines';

/** @import { LogRow } from './rows' */
/** @typedef {import('./textLines').Title & { level: number, row?: LogRow }} Heading A sheet's name has no row. */
/** @typedef {{ titles: Heading[], shots: LogRow[] }} Section Shots that name no bean, with their titles from the top down. */

/** A line such as "Bean: Kenya" holds until the next such line. */
export const LABEL_LEVEL = 0;
/** Titles in a spreadsheet come below all of Markdown's levels. */
const [SHEET_LEVEL, REMARK_LEVEL] = [7, 8];

/**
 * Moves what a row that is no shot says into its `date`, `bean`, `details` and `equipment`.
 * @param {LogRow} row Changed in place.
 * @returns {{ title?: string, values?: Record<string, string>, isDateInText?: boolean }} Its title or labelled values.
 */
function readLine(row) {
  const cells = filledCells(row.cells);
  if (!readDate(row.date)) row.date = isOnlyDate(cells[0]) ? cells[0] : '';
  const values = row.date || row.role === 'remark' ? null : readLabelled(cells);
  const lacksDates = !row.layout.matches.pulledAt;
  if (values) {
    const details = pick(values, DETAIL_KEYS);
    const equipment = pick(values, 'machineName', 'grinderName', 'basketName');
    if (Object.keys(details).length > 0) row.details = details;
    if (Object.keys(equipment).length > 0) row.equipment = equipment;
    [row.bean, row.date] = ['', (lacksDates && values.pulledAt) || ''];
    return { values, isDateInText: true };
  }
  const found = lacksDates && !row.date && standsOut(row) ? findDate(cells.join(' ')) : null;
  // Words in the column of beans, such as "NEW BAG", are a title like any other: they name a bean only if it is chosen.
  const title = found?.rest ?? (row.bean || (row.date || row.role === 'remark' ? '' : cells[0]));
  [row.bean, row.date] = ['', found?.date ?? row.date];
  return { title, isDateInText: found !== null };
}

/** Text right under a shot is more likely a remark than a heading. @param {LogRow} row */
const standsOut = ({ role, isApart }) => role === 'above' || (role === 'heading' && isApart);

/**
 * The titles in force after a line. As in an outline, a title ends those of its own level and below.
 * @param {Heading[]} titles
 * @param {LogRow} row
 * @param {string} text
 * @param {LogRow} [previous]
 */
function titlesAfter(titles, row, text, previous) {
  const title = readTitle(text);
  // A line right under a bean's name says more about that bean.
  const isUnderText = !row.level && !row.isApart && previous && isText(previous);
  const addsToName = isUnderText && titles.some((other) => other.row && other.isLikelyBean);
  const isLikelyBean = Boolean(title?.isLikelyBean) && standsOut(row) && !addsToName && !row.date;
  const level = row.level ?? (isLikelyBean ? SHEET_LEVEL : REMARK_LEVEL);
  const kept = titles.filter((other) => other.level < level || addsToName);
  if (title) return [...kept, { ...title, isLikelyBean, level, row }];
  return row.level && kept.length < titles.length ? kept : titles;
}

/**
 * @param {LogRow[]} rows Changed in place.
 * @param {import('./rows').Asking['pause']} pause
 * @returns {Promise<Section[]>}
 */
export async function findSections(rows, pause) {
  const lines = await mapWithPauses(rows, pause, (row) => (isText(row) ? readLine(row) : undefined));
  const withCards = new Set(rows.filter((_, index) => lines[index]?.values).map(({ sheet }) => sheet));
  /** @type {Section[]} */
  const sections = [];
  let [titles, hasBean, dateLevel, isDateInText] = [/** @type {Heading[]} */ ([]), false, 0, false];
  /** @type {LogRow['equipment']} */
  let inUse;
  await eachWithPauses(rows, pause, (row, index) => {
    const [previous, line, before] = [rows[index - 1], lines[index], titles];
    if (row.sheet !== previous?.sheet) {
      titles = [readTitle(row.sheet.name) ?? []].flat().map((title) => ({ ...title, level: SHEET_LEVEL }));
      inUse = undefined;
    }
    // Beside "Roaster, Quay", a line such as "Altitude, 1900" is another detail and no title.
    const isDetail = row.role === 'above' && withCards.has(row.sheet) && filledCells(row.cells).length > 1;
    if (line?.title && !isDetail) titles = titlesAfter(hasBean ? [] : titles, row, line.title, previous);
    if (line?.values?.beanName) titles = [{ name: line.values.beanName, isLikelyBean: true, level: LABEL_LEVEL, row }];
    if (line && row.date) [dateLevel, isDateInText] = [row.level ?? 0, Boolean(line.isDateInText)];
    else if (row.level && row.level <= dateLevel && !isText(previous)) row.endsDate = true;
    if (isDateInText && !row.layout.matches.pulledAt) row.isDateInText = true;
    // Unlike a bean's details, equipment holds until another line of its sheet names other equipment.
    if (row.equipment) inUse = { ...inUse, ...row.equipment };
    else if (inUse && row.role === 'shot') row.equipment = inUse;

    if (titles !== before) sections.push({ titles, shots: [] });
    hasBean = (hasBean && titles === before) || (row.role === 'shot' && row.bean !== '');
    if (row.role === 'shot' && !hasBean) sections[sections.length - 1].shots.push(row);
  });
  return sections.filter(({ shots }) => shots.length > 0);
}
