import { t } from '@lingui/core/macro';

import { Facts } from '@/components/ui/Facts';
import { formatField, formatRoastAge } from '@/redux/model/display/format';
import { appliesTo, SHOT_FIELDS } from '@/redux/model/records/fields';
import { localDayOf } from '@/redux/model/values/time';

const FIELDS = SHOT_FIELDS.filter(({ headline, kind }) => !headline && kind !== 'rating' && kind !== 'note');

/**
 * The fields that a shot's label leaves out.
 * @param {{ shot: import('@/redux/model/records/records').NamedShot, display: import('@/redux/model/display/format').Display }} props
 */
export const ShotFacts = ({ shot, display }) => (
  <Facts
    least={96}
    facts={[
      ...FIELDS.filter((field) => appliesTo(field, [shot])).map(
        (field) => /** @type {[string, string]} */ ([field.label(), formatField(field, shot, display)]),
      ),
      [t`Bean age`, formatRoastAge(shot.roastDate, localDayOf(shot))],
    ]}
    notes={shot.notes}
  />
);
