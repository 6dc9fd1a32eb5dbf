import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ItemPicker } from '../../components/ItemPicker';
import { layout } from '../../components/layout';
import { addItemAction, openBean } from '../../components/routes';
import { Text } from '../../components/Text';
import { forText } from '../../components/theme';
import { useAppDispatch } from '../../hooks/useStore';
import { useLibraryQuery } from '../../redux/library/libraryApi';
import { describeBag } from '../../redux/model/dialIn';
import { formatRoastAge } from '../../redux/model/format';
import { joinFacts } from '../../redux/model/text';

import { preferencesChanged } from '../../redux/preferences/preferencesSlice';

/** @param {{ bean: import('../../redux/model/records').Bean, gramsLogged: number, display: import('../../redux/model/format').ScreenDisplay }} props */
export function ActiveBean({ bean, gramsLogged, display }) {
  const dispatch = useAppDispatch();
  const beans = useLibraryQuery().data?.beans ?? [bean];
  const bag = describeBag(bean, gramsLogged, display);
  return (
    <View style={{ marginBottom: -12 }}>
      <ItemPicker
        prominent
        kind="beans"
        items={beans}
        value={bean.id}
        add={addItemAction('beans')}
        onChange={(lastBeanId) => dispatch(preferencesChanged({ lastBeanId }))}
      />
      <View style={[layout.spread, { marginRight: -12 }]}>
        <Text variant="small" tone="muted" style={{ flexGrow: 1, flexShrink: 1, flexBasis: forText(150) }}>
          {joinFacts(formatRoastAge(bean.roastDate, display.today), bag.left ?? bag.logged)}
        </Text>
        <Button
          kind="plain"
          label="Dial-in"
          name="Dial-in and bean page"
          icon="chart-line"
          onPress={() => openBean(bean)}
        />
      </View>
    </View>
  );
}
