import { View } from 'react-native';

import { ItemPicker } from '@/components/fields/ItemPicker';
import { addItemAction } from '@/hooks/routes';
import { useAppDispatch } from '@/hooks/useStore';
import { preferencesChanged } from '@/redux/app/preferencesSlice';
import { useLibraryQuery } from '@/redux/library/libraryApi';
import { BagPicture } from './BagPicture';
import { RecentBags } from './RecentBags';

/** @import { Bean } from '@/redux/model/records/records' */

/**
 * The bag that Log shows, and the ways to another.
 * @param {{ bean: Bean, recentBags: Bean[] }} props
 */
export function ActiveBean({ bean, recentBags }) {
  const dispatch = useAppDispatch();
  const beans = useLibraryQuery().data?.beans ?? [bean];
  const others = recentBags.filter(({ id }) => id !== bean.id);
  /** @param {string} lastBeanId */
  const choose = (lastBeanId) => dispatch(preferencesChanged({ lastBeanId }));
  return (
    <View>
      <ItemPicker
        prominent
        kind="beans"
        items={beans}
        value={bean.id}
        add={addItemAction('beans', { forLog: 'yes' })}
        pictureOf={(bag) => <BagPicture bag={bag} />}
        onChange={choose}
      />
      {others.length > 0 && <RecentBags bags={others} active={bean} onChoose={choose} />}
    </View>
  );
}
