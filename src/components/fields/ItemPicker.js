import sortBy from 'lodash/sortBy';

import { describeItem, nameBags, nameBesideDetails, searchTextWithNotes } from '@/redux/model/display/itemText';
import { ENTITY_NAMES } from '@/redux/model/records/records';
import { Picker } from './Picker';

/** @import { Bean, Library, LibraryKind, Records } from '@/redux/model/records/records' */

/**
 * Picks a bean, machine, grinder or basket. An archived one still shows when it is the value.
 * @param {Omit<Parameters<typeof Picker>[0], 'label' | 'listOptions' | 'chosen'> & {
 *   kind: LibraryKind,
 *   items: Library[LibraryKind],
 *   value: string | null,
 *   offersArchived?: boolean,
 *   exceptId?: string,
 *   pictureOf?: (item: Records[LibraryKind]) => import('react').ReactNode,
 * }} props
 */
export function ItemPicker({ kind, items, value, offersArchived, exceptId, pictureOf, ...picker }) {
  const bags = kind === 'beans' ? nameBags(/** @type {Bean[]} */ (items)) : undefined;
  /** @param {Records[LibraryKind]} item */
  const toOption = (item) => ({
    value: item.id,
    label: nameBesideDetails(item, bags),
    detail: describeItem(item),
    keywords: searchTextWithNotes(item),
    picture: pictureOf?.(item),
  });
  const chosen = items.find(({ id }) => id === value);
  const listOptions = () =>
    sortBy(
      /** @type {Records[LibraryKind][]} */ (items).filter(
        ({ id, archived }) => id !== exceptId && (offersArchived || !archived),
      ),
      'archived',
    ).map(toOption);
  return (
    <Picker
      label={ENTITY_NAMES[kind].title()}
      listOptions={listOptions}
      chosen={chosen && toOption(chosen)}
      {...picker}
    />
  );
}
