import sortBy from 'lodash/sortBy';

import { describeTag } from '@/redux/model/display/tagText';
import { nameSortKey } from '@/redux/model/values/text';
import { Picker } from './Picker';

/** @import { Tag } from '@/redux/model/records/records' */

/** @param {Tag} tag */
const toOption = (tag) => ({ value: tag.id, label: tag.name, detail: describeTag(tag) });

/**
 * Picks one tag, of either type. Archived ones come last.
 * @param {Omit<Parameters<typeof Picker>[0], 'listOptions' | 'chosen'> & { tags: Tag[], value?: string | null }} props
 */
export function TagPicker({ tags, value, ...picker }) {
  const chosen = tags.find(({ id }) => id === value);
  return (
    <Picker
      listOptions={() => sortBy(tags, ['archived', 'type', ({ name }) => nameSortKey(name)]).map(toOption)}
      chosen={chosen && toOption(chosen)}
      {...picker}
    />
  );
}
