import { describeItem } from '@/redux/model/display/itemText';
import { ENTITY_NAMES } from '@/redux/model/records/records';
import { Picker } from './Picker';

/** @import { Library, LibraryKind, Records } from '@/redux/model/records/records' */

/** @param {Records[LibraryKind]} item */
const toOption = (item) => ({ value: item.id, label: item.name, detail: describeItem(item) });

/**
 * Picks a bean, machine, grinder or basket. An archived one still shows when it is the value.
 * @param {Omit<Parameters<typeof Picker>[0], 'label' | 'listOptions' | 'chosen'> & {
 *   kind: LibraryKind,
 *   items: Library[LibraryKind],
 *   value: string | null,
 *   offersArchived?: boolean,
 * }} props
 */
export function ItemPicker({ kind, items, value, offersArchived, ...picker }) {
  const chosen = items.find(({ id }) => id === value);
  const listOptions = () => [
    ...items.filter((item) => !item.archived).map(toOption),
    ...items.filter((item) => item.archived && offersArchived).map(toOption),
  ];
  return (
    <Picker
      label={ENTITY_NAMES[kind].title()}
      listOptions={listOptions}
      chosen={chosen && toOption(chosen)}
      {...picker}
    />
  );
}
