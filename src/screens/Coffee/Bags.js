import { t } from '@lingui/core/macro';

import { LinkRow } from '@/components/ui/Rows';
import { ShortList } from '@/components/ui/ShortList';
import { openBean } from '@/hooks/routes';
import { describeShotsOfCoffee, sumUpCoffee } from '@/redux/model/display/coffeeList';
import { describeItem, nameBesideDetails } from '@/redux/model/display/itemText';
import { joinLines } from '@/redux/model/values/text';

/**
 * @param {object} props
 * @param {Parameters<typeof sumUpCoffee>[0]} props.bags
 * @param {Parameters<typeof sumUpCoffee>[1]} props.ratings
 * @param {import('@/redux/model/display/format').Display} props.display
 */
export const Bags = ({ bags, ratings, display }) => (
  <ShortList
    title={t({ message: 'Bags', context: 'list' })}
    items={bags}
    shownAtFirst={5}
    renderRow={(bag) => (
      <LinkRow
        key={bag.id}
        title={nameBesideDetails(bag, display.bags)}
        detail={joinLines(describeItem({ ...bag, roaster: null }), describeShotsOfCoffee(sumUpCoffee([bag], ratings)))}
        onPress={() => openBean(bag)}
      />
    )}
  />
);
