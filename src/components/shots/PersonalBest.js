import { t } from '@lingui/core/macro';

import { Card, Section } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatPulledAt } from '@/redux/model/display/dateText';
import { ShotRow } from './ShotRow';

/** @import { ScreenDisplay } from '@/redux/model/display/format' */
/** @import { Shot } from '@/redux/model/records/records' */

/** @param {{ best: Shot | null, display: ScreenDisplay, onOpen: (shot: Shot) => void }} props */
export const PersonalBest = ({ best, display, onOpen }) => (
  <Section title={t`Marked best`}>
    <Card padded={!best}>
      {best ? (
        <ShotRow shot={best} caption={formatPulledAt(best, display)} display={display} onPress={onOpen} />
      ) : (
        <Text tone="muted">{t`No personal best marked`}</Text>
      )}
    </Card>
  </Section>
);
