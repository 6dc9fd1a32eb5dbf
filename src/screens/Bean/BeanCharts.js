import { useState } from 'react';
import { View } from 'react-native';

import { Card, Section } from '../../components/Card';
import { GrindCharts, SeriesChart } from '../../components/charts/lazyCharts';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useLibraryQuery } from '../../redux/library/libraryApi';
import { MEASURES } from '../../redux/model/dialIn';

const HEIGHT = 200;

const CHARTS = /** @type {const} */ (['time', 'ratio', 'overall', 'grind']).map((value) => ({
  value,
  label: MEASURES[value].label,
}));

/**
 * @param {object} props
 * @param {import('../../redux/model/dialIn').DialInShot[]} props.shots
 * @param {string | undefined} props.bestId
 * @param {import('../../redux/model/format').Display} props.display
 */
export function BeanCharts(props) {
  const [chart, setChart] = useState(CHARTS[0].value);
  const grinders = useLibraryQuery().data?.grinders ?? [];
  return (
    <Section
      title="Charts"
      action={
        props.bestId && (
          <Text variant="small" tone="muted">
            ◆ Marked best
          </Text>
        )
      }
    >
      <Segments label="Chart" options={CHARTS} value={chart} onChange={setChart} />
      <Card>
        <View style={{ minHeight: HEIGHT + 24, justifyContent: 'center', paddingVertical: 12, paddingLeft: 14 }}>
          {chart === 'grind' ? (
            <GrindCharts {...props} grinders={grinders} height={HEIGHT} />
          ) : (
            <SeriesChart {...props} measure={chart} height={HEIGHT} />
          )}
        </View>
      </Card>
    </Section>
  );
}
