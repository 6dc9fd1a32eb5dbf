import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { Text } from '@/components/ui/Text';
import { describeLeftOut, listTotals } from '@/redux/model/display/statisticsText';

/** @import { Statistics } from '@/redux/model/display/statistics' */

/** @param {{ statistics: Statistics, title: string }} props */
export const Totals = ({ statistics, title }) => (
  <View role="region" aria-label={t`Totals`} style={layout.tight}>
    <Card padded>
      <Text variant="strong">{title}</Text>
      <View style={[layout.wrap, { columnGap: 28, rowGap: 10 }]}>
        {listTotals(statistics).map(([label, value]) => (
          <View key={label} accessible style={layout.shrink}>
            <Text variant="caption">{label}</Text>
            <Text variant="title">{value}</Text>
          </View>
        ))}
      </View>
    </Card>
    <Footnote text={describeLeftOut(statistics)} />
  </View>
);
