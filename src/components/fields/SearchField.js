import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { IconButton } from '@/components/ui/Button';
import { LIMITS } from '@/redux/model/values/limits';
import { TextField } from './TextField';

/** @param {{ value: string, onChange: (text: string) => void, placeholder?: string }} props */
export const SearchField = ({ value, onChange, placeholder = t`Search` }) => (
  <View style={[layout.row, { gap: 0 }]}>
    <View style={layout.fill}>
      <TextField
        label={t`Search`}
        showsLabel={false}
        placeholder={placeholder}
        value={value}
        onChange={onChange}
        maxLength={LIMITS.nameLength}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
    </View>
    {value !== '' && <IconButton icon="close" name={t`Erase text`} onPress={() => onChange('')} />}
  </View>
);
