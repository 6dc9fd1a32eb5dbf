import truncate from 'lodash/truncate';
import { View } from 'react-native';

import { Card, Section } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { Text } from '../../components/Text';
import { useDisplay } from '../../hooks/useDisplay';
import { formatClock, formatDay } from '../../redux/model/dateText';
import { FIELD, RATING_KEYS } from '../../redux/model/fields';
import { formatValue } from '../../redux/model/format';
import { ENTITY_NAMES, EQUIPMENT_KINDS, REFERENCE_KEYS } from '../../redux/model/records';
import { joinFacts } from '../../redux/model/text';
import { localDayOf } from '../../redux/model/time';

/** @import { Preview } from '../../redux/importing/importThunks' */
/** @import { LibraryItem, LibraryKind, Shot } from '../../redux/model/records' */

const SHOWN = 3;
const NOTE_LENGTH = 240;
const ALWAYS = /** @type {const} */ (['doseG', 'yieldG', 'timeS']);
const WHEN_PRESENT = /** @type {const} */ (['grindSetting', 'tempC', 'preinfusionS', ...RATING_KEYS]);

/** @param {{ shot: Shot, preview: Preview }} props */
function StoredShot({ shot, preview: { merge, library } }) {
  const display = useDisplay();
  /** @param {LibraryKind} kind */
  const nameOf = (kind) =>
    /** @type {LibraryItem[]} */ ([...merge.writes[kind], ...library[kind]]).find(
      ({ id }) => id === shot[REFERENCE_KEYS[kind]],
    )?.name ?? null;
  /** @type {[string, string | null][]} */
  const values = [...ALWAYS, ...WHEN_PRESENT.filter((key) => shot[key] !== null)].map((key) => [
    FIELD[key].label,
    formatValue(FIELD[key], shot[key], display),
  ]);
  /** @type {typeof values} */
  const equipment = EQUIPMENT_KINDS.filter((kind) => shot[REFERENCE_KEYS[kind]]).map((kind) => [
    ENTITY_NAMES[kind].title,
    nameOf(kind),
  ]);

  return (
    <Card>
      <View style={{ paddingHorizontal: 14, paddingVertical: 10 }}>
        <Text variant="number">{nameOf('beans')}</Text>
        <Text variant="small" tone="muted">
          {joinFacts(
            `${formatDay(localDayOf(shot))}, ${formatClock(shot, display)}`,
            shot.isPersonalBest && FIELD.isPersonalBest.label,
          )}
        </Text>
      </View>
      <Facts
        least={96}
        facts={[...values, ...equipment]}
        notes={truncate(shot.notes ?? '', { length: NOTE_LENGTH, omission: '…' })}
      />
    </Card>
  );
}

/**
 * Every field of the first shots, so that a column in the wrong place shows before it is stored.
 * @param {{ preview: Preview }} props
 */
export function FirstShots({ preview }) {
  const shots = preview.merge.writes.shots.slice(0, SHOWN);
  return (
    shots.length > 0 && (
      <Section title="First shots, as they will be stored">
        {shots.map((shot) => (
          <StoredShot key={shot.id} shot={shot} preview={preview} />
        ))}
      </Section>
    )
  );
}
