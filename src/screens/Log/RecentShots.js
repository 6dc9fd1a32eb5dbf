import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { View } from 'react-native';

import { SeriesChart } from '@/components/shots/charts/lazyCharts';
import { ShotRow } from '@/components/shots/ShotRow';
import { Card, Section } from '@/components/ui/Card';
import { openShot } from '@/hooks/routes';
import { formatPulledAt } from '@/redux/model/display/dateText';
import { FIELD } from '@/redux/model/records/fields';

/** @import { NamedShot } from '@/redux/model/records/records' */

const CHART_HEIGHT = 140;

/**
 * @param {object} props
 * @param {NamedShot[]} props.shots Newest first.
 * @param {number} props.shotCount
 * @param {string | undefined} props.bestId
 * @param {import('@/redux/model/display/format').ScreenDisplay} props.display
 */
const RecentShotsSection = ({ shots, shotCount, bestId, display }) => (
  <Section title={t`Recent shots`}>
    <Card>
      {shots.some(({ timeS }) => timeS !== null) && (
        <View style={{ minHeight: CHART_HEIGHT + 20, paddingVertical: 10, paddingLeft: 14 }}>
          <SeriesChart
            measure={FIELD.timeS}
            shots={[...shots].reverse()}
            firstNumber={shotCount - shots.length + 1}
            bestId={bestId}
            display={display}
            height={CHART_HEIGHT}
            onOpen={openShot}
          />
        </View>
      )}
      {shots.map((shot) => (
        <ShotRow
          key={shot.id}
          shot={shot}
          caption={formatPulledAt(shot, display)}
          display={display}
          onPress={openShot}
        />
      ))}
    </Card>
  </Section>
);

/** Memoized, since Log renders again whenever another screen opens in front of it. */
export const RecentShots = memo(RecentShotsSection);
