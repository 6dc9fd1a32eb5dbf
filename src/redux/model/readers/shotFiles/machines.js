// The JSON files of GaggiMate, Gaggiuino and Meticulous. Without a scale, the flow into the cup that they give is an
// estimate, so it is not read.
import { t } from '@lingui/core/macro';
import findLast from 'lodash/findLast';

import { listOf, readingOf, textOf } from '@/redux/model/readers/foreign/jsonValues';
import { FIELD } from '@/redux/model/records/fields';
import { dateOf, firstEntered, fitRatingOf, noted, seriesOver, toShotFile } from './shotFile';

/** @import { Sample } from '@/redux/model/values/samples' */

/** A cup that was lifted in the end gives no yield. @param {Sample[]} weights */
const lastWeightOf = (weights) => Math.max(0, findLast(weights, ([, grams]) => Number.isFinite(grams))?.[1] ?? 0);

/** @param {any} json */
export const isGaggiMate = ({ samples }) => ['t', 'cp'].every((key) => key in Object(listOf(samples)[0]));

/** @param {any} json */
export function readGaggiMate({ timestamp, duration, volume, profile, samples, notes }) {
  const series = seriesOver(listOf(samples), (sample) => readingOf(sample?.t) / 1000);
  const weightG = series((sample) => sample?.v);
  return toShotFile({
    date: dateOf(timestamp),
    measured: { weightG, pressureBar: series((sample) => sample?.cp), tempC: series((sample) => sample?.ct) },
    figures: {
      doseG: notes?.doseIn,
      yieldG: firstEntered(notes?.doseOut, volume, lastWeightOf(weightG)),
      timeS: readingOf(duration) / 1000,
    },
    values: {
      overall: fitRatingOf(FIELD.overall, notes?.rating, 5),
      // "balanced" is what the form starts with.
      taste: noted(t`Taste`, notes?.balanceTaste !== 'balanced' && notes?.balanceTaste),
    },
    grind: notes?.grindSetting,
    profile: profile?.label ?? profile,
    notes: textOf(notes?.notes),
    bean: { name: textOf(notes?.beanType), roaster: '', roastDate: '' },
  });
}

/** @param {any} json */
export const isGaggiuino = ({ datapoints }) => 'timeInShot' in Object(datapoints?.[0] ?? datapoints);

/** @param {any} json */
export function readGaggiuino({ timestamp, duration, datapoints, profile }) {
  // An export has an object for each moment. The machine's own interface has a list for each series, in tenths.
  /** @type {(key: string) => Sample[]} */
  const series = Array.isArray(datapoints)
    ? (key) => seriesOver(datapoints, (point) => readingOf(point?.timeInShot) / 1000)((point) => point?.[key])
    : (key) =>
        seriesOver(
          listOf(datapoints.timeInShot),
          (tenths) => readingOf(tenths) / 10,
        )((_, index) => readingOf(datapoints[key]?.[index]) / 10);
  const weightG = series('shotWeight');
  return toShotFile({
    date: dateOf(timestamp),
    measured: { weightG, pressureBar: series('pressure'), tempC: series('temperature') },
    figures: { yieldG: lastWeightOf(weightG), timeS: readingOf(duration) / 10 },
    profile: profile?.name,
  });
}

/** @param {any} json */
export const isMeticulous = (json) => 'profile_name' in json && Array.isArray(json.data);

/** @param {any} json */
export function readMeticulous({ time, profile_name: profile, data }) {
  const series = seriesOver(listOf(data), (entry) => readingOf(entry?.time) / 1000);
  const weightG = series((entry) => entry?.shot?.weight);
  // The recording goes on while the piston retracts, but the profile's time stands still.
  const endMs = firstEntered(data.at(-1)?.profile_time, findLast(data, (it) => it?.status !== 'retracting')?.time);
  return toShotFile({
    date: dateOf(time),
    measured: {
      weightG,
      pressureBar: series((entry) => entry?.shot?.pressure),
      tempC: series((entry) => entry?.sensors?.tube),
    },
    figures: { yieldG: lastWeightOf(weightG), timeS: Number(endMs) / 1000 },
    profile,
  });
}

/** What a machine is to do, and not what it did. @param {any} json */
export const isProfile = (json) =>
  ['steps', 'stages', 'phases'].some((key) => Array.isArray(json[key])) &&
  ['title', 'name', 'label', 'author'].some((key) => key in json);
