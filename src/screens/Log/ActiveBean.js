import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { ItemPicker } from '@/components/fields/ItemPicker';
import { layout } from '@/components/theme/layout';
import { useTextSize } from '@/components/theme/textSize';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { addItemAction, openBean } from '@/hooks/routes';
import { useAppDispatch } from '@/hooks/useStore';
import { preferencesChanged } from '@/redux/app/preferencesSlice';
import { useLibraryQuery } from '@/redux/library/libraryApi';
import { describeBagNow } from '@/redux/model/display/doseText';
import { RecentBags } from './RecentBags';

/** @import { Bean } from '@/redux/model/records/records' */

/** @param {{ bean: import('@/redux/model/records/records').Bean, recentBags: Bean[], doses: import('@/redux/model/display/doseText').Doses, display: import('@/redux/model/display/format').ScreenDisplay }} props */
export function ActiveBean({ bean, recentBags, doses, display }) {
  const { forText } = useTextSize();
  const dispatch = useAppDispatch();
  const beans = useLibraryQuery().data?.beans ?? [bean];
  return (
    <View style={{ marginBottom: -12 }}>
      <RecentBags bags={recentBags} active={bean} />
      <ItemPicker
        prominent
        kind="beans"
        items={beans}
        value={bean.id}
        add={addItemAction('beans', { forLog: 'yes' })}
        onChange={(lastBeanId) => dispatch(preferencesChanged({ lastBeanId }))}
      />
      <View style={[layout.spread, { marginRight: -12 }]}>
        <Footnote
          text={describeBagNow(bean, doses, display)}
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: forText(150) }}
        />
        <Button
          kind="plain"
          label={t`Dial-in`}
          name={t`Dial-in and bean page`}
          icon="chart-line"
          onPress={() => openBean(bean)}
        />
      </View>
    </View>
  );
}
