// A tag is a name that the user gives to shots. A shot keeps the ids of its tags in one field for each type of tag.
import { stableId } from '@/redux/model/values/ids';
import { withId } from '@/redux/model/values/idSets';
import { caseless } from '@/redux/model/values/text';
import { describeFault } from './faults';
import { blankRecord, FIELD } from './fields';
import { validateRecord } from './validation';

/** @import { Shot, Tag, TagType } from './records' */

/** @type {TagType[]} */
export const TAG_TYPES = ['setup', 'taste'];

/** The key of the field in which a shot has each type of tag. */
export const TAG_KEYS = /** @type {const} */ ({ setup: 'setupTagIds', taste: 'tasteTagIds' });

/** @param {TagType} type */
export const tagFieldOf = (type) => FIELD[TAG_KEYS[type]];

/**
 * A tag's id comes from its first name, so the same name is one tag on every device and in every file. Users' logs
 * hold these ids, so how they are made never changes.
 * @param {Pick<Tag, 'type' | 'name'>} tag
 * @param {number} [attempt] Another id, for when a renamed or merged tag has the first.
 */
export const tagIdOf = ({ type, name }, attempt = 0) =>
  stableId(`${type} ${attempt} ${caseless(name)}`)
    .replace('-', '')
    .slice(0, 12);

/** A name on one line, without extra spaces. @param {string} name */
export const tidyTagName = (name) => name.trim().replace(/\s+/g, ' ');

/**
 * @param {Pick<Tag, 'type' | 'name' | 'createdAt'> & Partial<Tag>} values
 * @returns {Tag}
 */
export const newTag = (values) => blankRecord('tags', { id: tagIdOf(values), updatedAt: values.createdAt, ...values });

/**
 * The tag of a type that has a name, whatever its case.
 * @template {Pick<Tag, 'type' | 'name'>} T
 * @param {T[]} tags
 * @param {Pick<Tag, 'type' | 'name'>} wanted
 */
export function findNamesake(tags, { type, name }) {
  const key = caseless(name);
  return tags.find((tag) => tag.type === type && caseless(tag.name) === key);
}

/**
 * A shot with a tag put on, or taken off.
 * @template {Pick<Shot, 'setupTagIds' | 'tasteTagIds'>} T
 * @param {T} shot
 * @param {Pick<Tag, 'id' | 'type'>} tag
 * @param {boolean} isOn
 * @returns {T}
 */
export const withTag = (shot, { id, type }, isOn) => ({
  ...shot,
  [TAG_KEYS[type]]: withId(shot[TAG_KEYS[type]], id, isOn),
});

/** Why a tag cannot have a name, or null. @param {string} name */
export function tagNameError(name) {
  const fault = validateRecord('tags', { name }).faults?.find(({ key }) => key === 'name');
  return fault ? describeFault(fault) : null;
}
