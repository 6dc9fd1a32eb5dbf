import { t } from '@lingui/core/macro';

import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { LinkRow } from '@/components/ui/Rows';
import { openCoffee, openRecipeEditor } from '@/hooks/routes';
import { describeRecipe } from '@/redux/model/display/bagRecipe';
import { listCoffeeFacts } from '@/redux/model/display/coffeeText';
import { formatDay } from '@/redux/model/display/dateText';
import { describeBag } from '@/redux/model/display/doseText';
import { formatRoastAge, formatValue } from '@/redux/model/display/format';
import { FIELD } from '@/redux/model/records/fields';
import { joinFacts, joinLines } from '@/redux/model/values/text';
import { deviceDayOf } from '@/redux/model/values/time';

/**
 * @param {object} props
 * @param {import('@/redux/model/records/records').Bean} props.bean
 * @param {import('@/redux/model/display/doseText').Doses} props.doses
 * @param {import('@/redux/model/display/format').ScreenDisplay} props.display
 */
export function BeanFacts({ bean, doses, display }) {
  const { roastDate, openedDate, price, weighedG, weighedAt } = bean;
  const bag = describeBag(bean, doses, display);
  const age = formatRoastAge(bean, display.today, doses.stock?.freezes);
  /** @type {[label: string, value: string | null][]} */
  const optional = [
    [FIELD.openedDate.label(), openedDate && formatDay(openedDate)],
    [FIELD.price.label(), price === null ? null : formatValue(FIELD.price, price, display)],
    [
      t`Last weighed`,
      weighedAt && joinFacts(formatValue(FIELD.weighedG, weighedG, display), formatDay(deviceDayOf(weighedAt))),
    ],
  ];
  return (
    <Card>
      <Facts
        least={140}
        facts={[
          [FIELD.roastDate.label(), roastDate && joinLines(formatDay(roastDate), age)],
          [t`Doses`, joinLines(bag.logged, bag.left, bag.missing)],
          ...optional.filter(([, value]) => value),
          ...listCoffeeFacts(bean),
        ]}
        notes={bean.notes}
      />
      <LinkRow
        title={t`Recipe`}
        detail={describeRecipe(bean, display) || t`Not set`}
        onPress={() => openRecipeEditor({ bean: bean.id })}
      />
      <LinkRow
        title={t`This coffee`}
        detail={t`Taste, settings and rating of all its bags`}
        onPress={() => openCoffee(bean)}
      />
    </Card>
  );
}
