import { ENTITY_NAMES } from '../../redux/model/records';
import { countOf } from '../../redux/model/text';

/** @param {Pick<import('../../redux/recovery/quarantineSql').QuarantineItem, 'entity'>} item */
export const titleOf = ({ entity }) => (entity === 'file' ? 'Damaged file' : ENTITY_NAMES[entity].title);

/** @param {import('../../redux/recovery/quarantineThunks').Released} released */
export function describeReleased({ added, unmarked }) {
  if (added === 0) return 'No item can be added as it is. Open one to correct it.';
  return `${countOf(added, 'record')} added to your log.${unmarked > 0 ? ' The personal best on this device stays.' : ''}`;
}
