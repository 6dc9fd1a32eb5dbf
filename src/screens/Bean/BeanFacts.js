import { t } from '@lingui/core/macro';

import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { LinkRow } from '@/components/ui/Rows';
import { openRecipeEditor } from '@/hooks/routes';
import { describeRecipe } from '@/redux/model/display/bagRecipe';
import { formatDay } from '@/redux/model/display/dateText';
import { describeBag } from '@/redux/model/display/doseText';
import { formatRoastAge, formatValue } from '@/redux/model/display/format';
import { FIELD, fieldValue } from '@/redux/model/records/fields';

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

  return (
    <Card>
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
      <LinkRow
        title={t`Recipe`}
        detail={describeRecipe(bean, display) || t`Not set`}
        onPress={() => openRecipeEditor({ bean: bean.id })}
      />
    </Card>
  );
}
