// The open list of a Picker. The dropdown library's own field and rows have no role or state, so
// its field is hidden and its rows are replaced.
import { t } from '@lingui/core/macro';
import { createContext, use, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Platform, useWindowDimensions, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { GUTTER, makeStyles, RADIUS, useColors } from '@/components/theme/theme';
import { Button } from '@/components/ui/Button';
import { useScene } from '@/components/ui/lastTap';
import { OptionRow } from '@/components/ui/Rows';
import { Sheet, SheetHeader } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { foldForSearch, hasWords, searchWords } from '@/redux/model/values/search';
import { mendDropdownDialog } from './mendDropdownDialog';
import { SearchField } from './SearchField';

/** @import { Option } from './Picker' */

const SEARCH_FROM = 9;

const ChoiceContext = createContext({
  value: /** @type {string | undefined} */ (undefined),
  choose: (/** @type {string} */ _value) => {},
});

/** @param {{ item: Option, onLayout?: import('react-native').ViewProps['onLayout'] }} props */
function Row({ item, onLayout }) {
  const styles = useStyles();
  const { value, choose } = use(ChoiceContext);
  return (
    <View onLayout={onLayout} style={styles.row}>
      <OptionRow
        title={item.label}
        detail={item.detail}
        checked={item.value === value}
        onPress={() => choose(item.value)}
      />
    </View>
  );
}

/** The library wraps its list in one touchable, which VoiceOver cannot enter. Null until iOS has answered. */
function useVoiceOver() {
  const [isOn, setOn] = useState(Platform.OS === 'ios' ? null : false);
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.isScreenReaderEnabled().then(setOn, () => setOn(false));
  }, []);
  return isOn;
}

/**
 * @param {object} props
 * @param {string} props.label
 * @param {Option[]} props.options
 * @param {string | undefined} props.value
 * @param {{ label: string, onPress: () => void }} [props.add]
 * @param {(value: string) => void} props.onChange
 * @param {() => void} props.onClose
 */
export default function PickerList({ label, options, value, add, onChange, onClose }) {
  const styles = useStyles();
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  useScene();
  const hasVoiceOver = useVoiceOver();
  const [search, setSearch] = useState('');
  const dropdown = useRef(/** @type {import('react-native-element-dropdown').IDropdownRef | null} */ (null));
  // iOS cannot present the sheet while the dropdown's own dialog is still opening.
  useEffect(() => {
    if (hasVoiceOver === false) dropdown.current?.open();
  }, [hasVoiceOver]);

  const [headerView, setHeaderView] = useState(/** @type {View | null} */ (null));
  useEffect(() => mendDropdownDialog(headerView, label), [headerView, label]);

  const choose = (/** @type {string} */ chosen) => {
    onClose();
    onChange(chosen);
  };
  const addButton = add && (
    <Button
      icon="plus"
      label={add.label}
      onPress={() => {
        onClose();
        add.onPress();
      }}
    />
  );
  const words = searchWords(search);
  const matches = options.filter((option) =>
    hasWords(foldForSearch([option.label, option.detail, option.keywords].join(' ')), words),
  );

  const header = (
    <View ref={setHeaderView}>
      <SheetHeader title={label} onDismiss={onClose} />
      <View style={styles.tools}>
        {options.length >= SEARCH_FROM && <SearchField value={search} onChange={setSearch} />}
        {addButton}
        {matches.length === 0 && (
          <Text tone="muted">{options.length ? t`Nothing matches.` : t`There is none in the library yet.`}</Text>
        )}
      </View>
    </View>
  );

  return (
    <ChoiceContext value={{ value, choose }}>
      {hasVoiceOver ? (
        <Sheet title={label} onDismiss={onClose} footer={addButton}>
          {options.map((option) => (
            <Row key={option.value} item={option} />
          ))}
        </Sheet>
      ) : (
        <Dropdown
          ref={dropdown}
          mode="modal"
          dropdownPosition="bottom"
          data={matches}
          labelField="label"
          valueField="value"
          onChange={(option) => choose(option.value)}
          onBlur={onClose}
          search
          renderInputSearch={() => header}
          autoScroll={false}
          backgroundColor={colors.backdrop}
          style={styles.hiddenField}
          containerStyle={[styles.list, { width: Math.min(width - 2 * GUTTER, 440), maxHeight: height * 0.75 }]}
          flatListProps={{
            CellRendererComponent: Row,
            role: 'radiogroup',
            accessibilityLabel: label,
            initialNumToRender: 12,
          }}
        />
      )}
    </ChoiceContext>
  );
}

const useStyles = makeStyles((colors) => ({
  hiddenField: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    opacity: 0,
    ...Platform.select({ web: { visibility: 'hidden' } }),
  },
  list: { borderWidth: 0, borderRadius: RADIUS, backgroundColor: colors.paper },
  tools: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 12 },
  row: { borderTopWidth: 1, borderColor: colors.rule },
}));
