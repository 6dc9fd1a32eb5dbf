import { View } from 'react-native';

import { Card, Section } from '../../components/Card';
import { SeriesChart } from '../../components/charts/lazyCharts';
import { ShotRow } from '../../components/ShotRow';
import { formatPulledAt } from '../../redux/model/dateText';

const CHART_HEIGHT = 140;

/**
 * @param {object} props
 * @param {import('../../redux/model/records').Shot[]} props.shots Newest first.
 * @param {number} props.shotCount
 * @param {string | undefined} props.bestId
 * @param {import('../../redux/model/format').ScreenDisplay} props.display
 */
export const RecentShots = ({ shots, shotCount, bestId, display }) => (
  <Section title="Recent shots">
    <Card>
      {shots.some(({ timeS }) => timeS !== null) && (
        <View style={{ minHeight: CHART_HEIGHT + 20, paddingVertical: 10, paddingLeft: 14 }}>
          <SeriesChart
            measure="time"
            shots={[...shots].reverse()}
            firstNumber={shotCount - shots.length + 1}
            bestId={bestId}
            display={display}
            height={CHART_HEIGHT}
          />
        </View>
      )}
      {shots.map((shot) => (
        <ShotRow key={shot.id} shot={shot} caption={formatPulledAt(shot, display)} display={display} />
      ))}
    </Card>
  </Section>
);
