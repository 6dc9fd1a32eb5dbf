// The one table of record kinds. Backups, merging, copies, Undo, "Merge into…", quarantine, salvage and erasing follow it.
import { t } from '@lingui/core/macro';

/** @import { Entity } from './records' */

/**
 * A field that holds the id of another record.
 * @typedef {object} Reference
 * @property {Entity} to
 * @property {'refuse' | 'delete' | 'clear'} onDelete What deleting that record does. With `delete` it owns this one.
 * @property {boolean} [isSet] It holds any number of ids (values/idSets.js), and `clear` takes out only the one.
 * @property {boolean} [canBeLost] Where a file or a damaged log lacks that record, this one is kept without the link.
 */

/**
 * @typedef {object} Kind
 * @property {() => string} title
 * @property {() => string} titles
 * @property {Record<string, Reference>} [references] By the field's key.
 * @property {string[]} [pagedBy] There can be very many, so they are read in pages, in this order. Other kinds are held in memory.
 * @property {boolean} [isOptional] A backup has this list only when it is not empty.
 * @property {string[]} [sameIf] Two records that agree in these fields may be one, typed on two devices.
 */

/** @param {Reference['onDelete']} onDelete */
const toEquipment = (onDelete) =>
  /** @type {const} */ ({
    machineId: { to: 'machines', onDelete },
    grinderId: { to: 'grinders', onDelete },
    basketId: { to: 'baskets', onDelete },
  });

const TO_TAGS = /** @type {const} */ ({ to: 'tags', onDelete: 'clear', isSet: true, canBeLost: true });

/**
 * A kind's key names its table and its list in a backup. A new one comes last, because the names of snapshots hold the
 * counts in this order.
 * @type {Record<Entity, Kind>}
 */
export const KINDS = {
  beans: {
    title: () => t`Bean`,
    titles: () => t`Beans`,
    references: { previousBagId: { to: 'beans', onDelete: 'clear' } },
    sameIf: ['name', 'roaster', 'roastDate'],
  },
  machines: { title: () => t`Machine`, titles: () => t`Machines`, sameIf: ['name', 'model'] },
  grinders: { title: () => t`Grinder`, titles: () => t`Grinders`, sameIf: ['name', 'model'] },
  baskets: { title: () => t`Basket`, titles: () => t`Baskets`, sameIf: ['name', 'model', 'nominalDoseG'] },
  shots: {
    title: () => t`Shot`,
    titles: () => t`Shots`,
    references: {
      beanId: { to: 'beans', onDelete: 'refuse' },
      ...toEquipment('refuse'),
      portionId: { to: 'portions', onDelete: 'refuse', canBeLost: true },
      setupTagIds: TO_TAGS,
      tasteTagIds: TO_TAGS,
    },
    pagedBy: ['pulledAt', 'createdAt', 'id'],
  },
  events: { title: () => t`Event`, titles: () => t`Events`, references: toEquipment('delete'), isOptional: true },
  curves: {
    title: () => t`Curve`,
    titles: () => t`Curves`,
    references: { shotId: { to: 'shots', onDelete: 'delete' } },
    pagedBy: ['id'],
    isOptional: true,
  },
  portions: {
    title: () => t`Portion`,
    titles: () => t`Portions`,
    references: { beanId: { to: 'beans', onDelete: 'delete' }, fromPortionId: { to: 'portions', onDelete: 'clear' } },
    pagedBy: ['id'],
    isOptional: true,
  },
  photos: {
    title: () => t`Photo`,
    titles: () => t`Photos`,
    references: { beanId: { to: 'beans', onDelete: 'delete' }, shotId: { to: 'shots', onDelete: 'delete' } },
    pagedBy: ['id'],
    isOptional: true,
  },
  tags: { title: () => t`Tag`, titles: () => t`Tags`, isOptional: true },
};

/** @param {Entity} entity @returns {Entity[]} It, after the kinds that it refers to. */
const afterItsTargets = (entity) => [
  ...Object.values(KINDS[entity].references ?? {}).flatMap(({ to }) => (to === entity ? [] : afterItsTargets(to))),
  entity,
];

export const LISTED_KINDS = /** @type {Entity[]} */ (Object.keys(KINDS));

/** The order in which records can be written. */
export const KINDS_IN_ORDER = [...new Set(LISTED_KINDS.flatMap(afterItsTargets))];

/** @type {(Reference & { from: Entity, key: string })[]} */
export const REFERENCES = KINDS_IN_ORDER.flatMap((from) =>
  Object.entries(KINDS[from].references ?? {}).map(([key, reference]) => ({ ...reference, from, key })),
);

/** A log can lack these links without any edit: a CSV file has no portions, and release 1.1.0 kept no tags. */
export const LOSABLE_KEYS = REFERENCES.filter(({ canBeLost }) => canBeLost).map(({ key }) => key);

export const SET_REFERENCES = REFERENCES.filter(({ isSet }) => isSet);
export const SET_KEYS = SET_REFERENCES.map(({ key }) => key);

/** @param {Entity} entity */
export const referencesFrom = (entity) => REFERENCES.filter(({ from }) => from === entity);

/** @param {Entity} entity */
export const referencesTo = (entity) => REFERENCES.filter(({ to }) => to === entity);

/** Whether a record cannot be stored without the one that it refers to. @param {Reference} reference */
export const isNeeded = ({ onDelete }) => onDelete !== 'clear';

/** Whether a record is of any use once the one that it refers to is lost. @param {Reference} reference */
export const outlivesLoss = (reference) => !isNeeded(reference) || reference.canBeLost === true;

/** @param {Entity} entity */
export const isPaged = (entity) => KINDS[entity].pagedBy !== undefined;
