import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Icon } from '@/components/theme/Icon';
import { layout } from '@/components/theme/layout';
import { useTextSize } from '@/components/theme/textSize';
import { makeStyles } from '@/components/theme/theme';
import { Footnote } from '@/components/ui/Footnote';
import { usePaneWidth } from '@/components/ui/Panes';
import { Stamp } from '@/components/ui/Stamp';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { formatField, formatGrind, formatValue, formatWeights } from '@/redux/model/display/format';
import { wordsOnlyInNotes } from '@/redux/model/display/itemText';
import { FIELD } from '@/redux/model/records/fields';
import { foldForSearch, hasWords } from '@/redux/model/values/search';
import { joinFacts } from '@/redux/model/values/text';
import { NoteLine } from './NoteLine';

/** @import { Display } from '@/redux/model/display/format' */
/** @import { Shot } from '@/redux/model/records/records' */

/**
 * The shot's own note, unless a search found the shot by its bean's notes alone.
 * @param {Shot} shot
 * @param {string[]} words
 * @param {Display} display
 */
function noteToShow({ beanId, notes }, words, { bags }) {
  const bean = bags?.get(beanId)?.bean;
  const ofBean = bean ? wordsOnlyInNotes(bean, words) : [];
  return ofBean.length > 0 && !words.some((word) => hasWords(foldForSearch(notes ?? ''), [word]))
    ? { note: bean?.notes, words: ofBean, label: FIELD.beanId.label() }
    : { note: notes, words };
}

/**
 * A shot's numbers in two lines, and a line of its note.
 * @template {Shot} T
 * @param {{ shot: T, caption: string, display: Display, words?: string[], isChosen?: boolean, isTicked?: boolean, onPress: (shot: T) => void }} props
 *   `words` are those of the search that found it.
 */
export function ShotRow({ shot, caption, display, words = [], isChosen, isTicked, onPress }) {
  const styles = useStyles();
  const { forText } = useTextSize();
  const isNarrow = usePaneWidth() < forText(320);
  const rating = (
    <Text variant="number" tone="accent" style={styles.rating}>
      {shot.overall === null ? '' : `${shot.overall}/5`}
    </Text>
  );
  const setting = formatGrind(shot);
  const grind = setting !== null && t`Grind ${setting}`;
  return (
    <Tappable
      onPress={() => onPress(shot)}
      aria-current={isChosen}
      {...(isTicked !== undefined && { role: 'checkbox', 'aria-checked': isTicked })}
      style={[styles.row, (isChosen || isTicked) && styles.chosen]}
    >
      <View style={layout.row}>
        {isTicked !== undefined && <Icon name={isTicked ? 'checkbox-marked' : 'checkbox-blank-outline'} size={18} />}
        <Footnote text={joinFacts(caption, grind)} style={layout.fill} />
        {shot.isPersonalBest && <Stamp label={t`Best`} />}
        {isNarrow && shot.overall !== null && rating}
      </View>
      <View style={styles.numbers}>
        <Text variant="number" style={styles.weights}>
          {formatWeights(shot, display)}
        </Text>
        <Text variant="number" style={styles.figure}>
          {formatValue(FIELD.timeS, shot.timeS, display)}
        </Text>
        <Text variant="number" style={styles.figure}>
          {formatField(FIELD.ratio, shot, display)}
        </Text>
        {!isNarrow && rating}
      </View>
      <NoteLine {...noteToShow(shot, words, display)} />
    </Tappable>
  );
}

const useStyles = makeStyles((colors, { forText }) => ({
  chosen: { backgroundColor: colors.tint },
  row: { paddingHorizontal: 14, paddingVertical: 6, minHeight: 56, justifyContent: 'center' },
  numbers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  weights: { flexGrow: 2, flexShrink: 1, minWidth: Math.min(forText(104), 220) },
  figure: { flexGrow: 1, minWidth: forText(50) },
  rating: { minWidth: forText(28), textAlign: 'right' },
}));
