// What a scale puts into the open shot. It never replaces a value that the user typed.
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import omitBy from 'lodash/omitBy';
import pickBy from 'lodash/pickBy';

import { momentNow, readDraftForm } from '@/redux/model/records/shotDraft';
import { asTyped } from '@/redux/model/values/numbers';
import { decodeSamples, samplesOf } from '@/redux/model/values/samples';
import { changeFields } from './editDraft';
import { draftChanged, editorOf } from './editorSlice';

/** @import { Weighed } from '@/redux/model/records/shotDraft' */
/** @import { State, Thunk } from '@/redux/store' */

/** @param {number | null} value */
const textOf = (value) => (value === null ? '' : asTyped(value.toFixed(1)));

/** @param {Weighed} [weighed] */
export const weightsOf = (weighed) => samplesOf(decodeSamples(weighed?.samples ?? ''), 'weightG');

/** @param {State} state */
export const doseOf = (state) => readDraftForm(editorOf(state), momentNow()).valid.doseG;

/**
 * For a weight that the user takes with a tap.
 * @param {'doseG' | 'yieldG'} key
 * @param {number} grams
 */
export const takeWeight = (key, grams) => changeFields({ [key]: textOf(grams) });

/**
 * @param {Omit<Weighed, 'filled'>} recorded
 * @param {Record<string, number | null>} values null empties a field that the scale filled.
 * @returns {Thunk}
 */
export const keepWeighed =
  (recorded, values) =>
  (dispatch, getState, { device }) => {
    const { changes, weighed: before } = editorOf(getState()).draft;
    const texts = pickBy(mapValues(values, textOf), (text, key) => {
      const [shown, filled] = [changes[key] ?? '', before?.filled[key] ?? ''];
      return shown === filled && shown !== text;
    });
    const weighed = { ...recorded, filled: { ...before?.filled, ...texts } };
    if (isEqual(weighed, before)) return;
    dispatch(draftChanged({ weighed, ...(Object.keys(texts).length > 0 && { changes: { ...changes, ...texts } }) }));
    if (weighed.hasEnded && !before?.hasEnded) device.tick();
  };

/**
 * The curve, and the values that the scale filled in, belong to one run of the timer.
 * @returns {Thunk}
 */
export const dropWeighed = () => (dispatch, getState) => {
  const { changes, weighed } = editorOf(getState()).draft;
  if (weighed)
    dispatch(
      draftChanged({ weighed: undefined, changes: omitBy(changes, (text, key) => text === weighed.filled[key]) }),
    );
};
