// The CSV of Smart Espresso Profiler, which Pressensor and Visualizer write too.
import { t } from '@lingui/core/macro';
import uniq from 'lodash/uniq';

import { UserError } from '@/redux/model/problems/errors';
import { fitTemperature } from '@/redux/model/readers/foreign/foreignValues';
import { numberOf, readingOf } from '@/redux/model/readers/foreign/jsonValues';
import { HEAD_ROWS } from '@/redux/model/readers/spreadsheet/cells/sheet';
import { fitRoastLevel } from '@/redux/model/readers/spreadsheet/records/items';
import { FIELD } from '@/redux/model/records/fields';
import { dateOf, firstEntered, fitRatingOf, noted, seriesOver, toShotFile } from './shotFile';

/** @import { Row, Sheet } from '@/redux/model/readers/spreadsheet/cells/sheet' */

const TASTES = [FIELD.sweetness, FIELD.acidity, FIELD.bitterness, FIELD.body];
const TASTE_SCALE = 10;

const TASTE_NOTES = ['aroma_/_fragnance', 'flavor', 'after_taste'];

/** @param {string} text */
const keyOf = (text) => text.trim().toLowerCase().replaceAll(' ', '_');

/** @param {Row} row */
const isHeader = ({ cells }) => ['information_type', 'elapsed'].every((key) => cells.map(keyOf).includes(key));

/** @param {Sheet[]} sheets */
export const isSepCsv = (sheets) => sheets.length === 1 && sheets[0].rows.slice(0, HEAD_ROWS).some(isHeader);

/** @param {Sheet[]} sheets */
export function readSepCsv([{ rows }]) {
  const header = rows.find(isHeader)?.cells.map(keyOf) ?? [];
  /** @type {(row: Row, column: string) => string} */
  const cellOf = ({ cells }, column) => cells[header.indexOf(column)]?.trim() ?? '';
  /** @param {string} type */
  const rowsOf = (type) => rows.filter((row) => keyOf(cellOf(row, 'information_type')) === type);
  const stated = new Map(rowsOf('meta').map((row) => [keyOf(cellOf(row, 'metatype')), cellOf(row, 'metadata')]));
  /** @param {string} name */
  const meta = (name) => stated.get(name) ?? '';
  /** Visualizer gives the whole name in both rows. @param {string} item */
  const nameOf = (item) =>
    uniq([meta(`${item}_brand`), meta(`${item}_model`)])
      .join(' ')
      .trim();
  if (keyOf(meta('unit_system')) === 'imperial') throw new UserError({ code: 'isImperial' });

  const moments = rowsOf('moment');
  /** @param {Row} row */
  const secondsOf = (row) => readingOf(cellOf(row, 'elapsed'));
  /** The first of some columns that has a series. @param {string[]} columns */
  const series = (...columns) =>
    columns
      .map((column) => seriesOver(moments, secondsOf)((row) => cellOf(row, column)))
      .find((samples) => samples.some(([, value]) => value > 0)) ?? [];
  const [temperature, roast] = [meta('brewing_temperature'), meta('roast_color')];
  return toShotFile({
    date: dateOf(meta('date')),
    measured: {
      weightG: series('current_total_shot_weight'),
      flowGPerS: series('flow_out'),
      pressureBar: series('pressure'),
      tempC: series('water_temperature_basket', 'water_temperature_in'),
    },
    figures: {
      doseG: meta('dose'),
      // Its comment calls it the grounds.
      yieldG: meta('weight'),
      timeS: firstEntered(meta('extraction_time'), moments.map(secondsOf).findLast(Number.isFinite)),
      preinfusionS: meta('preinfusion_time'),
      tdsPercent: meta('tds'),
    },
    values: {
      tempC: fitTemperature(Number(numberOf(temperature)), null, temperature),
      ...Object.fromEntries(TASTES.map((field) => [field.key, fitRatingOf(field, meta(field.key), TASTE_SCALE)])),
      title: noted(t`Name`, meta('name')),
      taste: noted(t`Taste`, TASTE_NOTES.map(meta).filter(Boolean).join(', ')),
    },
    grind: meta('grinder_setting'),
    grinder: nameOf('grinder'),
    machine: nameOf('espresso_machine'),
    notes: meta('description'),
    bean: {
      name: meta('beans'),
      roaster: meta('roastery'),
      roastDate: meta('roasting_date'),
      details: roast ? { roastLevel: fitRoastLevel(roast) } : {},
    },
  });
}
