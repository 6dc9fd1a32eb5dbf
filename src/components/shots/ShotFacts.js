import { t } from '@lingui/core/macro';
import partition from 'lodash/partition';

import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Footnote } from '@/components/ui/Footnote';
import { formatField, formatShotAge } from '@/redux/model/display/format';
import { describeFreeze } from '@/redux/model/display/freezerText';
import { appliesTo, FIELD, fieldValue, SHOT_FIELDS } from '@/redux/model/records/fields';
import { joinFacts } from '@/redux/model/values/text';

/** @import { Display } from '@/redux/model/display/format' */
/** @import { NamedShot } from '@/redux/model/records/records' */

const FIELDS = SHOT_FIELDS.filter(
  ({ key, headline, kind }) => !headline && kind !== 'rating' && kind !== 'note' && key !== 'tasteTagIds',
);

/**
 * The fields of a shot other than its main numbers, ratings, taste tags and notes. The blank ones share one line.
 * @param {{ shot: NamedShot, display: Display }} props
 */
export function ShotFacts({ shot, display }) {
  const [blank, filled] = partition(
    FIELDS.filter((field) => appliesTo(field, [shot])),
    (field) => fieldValue(field, shot) === null,
  );
  /** @type {[string, string][]} */
  const facts = filled.map((field) => [field.label(), formatField(field, shot, display)]);
  const age = formatShotAge(shot, display);
  if (age) facts.push([t`Bean age`, age]);
  if (shot.portion) facts.push([FIELD.portionId.label(), joinFacts(shot.portion.label, describeFreeze(shot.portion))]);
  const fields = blank.map((field) => field.label()).join(', ');
  return (
    <Card>
      {facts.length > 0 && <Facts least={112} facts={facts} />}
      {blank.length > 0 && (
        <Footnote text={t`Not recorded: ${fields}`} style={{ paddingHorizontal: 14, paddingVertical: 10 }} />
      )}
    </Card>
  );
}
