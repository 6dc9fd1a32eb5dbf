import { t } from '@lingui/core/macro';
import compact from 'lodash/compact';
import truncate from 'lodash/truncate';
import { View } from 'react-native';

import { Card, Section } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Footnote } from '@/components/ui/Footnote';
import { Text } from '@/components/ui/Text';
import { useDisplay } from '@/hooks/useDisplay';
import { formatDay, formatWallClock } from '@/redux/model/display/dateText';
import { formatField } from '@/redux/model/display/format';
import { tagNamesOf } from '@/redux/model/display/tagText';
import { FIELD, fieldValue, SHOT_FIELDS } from '@/redux/model/records/fields';
import { REFERENCE_KEYS } from '@/redux/model/records/records';
import { joinFacts } from '@/redux/model/values/text';
import { wallClockOf } from '@/redux/model/values/time';

/** @import { Bean, LibraryItem, LibraryKind, Shot } from '@/redux/model/records/records' */
/** @import { Preview } from '@/redux/transfer/import/importThunks' */

const SHOWN = 3;
const NOTE_LENGTH = 240;

/** A blank in one of these is shown too. */
const ALWAYS = [FIELD.doseG, FIELD.yieldG, FIELD.timeS];
const FIELDS = [...new Set([...ALWAYS, ...SHOT_FIELDS])].filter(({ derive, kind }) => !derive && kind !== 'note');

/** @param {{ bean: Bean }} props */
function BeanDetails({ bean: { roaster, roastDate, origin, process } }) {
  const roasted = roastDate && `${FIELD.roastDate.label()} ${formatDay(roastDate)}`;
  return compact([joinFacts(roaster, origin, process), roasted]).map((text) => <Footnote key={text} text={text} />);
}

/** @param {{ shot: Shot, preview: Preview }} props */
function StoredShot({ shot, preview: { merge, library } }) {
  const display = { ...useDisplay(), tagNames: tagNamesOf([...merge.writes.tags, ...library.tags]) };
  /** @param {LibraryKind} kind */
  const itemOf = (kind) =>
    /** @type {LibraryItem[]} */ ([...merge.writes[kind], ...library[kind]]).find(
      ({ id }) => id === shot[REFERENCE_KEYS[kind]],
    );
  const bean = /** @type {Bean | undefined} */ (itemOf('beans'));
  /** @type {[string, string | null][]} */
  const facts = FIELDS.filter((field) => ALWAYS.includes(field) || fieldValue(field, shot) !== null).map((field) => [
    field.label(),
    field.refersTo ? (itemOf(field.refersTo)?.name ?? null) : formatField(field, shot, display),
  ]);

  return (
    <Card>
      <View style={{ paddingHorizontal: 14, paddingVertical: 10 }}>
        <Text variant="number">{bean?.name}</Text>
        {bean && <BeanDetails bean={bean} />}
        <Footnote
          text={joinFacts(formatWallClock(wallClockOf(shot)), shot.isPersonalBest && FIELD.isPersonalBest.label())}
        />
      </View>
      <Facts least={96} facts={facts} notes={truncate(shot.notes ?? '', { length: NOTE_LENGTH, omission: '…' })} />
    </Card>
  );
}

/**
 * Every field of the first new shots, so that a column in the wrong place shows before it is stored.
 * @param {{ preview: Preview }} props
 */
export function FirstShots({ preview }) {
  const shots = /** @type {Shot[]} */ (preview.merge.addedShots.slice(0, SHOWN));
  return (
    shots.length > 0 && (
      <Section title={t`First shots, as they will be stored`}>
        {shots.map((shot) => (
          <StoredShot key={shot.id} shot={shot} preview={preview} />
        ))}
      </Section>
    )
  );
}
