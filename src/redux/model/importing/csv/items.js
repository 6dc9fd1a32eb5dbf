// The beans and equipment that a table's rows name.
import findLast from 'lodash/findLast';

import { FIELD } from '../../fields';
import { foldText } from '../../text';
import { BLANK, buildRecord, fitText, keptInNotes, storable } from '../foreignValues';
import { likeness, nameKey } from '../libraryMatcher';
import { stableId } from '../stableId';
import { cellOf } from './shotRows';

/** @import { LibraryKind } from '../../records' */
/** @import { Fitted } from '../foreignValues' */
/** @import { Bag, LibraryMatcher } from '../libraryMatcher' */
/** @import { Notices } from '../notices' */
/** @import { Matches } from './columns' */
/** @import { Row } from './rows' */
/** @import { Column } from './table' */
/** @import { DatedRow } from './timeline' */

/** How many earlier bags of a name a row is compared with. An older one is still found by its id. */
const MOST_OPEN_BAGS = 20;

const ROAST_LEVELS = Object.entries({
  light: /^(light|hell|claire?|claro|chiar[ao])$/,
  medium: /^(medium|med|mittel|moyenne?|medi[ao])$/,
  dark: /^(dark|dunkel|foncee?|oscuro|scur[ao])$/,
});

/** @param {string} cell @returns {Fitted} */
function fitRoastLevel(cell) {
  if (cell === '') return BLANK;
  const word = foldText(cell).replace(/ roast$/, '');
  const level = ROAST_LEVELS.find(([, pattern]) => pattern.test(word))?.[0];
  return level ? { value: level } : { value: 'other', remark: `${FIELD.roastLevel.label}: ${cell}` };
}

/**
 * @param {Matches} matches
 * @param {(row: Row, column: Column | undefined) => string} textOf
 * @param {LibraryMatcher} matcher
 * @param {Notices} notices
 */
export function createItemFinder(matches, textOf, matcher, notices) {
  /** The bags of each name, the one in use last. @type {Map<string, (Bag & { id: string })[]>} */
  const bagsByName = new Map();
  /** @type {Map<string, string>} */
  const idsByCells = new Map();

  /** @param {DatedRow} dated */
  function fitBean({ row, roastDate }) {
    const roasted = cellOf(row, matches.roastDate);
    return {
      roaster: fitText(FIELD.roaster, textOf(row, matches.roaster)),
      origin: fitText(FIELD.origin, textOf(row, matches.origin)),
      process: fitText(FIELD.process, textOf(row, matches.process)),
      roastLevel: fitRoastLevel(cellOf(row, matches.roastLevel)),
      roastDate: roasted && !roastDate ? keptInNotes(FIELD.roastDate, roasted, 'a date') : { value: roastDate },
    };
  }

  /**
   * A row that leaves the roaster or the roast date blank means the bag that was in use.
   * @param {string} name
   * @param {Bag} details
   */
  function idOfBag(name, details) {
    const bags = bagsByName.get(name) ?? [];
    const known = findLast(bags, (bag) => likeness(bag, details) >= 0);
    /** @type {Bag & { id: string }} */
    const bag = known ?? { id: stableId(`beans ${name} ${nameKey(details.roaster ?? '')} ${details.roastDate ?? ''}`) };
    Object.assign(bag, { roaster: bag.roaster || details.roaster, roastDate: bag.roastDate || details.roastDate });
    if (bags.at(-1) !== bag)
      bagsByName.set(name, [...bags.filter((other) => other !== bag).slice(-MOST_OPEN_BAGS), bag]);
    return bag.id;
  }

  /** @param {LibraryKind} kind @param {string} name @param {DatedRow} dated */
  function idByName(kind, name, { row, roastDate }) {
    if (kind === 'beans' && (matches.roaster || matches.roastDate)) {
      return idOfBag(nameKey(name), { roaster: textOf(row, matches.roaster), roastDate });
    }
    const cells = `${kind} ${name}`;
    const id = idsByCells.get(cells) ?? stableId(`${kind} ${nameKey(name)}  `);
    idsByCells.set(cells, id);
    return id;
  }

  /**
   * @param {LibraryKind} kind
   * @param {string} name
   * @param {string | null} ownId The id that our own export gives it.
   * @param {DatedRow} dated
   * @param {string} createdAt
   */
  return (kind, name, ownId, dated, createdAt) => {
    if (name === '' || storable(name).trim() === '') return null;
    const id = ownId ?? idByName(kind, name, dated);
    return matcher.resolve(kind, id, () => {
      const fitted = { name: fitText(FIELD.name, name), ...(kind === 'beans' && fitBean(dated)) };
      return buildRecord(kind, { id, createdAt, updatedAt: createdAt }, fitted, notices);
    });
  };
}
