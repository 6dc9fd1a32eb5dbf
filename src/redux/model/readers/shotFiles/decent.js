// Decent's app writes each shot twice: as Tcl in a .shot file, and as JSON.
import { strFromU8 } from 'fflate';
import attempt from 'lodash/attempt';
import pickBy from 'lodash/pickBy';

import { UserError } from '@/redux/model/problems/errors';
import { listOf, readingOf, textOf } from '@/redux/model/readers/foreign/jsonValues';
import { fitRoastLevel } from '@/redux/model/readers/spreadsheet/records/items';
import { FIELD } from '@/redux/model/records/fields';
import { dateOf, firstEntered, fitRatingOf, seriesOver, toShotFile, withLocalTime } from './shotFile';
import { readPairs } from './tcl';

/** @typedef {Record<string, unknown>} Named By the names that a .shot file uses. */

const OTHER_BREW = /filter|pour|tea|clean|calibrat/i;

/** These two groups can be malformed, so their braces cannot be counted. */
const UNUSED_GROUPS = /^(profile|machine) \{\n[^]*?(^\}|(?![^]))/gm;

/** @param {Uint8Array} head */
export function isDecentText(head) {
  const starts = /^(\xef\xbb\xbf)?\s*(clock|sequence_id|filename|advanced_shot) /.test(
    strFromU8(head.subarray(0, 40), true),
  );
  return starts && /\b(espresso_elapsed|advanced_shot)\s+\{/.test(strFromU8(head, true));
}

/** @param {any} json */
export const isDecentJson = (json) => Array.isArray(json.elapsed) && Array.isArray(json.pressure?.pressure);

/**
 * A series usually starts with a placeholder, for which there is no time.
 * @param {any[]} times
 * @param {any[]} values
 */
function seriesOf(times, values) {
  const skipped = values.length === times.length + 1 ? 1 : 0;
  return seriesOver(times, readingOf)((_, index) => values[index + skipped]);
}

/**
 * @param {Named} shot
 * @param {Named} settings
 * @param {(value: unknown) => any[]} toList
 */
function readDecent(shot, settings, toList) {
  const times = toList(shot.espresso_elapsed);
  const lastS = readingOf(times.at(-1));
  /** @param {string} name */
  const series = (name) => seriesOf(times, toList(shot[name]));
  // The scale's own readings go on after the pump has stopped, and so reach the yield.
  const ofScale = seriesOf(toList(shot.scale_raw_arrival), toList(shot.scale_raw_weight));
  const coversShot = ofScale[0]?.[0] < 1 && ofScale[ofScale.length - 1][0] > lastS - 1;
  const [beverage, roast] = [settings.beverage_type, settings.roast_level].map(textOf);
  return toShotFile({
    date: withLocalTime(dateOf(shot.clock), shot.local_time),
    measured: {
      weightG: coversShot ? ofScale : series('espresso_weight'),
      pressureBar: series('espresso_pressure'),
      tempC: series('espresso_temperature_basket'),
    },
    figures: {
      doseG: firstEntered(settings.grinder_dose_weight, settings.DSx_bean_weight, settings.bean_weight),
      yieldG: settings.drink_weight,
      timeS: lastS || shot.time,
      tdsPercent: settings.drink_tds,
    },
    values: { overall: fitRatingOf(FIELD.overall, settings.espresso_enjoyment, 100) },
    grind: settings.grinder_setting,
    grinder: textOf(settings.grinder_model),
    profile: settings.profile_title,
    notes: textOf(settings.espresso_notes),
    otherBrew: OTHER_BREW.test(beverage) ? beverage : '',
    bean: {
      name: textOf(settings.bean_type),
      roaster: textOf(settings.bean_brand),
      roastDate: textOf(settings.roast_date),
      notes: textOf(settings.bean_notes),
      details: roast ? { roastLevel: fitRoastLevel(roast) } : {},
    },
  });
}

/** @param {string} text */
export function readDecentText(text) {
  const { pairs, isWhole } = readPairs(text.replace(/\r\n?/g, '\n').replace(UNUSED_GROUPS, ''));
  if ('advanced_shot' in pairs && !('espresso_elapsed' in pairs)) throw new UserError({ code: 'isProfile' });
  // A stray opening brace in a note leaves the settings open too, but the file then still ends with a closing line.
  if (!isWhole && !/\n\}\s*$/.test(text.slice(-20))) throw new UserError({ code: 'fileCutOff' });
  // That note would swallow the settings after it, and a stray closing brace leaves them outside their group.
  const { settings = '' } = pairs;
  const parts = (isWhole ? [settings] : settings.split('\n')).map((part) => readPairs(part).pairs);
  return readDecent(pairs, Object.assign({}, pairs, ...parts), (list) => textOf(list).match(/\S+/g) ?? []);
}

/** @param {any} json */
export function readDecentJson({ meta, profile, app, ...json }) {
  const shot = {
    clock: json.clock ?? json.timestamp,
    local_time: json.date,
    time: meta?.time,
    espresso_elapsed: json.elapsed,
    espresso_weight: json.totals?.weight,
    espresso_pressure: json.pressure?.pressure,
    espresso_temperature_basket: json.temperature?.basket,
  };
  const stated = {
    grinder_dose_weight: meta?.in,
    drink_weight: meta?.out,
    grinder_setting: meta?.grinder?.setting,
    grinder_model: meta?.grinder?.model,
    bean_brand: meta?.bean?.brand,
    bean_type: meta?.bean?.type,
    bean_notes: meta?.bean?.notes,
    roast_date: meta?.bean?.roast_date,
    roast_level: meta?.bean?.roast_level,
    espresso_enjoyment: meta?.shot?.enjoyment,
    espresso_notes: meta?.shot?.notes,
    drink_tds: meta?.shot?.tds,
    beverage_type: profile?.beverage_type,
    profile_title: profile?.title,
  };
  return readDecent(shot, { ...app?.data?.settings, ...pickBy(stated, (value) => firstEntered(value)) }, listOf);
}

/** As the app writes it, which may not parse. @param {string} head */
export const startsAsDecentJson = (head) => /^\s*\{[^{[]*"clock":[^{[]*"elapsed": *\[/.test(head.slice(0, 500));

/**
 * The app writes its profile and settings unchecked, which can make the JSON invalid. Each top member starts a line,
 * so the sound ones can be read alone.
 * @param {string} text
 */
export function readDecentJsonText(text) {
  const whole = attempt(JSON.parse, text);
  if (!(whole instanceof Error)) return readDecentJson(whole);
  const body = text.trim().slice(1);
  if (!/\n\}$/.test(body)) throw new UserError({ code: 'fileCutOff' });
  const indent = /\n([ \t]*)"/.exec(body)?.[1] ?? '';
  const members = body
    .slice(0, -1)
    .split(new RegExp(`,?\\r?\\n${indent}(?="\\w+":)`))
    .map((member) => attempt(JSON.parse, `{${member.replace(/[\0-\x1f]/g, ' ')}}`));
  const json = Object.assign({}, ...members.filter((member) => !(member instanceof Error)));
  if (!isDecentJson(json) || (!json.meta && !json.app)) throw new UserError({ code: 'fileNotJson' });
  return readDecentJson(json);
}
