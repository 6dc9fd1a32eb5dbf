import { t } from '@lingui/core/macro';

import { WithThumbnail } from '@/components/photos/WithThumbnail';
import { LinkRow } from '@/components/ui/Rows';
import { ShortList } from '@/components/ui/ShortList';
import { openBean } from '@/hooks/routes';
import { useThumbnails } from '@/hooks/usePhotos';
import { describeShotsOfCoffee, sumUpCoffee } from '@/redux/model/display/coffeeList';
import { describeItem, nameBesideDetails } from '@/redux/model/display/itemText';
import { joinLines } from '@/redux/model/values/text';

/**
 * @param {object} props
 * @param {Parameters<typeof sumUpCoffee>[0]} props.bags
 * @param {Parameters<typeof sumUpCoffee>[1]} props.ratings
 * @param {import('@/redux/model/display/format').Display} props.display
 */
export function Bags({ bags, ratings, display }) {
  const thumbnailOf = useThumbnails();
  return (
    <ShortList
      title={t({ message: 'Bags', context: 'list' })}
      items={bags}
      shownAtFirst={5}
      renderRow={(bag) => (
        <WithThumbnail key={bag.id} {...thumbnailOf(bag)}>
          <LinkRow
            title={nameBesideDetails(bag, display.bags)}
            detail={joinLines(
              describeItem({ ...bag, roaster: null }),
              describeShotsOfCoffee(sumUpCoffee([bag], ratings)),
            )}
            onPress={() => openBean(bag)}
          />
        </WithThumbnail>
      )}
    />
  );
}
