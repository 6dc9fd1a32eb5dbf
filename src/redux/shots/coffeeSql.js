// What all the bags of a coffee add up to.
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';

import { eachIdIn } from '@/redux/database/idSetsSql';
import { firstShot, NEWEST_FIRST, selectNamedShots, selectRecords } from '@/redux/database/tables';
import { OF_BAGS } from '@/redux/library/stockSql';
import { summariseGrinds } from '@/redux/model/display/grindUse';
import { bagsOfCoffee } from '@/redux/model/records/coffees';
import { nameSortKey } from '@/redux/model/values/text';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Ratings } from '@/redux/model/display/coffeeList' */

const LATEST_NOTES = 5;

/**
 * Each bag's ratings, by its id.
 * @param {Sql} sql
 * @param {string} [where]
 * @param {string[]} [params]
 * @returns {Promise<Record<string, Ratings | undefined>>}
 */
export async function selectRatings(sql, where = 'NOT INDEXED', params = []) {
  const rows = await sql.all(
    `SELECT beanId, count(*) AS shots, count(overall) AS rated, total(overall) AS sum, max(pulledAt) AS lastUse
     FROM shots ${where} GROUP BY beanId`,
    params,
  );
  return Object.assign(Object.create(null), keyBy(rows, 'beanId'));
}

/**
 * The settings on each grinder, with the last shot that had one.
 * @param {Sql} sql
 * @param {string} ids
 */
async function selectGrinders(sql, ids) {
  const settings = await sql.all(
    `SELECT grinderId, grindSetting, count(*) AS count FROM shots INDEXED BY shots_by_bean
     WHERE ${OF_BAGS} AND grindSetting NOT NULL GROUP BY grinderId, grindSetting`,
    [ids],
  );
  const grinders = [];
  for (const use of summariseGrinds(settings)) {
    const last = await firstShot(
      sql,
      `WHERE serial = (SELECT serial FROM shots INDEXED BY shots_by_bean
         WHERE ${OF_BAGS} AND grinderId IS ? AND grindSetting NOT NULL ${NEWEST_FIRST} LIMIT 1)`,
      [ids, use.grinderId],
    );
    if (last) grinders.push({ use, last });
  }
  return grinders;
}

/**
 * Each taste tag with the number of its shots, the most frequent first.
 * @param {Sql} sql
 * @param {string} ids
 * @returns {Promise<{ id: string, name: string, shots: number }[]>}
 */
async function selectTastes(sql, ids) {
  const rows = await sql.all(
    `SELECT tags.id, name, count(*) AS shots
     FROM (SELECT tasteTagIds FROM shots INDEXED BY shots_by_bean WHERE ${OF_BAGS}), ${eachIdIn('tasteTagIds')} AS tagged
     JOIN tags ON tags.id = tagged.value GROUP BY tags.id`,
    [ids],
  );
  return sortBy(
    rows,
    ({ shots }) => -shots,
    ({ name }) => nameSortKey(name),
  );
}

/**
 * @param {Sql} sql
 * @param {string} beanId Any bag of the coffee.
 */
export async function selectCoffee(sql, beanId) {
  const bags = bagsOfCoffee(beanId, await selectRecords(sql, 'beans', 'ORDER BY createdAt DESC, id'));
  if (bags.length === 0) return null;
  const ids = JSON.stringify(bags.map(({ id }) => id));
  return {
    bags,
    ratings: await selectRatings(sql, `WHERE ${OF_BAGS}`, [ids]),
    grinders: await selectGrinders(sql, ids),
    tastes: await selectTastes(sql, ids),
    noted: await selectNamedShots(
      sql,
      `WHERE serial IN (SELECT serial FROM shots INDEXED BY shots_by_bean
         WHERE ${OF_BAGS} AND notes NOT NULL ${NEWEST_FIRST} LIMIT ${LATEST_NOTES}) ${NEWEST_FIRST}`,
      [ids],
    ),
  };
}
