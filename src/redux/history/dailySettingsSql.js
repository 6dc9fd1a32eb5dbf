// The last shot of each day, for each coffee and grinder: where that day's dialling in ended.
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';

import { selectManyNamedShots } from '@/redux/database/tables';
import { selectItems } from '@/redux/library/librarySql';
import { equipmentNameOf } from '@/redux/model/display/itemText';
import { bagsOfCoffee } from '@/redux/model/records/coffees';
import { joinFacts, nameSortKey } from '@/redux/model/values/text';
import { localDayOf } from '@/redux/model/values/time';
import { selectPage } from './historySql';

/** @import { Database } from '@/redux/database/database' */
/** @import { DailySettings } from '@/redux/model/formats/report' */
/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */
/** @import { Bean, NamedShot } from '@/redux/model/records/records' */

/** A month. A longer list would bury the rest of the report. */
const MOST_DAYS = 31;

const SHOTS_PER_QUERY = 500;

/**
 * Gives every bag of a coffee the same one of them: the first that it is asked about.
 * @param {Bean[]} beans
 */
function coffeeFinder(beans) {
  /** @type {Map<string, Bean>} */
  const coffees = new Map();
  return (/** @type {string} */ beanId) => {
    const bag = coffees.has(beanId) ? undefined : beans.find(({ id }) => id === beanId);
    if (bag) for (const { id } of bagsOfCoffee(beanId, beans)) coffees.set(id, bag);
    return coffees.get(beanId);
  };
}

/**
 * @param {Database} database
 * @param {HistoryFilter} filter
 * @param {string[]} days Those with matching shots. Only the latest are read.
 * @returns {Promise<DailySettings>}
 */
export async function selectDailySettings(database, filter, days) {
  const [fromDay] = [...days].sort().slice(-MOST_DAYS);
  const library = await database.enqueue(selectItems);
  const coffeeOf = coffeeFinder(library.beans);
  const grinderNameOf = memoize((/** @type {string | null} */ id) => equipmentNameOf(id, library.grinders));
  /** @type {Map<string, DailySettings['tables'][number]>} */
  const tables = new Map();

  /** @param {NamedShot} shot The shots come newest first, so the first of a day is its last. */
  function add(shot) {
    const coffee = coffeeOf(shot.beanId);
    if (!coffee) return;
    const key = JSON.stringify([coffee.id, shot.grinderId]);
    const table = tables.get(key) ?? {
      coffee: joinFacts(coffee.name, coffee.roaster),
      grinder: grinderNameOf(shot.grinderId),
      lastShots: {},
    };
    table.lastShots[localDayOf(shot)] ??= shot;
    tables.set(key, table);
  }

  /** @type {NamedShot[]} */
  let page = [];
  do {
    const after = page.at(-1) ?? null;
    page = await database.enqueue((sql) =>
      selectPage(sql, { ...filter, fromDay: fromDay ?? filter.fromDay }, after, SHOTS_PER_QUERY, selectManyNamedShots),
    );
    page.forEach(add);
  } while (page.length === SHOTS_PER_QUERY);

  return {
    tables: sortBy([...tables.values()], ({ coffee, grinder }) => nameSortKey(`${coffee}\n${grinder ?? ''}`)),
    limitedTo: days.length > MOST_DAYS ? MOST_DAYS : null,
  };
}
