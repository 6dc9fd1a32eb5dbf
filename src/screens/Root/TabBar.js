import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/theme/Icon';
import { COLUMN, makeStyles, useColors } from '@/components/theme/theme';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useFrontOnly } from '@/components/ui/useFrontOnly';
import { useAppDispatch } from '@/hooks/useStore';
import { readHistoryAhead } from '@/redux/history/historyApi';

/** @typedef {{ name: string, label: string, icon: import('@/components/theme/Icon').IconName }} Tab */

/**
 * @param {object} props
 * @param {Tab[]} props.tabs
 * @param {string} props.current
 * @param {(name: string) => void} props.onChoose
 */
export function TabBar({ tabs, current, onChoose }) {
  const styles = useStyles();
  const colors = useColors();
  const dispatch = useAppDispatch();
  /** @param {string} name */
  async function choose(name) {
    if (name === 'history') await dispatch(readHistoryAhead());
    onChoose(name);
  }

  const frontOnly = useFrontOnly();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      style={[styles.bar, frontOnly, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, label, icon }) => {
          const tone = name === current ? 'accent' : 'muted';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={name === current}
              onPress={() => choose(name)}
              style={[styles.tab, name === current && styles.current]}
            >
              <Icon name={icon} size={24} color={colors[tone]} />
              <Text variant="tab" tone={tone}>
                {label}
              </Text>
            </Tappable>
          );
        })}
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
