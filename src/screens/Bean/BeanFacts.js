import { View } from 'react-native';

import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { openBean } from '../../components/routes';
import { LinkRow } from '../../components/Rows';
import { Stamp } from '../../components/Stamp';
import { Heading, Text } from '../../components/Text';
import { Facts } from '../../components/Facts';
import { formatDay } from '../../redux/model/dateText';
import { describeBag } from '../../redux/model/dialIn';
import { FIELD } from '../../redux/model/fields';
import { formatRoastAge } from '../../redux/model/format';
import { capitalize, joinFacts } from '../../redux/model/text';

/**
 * @param {object} props
 * @param {import('../../redux/model/records').Bean} props.bean
 
 * @param {number} props.gramsLogged
 * @param {import('../../redux/model/format').ScreenDisplay} props.display
 */
export function BeanFacts({ bean, gramsLogged, display }) {
  const { previousBagId, roastDate } = bean;
  const bag = describeBag(bean, gramsLogged, display);
  const origin = joinFacts(
    bean.roaster,
    bean.origin,
    bean.process,
    bean.roastLevel && `${capitalize(bean.roastLevel)} roast`,
    bean.bagWeightG !== null && `${bean.bagWeightG}\u00a0g`,
  );

  return (
    <Card>
      <View style={[layout.tight, { padding: 14 }]}>
        <View style={layout.spread}>
          <Heading variant="title" style={layout.shrink}>
            {bean.name}
          </Heading>
          {bean.archived && <Stamp label="Archived" />}
        </View>
        {origin ? <Text tone="muted">{origin}</Text> : null}
      </View>
      <Facts
        least={140}
        facts={[
          [FIELD.roastDate.label, roastDate && `${formatDay(roastDate)}\n${formatRoastAge(roastDate, display.today)}`],
          ['Doses', [bag.logged, bag.left].filter(Boolean).join('\n')],
        ]}
        notes={bean.notes}
      />
      {previousBagId && <LinkRow title={FIELD.previousBagId.label} onPress={() => openBean({ id: previousBagId })} />}
    </Card>
  );
}
