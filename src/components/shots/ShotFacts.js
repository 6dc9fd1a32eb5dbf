import { t } from '@lingui/core/macro';

import { Facts } from '@/components/ui/Facts';
import { formatField, formatRoastAge } from '@/redux/model/display/format';
import { appliesTo, SHOT_FIELDS } from '@/redux/model/records/fields';
import { localDayOf } from '@/redux/model/values/time';

/** @import { Display } from '@/redux/model/display/format' */
/** @import { NamedShot } from '@/redux/model/records/records' */

const FIELDS = SHOT_FIELDS.filter(({ headline, kind }) => !headline && kind !== 'rating' && kind !== 'note');

/**
 * The fields of a shot other than its main numbers, ratings and notes.
 * @param {{ shot: NamedShot, display: Display }} props
 */
export const ShotFacts = ({ shot, display }) => (
  <Facts
    least={112}
    facts={[
      ...FIELDS.filter((field) => appliesTo(field, [shot])).map(
        (field) => /** @type {[string, string]} */ ([field.label(), formatField(field, shot, display)]),
      ),
      [t`Bean age`, formatRoastAge(display.bags?.get(shot.beanId)?.bean ?? shot, localDayOf(shot))],
    ]}
  />
);
