import { t } from '@lingui/core/macro';
import truncate from 'lodash/truncate';
import { View } from 'react-native';

import { Icon } from '@/components/theme/Icon';
import { layout } from '@/components/theme/layout';
import { makeStyles, RADIUS, TOUCH } from '@/components/theme/theme';
import { Card, Section } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { openShot } from '@/hooks/routes';
import { formatPulledAt } from '@/redux/model/display/dateText';
import { FIELD } from '@/redux/model/records/fields';
import { countOf } from '@/redux/model/values/countOf';
import { formatCount, joinFacts } from '@/redux/model/values/text';

/** @import { ScreenDisplay } from '@/redux/model/display/format' */
/** @import { NamedShot } from '@/redux/model/records/records' */

const NOTE_ROW = { minHeight: TOUCH + 6, gap: 12, paddingHorizontal: 14, paddingVertical: 8 };

/** @param {{ shot: NamedShot, display: ScreenDisplay }} props */
const NoteRow = ({ shot, display }) => (
  <Tappable onPress={() => openShot(shot)} style={[layout.row, NOTE_ROW]}>
    <View style={layout.fill}>
      <Text>{truncate(shot.notes?.replace(/\s+/g, ' '), { length: 140, separator: ' ', omission: '…' })}</Text>
      <Footnote
        text={joinFacts(
          formatPulledAt(shot, display),
          shot.overall !== null && `${FIELD.overall.label()} ${shot.overall}`,
        )}
      />
    </View>
    <Icon name="chevron-right" />
  </Tappable>
);

/** @typedef {{ id: string, name: string, shots: number }} TasteCount */

/** @param {{ tastes: TasteCount[] }} props */
function TasteCounts({ tastes }) {
  const styles = useStyles();
  return (
    <View role="list" style={[layout.wrap, styles.tastes]}>
      {tastes.map(({ id, name, shots }) => (
        <View
          key={id}
          accessible
          role="listitem"
          aria-label={joinFacts(name, countOf(shots, 'shots'))}
          style={[layout.row, styles.taste]}
        >
          <Text style={layout.shrink}>{name}</Text>
          <Text variant="number">{formatCount(shots)}</Text>
        </View>
      ))}
    </View>
  );
}

/**
 * What a coffee tasted like, in the user's own words: the taste tags with their counts, and the latest notes.
 * @param {{ tastes: TasteCount[], noted: NamedShot[], display: ScreenDisplay }} props
 */
export function Taste({ tastes, noted, display }) {
  if (tastes.length + noted.length === 0) return null;
  return (
    <Section title={t`Taste`}>
      <Card>
        {tastes.length > 0 && <TasteCounts tastes={tastes} />}
        {noted.map((shot) => (
          <NoteRow key={shot.id} shot={shot} display={display} />
        ))}
      </Card>
    </Section>
  );
}

const useStyles = makeStyles((colors) => ({
  tastes: { padding: 14, gap: 6 },
  taste: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS,
    backgroundColor: colors.tint,
  },
}));
