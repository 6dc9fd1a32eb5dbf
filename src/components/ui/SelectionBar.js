import { plural, t } from '@lingui/core/macro';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { formatCount } from '@/redux/model/values/text';
import { Announced } from './Announced';
import { Button } from './Button';
import { Columns } from './Columns';
import { Text } from './Text';

/** @import { ReactNode } from 'react' */

/**
 * The footer of a list whose rows are being chosen.
 * @param {{ count: number, total: number, onSelectAll: () => void, onSelectNone: () => void, children: ReactNode }} props The children are its buttons.
 */
export function SelectionBar({ count, total, onSelectAll, onSelectNone, children }) {
  const selected = plural(count, { one: '# selected', other: '# selected' });
  const isAll = count > 0 && count >= total;
  return (
    <>
      <View style={[layout.spread, { marginVertical: -8, marginRight: -12 }]}>
        <Announced text={selected}>
          <Text variant="number">{selected}</Text>
        </Announced>
        <Button
          kind="plain"
          label={isAll ? t`Select none` : t`Select all ${{ total: formatCount(total) }}`}
          onPress={isAll ? onSelectNone : onSelectAll}
        />
      </View>
      <Columns least={110} gap={8}>
        {children}
      </Columns>
    </>
  );
}
