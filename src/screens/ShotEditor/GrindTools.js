import { t } from '@lingui/core/macro';
import truncate from 'lodash/truncate';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { grindKey } from '@/redux/model/values/numbers';

/** @import { Tools } from './useGrindTools' */

/**
 * The grinder's recent settings, and the way between digits and letters.
 * @param {{ tools: Tools, value: string, onChange: (grind: string) => void }} props
 */
export function GrindTools({ tools: { isShown, chips, usesDigits, switchKeyboard }, value, onChange }) {
  if (!isShown || chips.length === 0) return null;
  return (
    <View style={[layout.row, { marginVertical: -6 }]}>
      <View style={layout.fill}>
        <ChipRow label={t`Recent settings`}>
          {chips.map((setting) => (
            <Chip
              key={setting}
              label={truncate(setting, { length: 18, omission: '…' })}
              name={t`Use setting ${setting}`}
              isChosen={grindKey(setting) === grindKey(value)}
              onPress={() => onChange(setting)}
            />
          ))}
        </ChipRow>
      </View>
      <Button
        kind="plain"
        label={usesDigits ? t`ABC` : '123'}
        name={usesDigits ? t`ABC: type letters` : t`123: type digits`}
        onPress={switchKeyboard}
      />
    </View>
  );
}
