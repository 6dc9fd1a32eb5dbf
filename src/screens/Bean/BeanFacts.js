import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Stamp } from '@/components/ui/Stamp';
import { Heading, Text } from '@/components/ui/Text';
import { formatDay } from '@/redux/model/display/dateText';
import { describeBag } from '@/redux/model/display/doseText';
import { formatRoastAge, formatValue } from '@/redux/model/display/format';
import { nameBesideDetails } from '@/redux/model/display/itemText';
import { FIELD, fieldValue } from '@/redux/model/records/fields';
import { withMarks } from '@/redux/model/values/numbers';
import { joinFacts } from '@/redux/model/values/text';

const BAG_FIELDS = [FIELD.price, FIELD.frozenDate, FIELD.thawedDate];

/**
 * @param {object} props
 * @param {import('@/redux/model/records/records').Bean} props.bean
 * @param {import('@/redux/model/display/doseText').Doses} props.doses
 * @param {import('@/redux/model/display/format').ScreenDisplay} props.display
 */
export function BeanFacts({ bean, doses, display }) {
  const { roastDate } = bean;
  const bag = describeBag(bean, doses, display);
  const origin = joinFacts(
    bean.roaster,
    bean.origin,
    bean.process,
    bean.roastLevel &&
      { light: t`Light roast`, medium: t`Medium roast`, dark: t`Dark roast`, other: t`Other roast` }[bean.roastLevel],
    bean.bagWeightG !== null && `${withMarks(bean.bagWeightG)}\u00a0g`,
  );

  return (
    <Card>
      <View style={[layout.tight, { padding: 14 }]}>
        <View style={layout.spread}>
          <Heading variant="title" style={layout.shrink}>
            {nameBesideDetails(bean, display.bags)}
          </Heading>
          {bean.archived && <Stamp label={t`Archived`} />}
        </View>
        {origin ? <Text tone="muted">{origin}</Text> : null}
      </View>
      <Facts
        least={140}
        facts={[
          [FIELD.roastDate.label(), roastDate && `${formatDay(roastDate)}\n${formatRoastAge(bean, display.today)}`],
          [t`Doses`, [bag.logged, bag.left, bag.missing].filter(Boolean).join('\n')],
          ...BAG_FIELDS.filter((field) => fieldValue(field, bean) !== null).map((field) => {
            const value = fieldValue(field, bean);
            return /** @type {[string, string]} */ ([
              field.label(),
              field.kind === 'day' ? formatDay(value) : formatValue(field, value, display),
            ]);
          }),
        ]}
        notes={bean.notes}
      />
    </Card>
  );
}
