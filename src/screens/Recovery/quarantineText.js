import { plural, t } from '@lingui/core/macro';

import { describeReasons } from '@/redux/model/problems/problems';
import { ENTITY_NAMES } from '@/redux/model/records/records';

/** @param {Pick<import('@/redux/transfer/quarantine/quarantineSql').QuarantineItem, 'entity'>} item */
export const titleOf = ({ entity }) => (entity === 'file' ? t`Damaged file` : ENTITY_NAMES[entity].title());

/** @param {{ reason: string }} item */
export const reasonOf = ({ reason }) => describeReasons(JSON.parse(reason));

/** @param {import('@/redux/transfer/quarantine/quarantineThunks').Released} released */
export function describeReleased({ added, unmarked }) {
  if (added === 0) return t`No item can be added as it is. Open one to correct it.`;
  const sentence = plural(added, { one: '# record added to your log.', other: '# records added to your log.' });
  return unmarked > 0 ? `${sentence} ${t`The personal best on this device is kept.`}` : sentence;
}
