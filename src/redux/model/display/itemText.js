import { t } from '@lingui/core/macro';

import { joinFacts } from '@/redux/model/values/text';
import { formatDay } from './dateText';

/**
 * What tells a bean or a piece of equipment from another of the same name.
 * @param {Partial<import('@/redux/model/records/records').Bean & import('@/redux/model/records/records').Basket>} item
 */
export const describeItem = ({ roaster, roastDate, model, nominalDoseG, archived }) =>
  joinFacts(
    roaster,
    roastDate && t`Roasted ${{ day: formatDay(roastDate) }}`,
    model,
    typeof nominalDoseG === 'number' && `${nominalDoseG} g`,
    archived && t`Archived`,
  );
