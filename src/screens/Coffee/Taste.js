import { t } from '@lingui/core/macro';
import truncate from 'lodash/truncate';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/theme/Icon';
import { layout } from '@/components/theme/layout';
import { TOUCH } from '@/components/theme/theme';
import { Card, Section } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { openShot } from '@/hooks/routes';
import { formatPulledAt } from '@/redux/model/display/dateText';
import { FIELD } from '@/redux/model/records/fields';
import { joinFacts } from '@/redux/model/values/text';

/** @import { ScreenDisplay } from '@/redux/model/display/format' */
/** @import { NamedShot } from '@/redux/model/records/records' */

/** @param {{ shot: NamedShot, display: ScreenDisplay }} props */
const NoteRow = ({ shot, display }) => (
  <Tappable onPress={() => openShot(shot)} style={[layout.row, styles.row]}>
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

/**
 * What a coffee tasted like, in the user's own words.
 * @param {{ noted: NamedShot[], display: ScreenDisplay }} props
 */
export function Taste({ noted, display }) {
  if (noted.length === 0) return null;
  return (
    <Section title={t`Latest notes`}>
      <Card>
        {noted.map((shot) => (
          <NoteRow key={shot.id} shot={shot} display={display} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TOUCH + 6, gap: 12, paddingHorizontal: 14, paddingVertical: 8 } });
