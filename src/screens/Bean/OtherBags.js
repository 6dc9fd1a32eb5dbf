import { t } from '@lingui/core/macro';

import { LinkRow } from '@/components/ui/Rows';
import { ShortList } from '@/components/ui/ShortList';
import { openBean } from '@/hooks/routes';
import { useLibraryQuery } from '@/redux/library/libraryApi';
import { describeItem, nameBesideDetails } from '@/redux/model/display/itemText';
import { bagsOfCoffee } from '@/redux/model/records/coffees';
import { FIELD } from '@/redux/model/records/fields';
import { joinFacts } from '@/redux/model/values/text';

/** @import { ScreenDisplay } from '@/redux/model/display/format' */
/** @import { Bean } from '@/redux/model/records/records' */

/**
 * The other bags of a bean's coffee, newest first.
 * @param {{ bean: Bean, display: ScreenDisplay }} props
 */
export function OtherBags({ bean, display }) {
  const bags = bagsOfCoffee(bean.id, useLibraryQuery().data?.beans ?? []).filter(({ id }) => id !== bean.id);
  return (
    <ShortList
      title={t`Other bags`}
      items={bags}
      shownAtFirst={3}
      renderRow={(bag) => (
        <LinkRow
          key={bag.id}
          title={nameBesideDetails(bag, display.bags)}
          detail={joinFacts(bag.id === bean.previousBagId && FIELD.previousBagId.label(), describeItem(bag))}
          onPress={() => openBean(bag)}
        />
      )}
    />
  );
}
