// The open list of a Picker. It drops from the field where there is room, and is a sheet elsewhere.
// The dropdown library's own field and rows have no role or state, so its field is hidden and its rows are replaced.
import { t } from '@lingui/core/macro';
import { createContext, use, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { AccessibilityInfo, FlatList, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTextSize } from '@/components/theme/textSize';
import { GUTTER, makeStyles, RADIUS, useColors } from '@/components/theme/theme';
import { Button } from '@/components/ui/Button';
import { useScene } from '@/components/ui/lastTap';
import { useMayShowModal } from '@/components/ui/nativeModals';
import { OptionRow } from '@/components/ui/Rows';
import { Sheet, SheetHeader } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { foldForSearch, hasWords, searchWords } from '@/redux/model/values/search';
import { mendDropdownDialog } from './mendDropdownDialog';
import { placeList } from './placeList';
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
        trailing={item.picture}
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
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const textSize = useTextSize();
  useScene();
  const hasVoiceOver = useVoiceOver();
  const hasSearch = options.length >= SEARCH_FROM;
  const [search, setSearch] = useState('');

  // Measured once, so that the keyboard cannot turn one kind of list into the other.
  const anchor = useRef(/** @type {View | null} */ (null));
  const [opening] = useState(window);
  const [field, setField] = useState(/** @type {import('./placeList').Frame | null} */ (null));
  useLayoutEffect(
    () => anchor.current?.measureInWindow((x, y, width, height) => setField({ x, y, width, height })),
    [],
  );
  const isReady = field !== null && hasVoiceOver !== null;
  const place = isReady && !hasVoiceOver ? placeList(field, opening, insets, hasSearch, textSize) : null;

  const dropdown = useRef(/** @type {import('react-native-element-dropdown').IDropdownRef | null} */ (null));
  const mayDrop = useMayShowModal(place !== null);
  useEffect(() => void (mayDrop && dropdown.current?.open()), [mayDrop]);
  // Turning the device moves the field away from its list.
  const isAdrift = place !== null && window.width !== opening.width;
  useEffect(() => void (isAdrift && onClose()), [isAdrift, onClose]);

  const [toolsView, setToolsView] = useState(/** @type {View | null} */ (null));
  useEffect(() => mendDropdownDialog(toolsView, label), [toolsView, label]);

  const choose = (/** @type {string} */ chosen) => {
    onClose();
    onChange(chosen);
  };
  const words = searchWords(search);
  const matches = options.filter((option) =>
    hasWords(foldForSearch([option.label, option.detail, option.keywords].join(' ')), words),
  );
  const tools = (
    <View ref={setToolsView} style={styles.tools}>
      {hasSearch && <SearchField value={search} onChange={setSearch} />}
      {add && (
        <Button
          icon="plus"
          label={add.label}
          onPress={() => {
            onClose();
            add.onPress();
          }}
        />
      )}
      {matches.length === 0 && (
        <Text tone="muted">{options.length ? t`Nothing matches.` : t`Nothing in the library yet.`}</Text>
      )}
    </View>
  );
  const list = /** @type {const} */ ({
    CellRendererComponent: Row,
    role: 'radiogroup',
    accessibilityLabel: label,
    initialNumToRender: 12,
    keyboardShouldPersistTaps: 'handled',
  });
  // A list that shrank with its matches would sink behind the keyboard.
  const tall = hasSearch && { height: window.height };

  return (
    <ChoiceContext value={{ value, choose }}>
      <View ref={anchor} collapsable={false} style={styles.anchor}>
        {place && (
          <Dropdown
            ref={dropdown}
            // The one mode in which the library treats phones and tablets alike.
            mode="auto"
            dropdownPosition={place.side}
            inverted={false}
            maxHeight={window.height}
            data={matches}
            labelField="label"
            valueField="value"
            onChange={(option) => choose(option.value)}
            onBlur={onClose}
            search
            renderInputSearch={() => (
              <>
                <SheetHeader title={label} onDismiss={onClose} />
                {tools}
              </>
            )}
            autoScroll={false}
            backgroundColor={colors.backdrop}
            style={StyleSheet.absoluteFill}
            containerStyle={[styles.list, place.box, tall]}
            flatListProps={list}
          />
        )}
      </View>
      {isReady && !place && (
        <Sheet title={label} scrolls={false} onDismiss={onClose}>
          {tools}
          <FlatList {...list} data={matches} renderItem={null} style={tall} />
        </Sheet>
      )}
    </ChoiceContext>
  );
}

const useStyles = makeStyles((colors) => ({
  anchor: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    opacity: 0,
    ...Platform.select({ web: { visibility: 'hidden' } }),
  },
  list: { borderWidth: 0, borderRadius: RADIUS, backgroundColor: colors.paper },
  tools: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 12 },
  row: { borderTopWidth: 1, borderColor: colors.rule, backgroundColor: colors.paper },
}));
