import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { LinkRow } from '@/components/ui/Rows';
import { Stamp } from '@/components/ui/Stamp';
import { Heading, Text } from '@/components/ui/Text';
import { openBean } from '@/hooks/routes';
import { formatDay } from '@/redux/model/display/dateText';
import { describeBag } from '@/redux/model/display/dialIn';
import { formatRoastAge } from '@/redux/model/display/format';
import { FIELD } from '@/redux/model/records/fields';
import { joinFacts } from '@/redux/model/values/text';

/**
 * @param {object} props
 * @param {import('@/redux/model/records/records').Bean} props.bean
 * @param {number} props.gramsLogged
 * @param {import('@/redux/model/display/format').ScreenDisplay} props.display
 */
export function BeanFacts({ bean, gramsLogged, display }) {
  const { previousBagId, roastDate } = bean;
  const bag = describeBag(bean, gramsLogged, display);
  const origin = joinFacts(
    bean.roaster,
    bean.origin,
    bean.process,
    bean.roastLevel &&
      { light: t`Light roast`, medium: t`Medium roast`, dark: t`Dark roast`, other: t`Other roast` }[bean.roastLevel],
    bean.bagWeightG !== null && `${bean.bagWeightG}\u00a0g`,
  );

  return (
    <Card>
      <View style={[layout.tight, { padding: 14 }]}>
        <View style={layout.spread}>
          <Heading variant="title" style={layout.shrink}>
            {bean.name}
          </Heading>
          {bean.archived && <Stamp label={t`Archived`} />}
        </View>
        {origin ? <Text tone="muted">{origin}</Text> : null}
      </View>
      <Facts
        least={140}
        facts={[
          [
            FIELD.roastDate.label(),
            roastDate && `${formatDay(roastDate)}\n${formatRoastAge(roastDate, display.today)}`,
          ],
          [t`Doses`, [bag.logged, bag.left].filter(Boolean).join('\n')],
        ]}
        notes={bean.notes}
      />
      {previousBagId && <LinkRow title={FIELD.previousBagId.label()} onPress={() => openBean({ id: previousBagId })} />}
    </Card>
  );
}
