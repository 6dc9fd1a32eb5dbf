import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/theme/Icon';
import { layout } from '@/components/theme/layout';
import { TOUCH, useColors } from '@/components/theme/theme';
import { Footnote } from '@/components/ui/Footnote';
import { Text } from '@/components/ui/Text';
import { isolate } from '@/redux/model/values/isolate';
import { formatNumber } from '@/redux/model/values/numbers';

/**
 * A row of a Card with a scale's name, and its weight or else the state of its link.
 * @param {object} props
 * @param {string} props.name
 * @param {string} props.status
 * @param {unknown} props.problem
 * @param {number | null} props.grams
 * @param {import('react').ReactNode} [props.action]
 */
export function ScaleStatus({ name, status, problem, grams, action }) {
  const colors = useColors();
  const isWaiting = status !== 'idle' && !problem;
  const link = status === 'connected' ? t`Connected` : isWaiting ? t`Connecting…` : t`Not connected`;
  return (
    <View style={[layout.spread, styles.row]}>
      <View accessible style={[layout.row, styles.reading]}>
        <Icon name="scale" color={status === 'connected' ? colors.accent : colors.muted} />
        <View style={layout.shrink}>
          <Footnote text={isolate(name)} />
          <Text variant={grams === null ? 'strong' : 'heading'} tone={grams === null ? 'muted' : 'ink'}>
            {grams === null ? link : `${formatNumber(grams, 1)} g`}
          </Text>
        </View>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: 14, paddingRight: 6, paddingVertical: 6 },
  reading: { flexShrink: 1, gap: 12, minHeight: TOUCH },
});
