import { View } from 'react-native';

import { IconButton } from './Button';
import { LIMITS } from '../redux/model/limits';
import { layout } from './layout';
import { TextField } from './TextField';

/** @param {{ value: string, onChange: (text: string) => void, placeholder?: string }} props */
export const SearchField = ({ value, onChange, placeholder = 'Search' }) => (
  <View style={[layout.row, { gap: 0 }]}>
    <View style={layout.fill}>
      <TextField
        label="Search"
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
    {value !== '' && <IconButton icon="close" name="Erase text" onPress={() => onChange('')} />}
  </View>
);
