import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';

import { Icon } from '@/components/theme/Icon';
import { useTextSize } from '@/components/theme/textSize';
import { textWidth } from '@/components/theme/textWidth';
import { COLUMN, makeStyles, useColors } from '@/components/theme/theme';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { goOnceRead } from '@/hooks/goOnceRead';
import { useAppDispatch } from '@/hooks/useStore';
import { readHistoryAhead } from '@/redux/history/historyApi';
import { readLibraryAhead } from '@/redux/library/libraryApi';

/** @typedef {{ name: string, label: string, icon: import('@/components/theme/Icon').IconName }} Tab */

/** @type {Record<string, typeof readLibraryAhead>} */
const READ_AHEAD = { history: readHistoryAhead, library: readLibraryAhead };

/** @param {Tab & { isCurrent: boolean, onChoose: (name: string) => void }} props */
function TabButton({ name, label, icon, isCurrent, onChoose }) {
  const styles = useStyles();
  const colors = useColors();
  const { type } = useTextSize();
  const tone = isCurrent ? 'accent' : 'muted';
  return (
    <Tappable
      role="tab"
      aria-label={label}
      aria-selected={isCurrent}
      style={[styles.tab, { minWidth: textWidth(label, type.tab) + 10 }, isCurrent && styles.current]}
      onPress={() => onChoose(name)}
    >
      <Icon name={icon} size={24} color={colors[tone]} />
      <Text variant="tab" tone={tone}>
        {label}
      </Text>
    </Tappable>
  );
}

/**
 * @param {object} props
 * @param {Tab[]} props.tabs
 * @param {string} props.current
 * @param {(name: string) => void} props.onChoose
 */
export function TabBar({ tabs, current, onChoose }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const choose = useLatestCallback((/** @type {string} */ name) =>
    goOnceRead(name in READ_AHEAD ? dispatch(READ_AHEAD[name]()) : null, () => onChoose(name)),
  );

  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab) => (
          <TabButton key={tab.name} {...tab} isCurrent={tab.name === current} onChoose={choose} />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.paper, borderTopWidth: 1, borderColor: colors.rule },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: COLUMN, alignSelf: 'center' },
  tab: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderTopWidth: 3,
    borderColor: 'transparent',
  },
  current: { borderColor: colors.accent },
}));
