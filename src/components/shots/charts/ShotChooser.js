import { plural, t } from '@lingui/core/macro';
import { FlatList, View } from 'react-native';

import { makeStyles } from '@/components/theme/theme';
import { LinkRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Stamp } from '@/components/ui/Stamp';
import { formatPulledAt } from '@/redux/model/display/dateText';
import { formatValue } from '@/redux/model/display/format';
import { fieldValue, HEADLINES, shortLabelOf } from '@/redux/model/records/fields';
import { joinFacts } from '@/redux/model/values/text';

/** @import { DialInShot } from '@/redux/model/display/dialIn' */
/** @import { ScreenDisplay } from '@/redux/model/display/format' */

/**
 * @param {DialInShot} shot
 * @param {ScreenDisplay} display
 */
const describeShot = (shot, display) =>
  joinFacts(
    ...HEADLINES.map((field) => {
      const value = fieldValue(field, shot);
      // A line breaks between facts, and not inside one.
      return value !== null && `${shortLabelOf(field)} ${formatValue(field, value, display)}`.replaceAll(' ', '\u00a0');
    }),
  );

/**
 * The shots that share a dot.
 * @param {object} props
 * @param {DialInShot[]} props.shots
 * @param {string | undefined} props.bestId
 * @param {ScreenDisplay} props.display
 * @param {(shot: DialInShot) => void} props.onChoose
 * @param {() => void} props.onDismiss
 */
export function ShotChooser({ shots, bestId, display, onChoose, onDismiss }) {
  const styles = useStyles();
  return (
    <Sheet
      title={plural(shots.length, { one: '# shot at this point', other: '# shots at this point' })}
      scrolls={false}
      onDismiss={onDismiss}
    >
      <FlatList
        data={shots}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <View style={styles.row}>
            <LinkRow
              title={formatPulledAt(item, display)}
              detail={describeShot(item, display)}
              trailing={item.id === bestId && <Stamp label={t`Best`} />}
              onPress={() => onChoose(item)}
            />
          </View>
        )}
      />
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { borderTopWidth: 1, borderColor: colors.rule, backgroundColor: colors.paper },
}));
