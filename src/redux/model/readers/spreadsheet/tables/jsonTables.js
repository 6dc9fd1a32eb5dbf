// A JSON list of objects is a table: the keys are its header, and each object is a row.
import isPlainObject from 'lodash/isPlainObject';

import { checkSheetSize } from '@/redux/model/readers/spreadsheet/cells/sheet';
import { readHeader } from '@/redux/model/readers/spreadsheet/notation/headers';
import { mapWithPauses } from '@/redux/model/values/eachWithPauses';

/** @param {any} list */
const isList = (list) => Array.isArray(list) && list.length > 0 && list.every(isPlainObject);

/** The readings in a machine's file of one shot are a list too, but have no dose or grind. @param {any} shot */
const isShot = (shot) =>
  cellsOf(shot).some(([key]) => /doseG|grindSetting/.test(Object.keys(readHeader(key).ranks).join()));

/** A file's list, or its lists by their keys, as in `{ "shots": […] }`. @param {any} json @returns {[string, any][]} */
export function listsIn(json) {
  const lists = Object.entries(Array.isArray(json) ? { '': json } : json).filter(([, list]) => isList(list));
  return lists.some(([key, [first]]) => key === '' || isShot(first)) ? lists : [];
}

/** `{ "bean": { "name": … } }` gives the column "bean name". @param {object} object @returns {string[][]} */
const cellsOf = (object, prefix = '') =>
  Object.entries(object).flatMap(([key, value]) => {
    if (isPlainObject(value)) return cellsOf(value, `${prefix}${key} `);
    const parts = [value ?? ''].flat().map((part) => (typeof part === 'object' ? JSON.stringify(part) : part));
    return [[prefix + key, parts.join(', ')]];
  });

/**
 * @param {[string, object[]]} list With its key.
 * @param {import('@/redux/model/readers/files/fileLimits').Pause} pause
 * @returns {Promise<import('./tables').Table>}
 */
export async function tableOfList([name, objects], pause) {
  /** @type {Map<string, number>} */
  const indexOf = new Map();
  let number = 0;
  const rows = await mapWithPauses(objects, pause, (object) => {
    const cells = Array(indexOf.size).fill('');
    for (const [key, cell] of cellsOf(object))
      cells[indexOf.get(key) ?? indexOf.set(key, indexOf.size).size - 1] = cell;
    checkSheetSize({ columns: indexOf.size, cells: (number += 1) * indexOf.size });
    return { number, cells };
  });
  const sheet = { name, rows, delimiter: null, notices: [] };
  return { sheet, start: 1, above: [], labels: [...indexOf.keys()], rows };
}
