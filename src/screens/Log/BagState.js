import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { useTextSize } from '@/components/theme/textSize';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { openBean } from '@/hooks/routes';
import { describeBagNow } from '@/redux/model/display/doseText';

/**
 * A bag's age and what is left of it, beside the way to its page.
 * @param {{ log: import('./BagShots').BagLog, display: import('@/redux/model/display/format').ScreenDisplay }} props
 */
export function BagState({ log, display }) {
  const { forText } = useTextSize();
  return (
    <View style={[layout.spread, styles.row]}>
      <Footnote text={describeBagNow(log.bean, log, display)} style={[styles.facts, { flexBasis: forText(130) }]} />
      <Button
        kind="plain"
        label={t`Dial-in`}
        name={t`Dial-in and bean page`}
        icon="chart-line"
        onPress={() => openBean(log.bean)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', columnGap: 0, paddingLeft: 14 },
  facts: { flexGrow: 1, flexShrink: 1, paddingVertical: 6 },
});
