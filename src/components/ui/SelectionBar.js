import { plural, t } from '@lingui/core/macro';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { formatCount } from '@/redux/model/values/text';
import { Button } from './Button';
import { Columns } from './Columns';
import { Text } from './Text';

/** @import { ReactNode } from 'react' */

/**
 * The footer of a list whose rows are being chosen.
 * @param {{ count: number, total: number, isAll: boolean, onToggleAll: () => void, children: ReactNode }} props The children are its buttons.
 */
export const SelectionBar = ({ count, total, isAll, onToggleAll, children }) => (
  <>
    <View style={[layout.spread, { marginVertical: -8, marginRight: -12 }]}>
      <Text role="status" aria-live="polite" variant="number">
        {plural(count, { one: '# selected', other: '# selected' })}
      </Text>
      <Button
        kind="plain"
        label={isAll && count === total ? t`Select none` : t`Select all ${{ total: formatCount(total) }}`}
        onPress={onToggleAll}
      />
    </View>
    <Columns least={110} gap={8}>
      {children}
    </Columns>
  </>
);
