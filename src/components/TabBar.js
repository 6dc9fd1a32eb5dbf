import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { makeStyles, useColors } from './theme';
import { useFrontOnly } from './useFrontOnly';

/** @typedef {{ name: string, label: string, icon: import('./Icon').IconName }} Tab */

const IDLE_MS = 500;

/**
 * @param {object} props
 * @param {Tab[]} props.tabs
 * @param {string} props.current
 * @param {(name: string) => void} props.onChoose
 * @param {() => void} props.onIdle Called once, a moment after the start: time to build a tab ahead of its tap.
 */
export function TabBar({ tabs, current, onChoose, onIdle }) {
  const styles = useStyles();
  const colors = useColors();
  const whenIdle = useEffectEvent(onIdle);
  useEffect(() => {
    const timeout = setTimeout(() => whenIdle(), IDLE_MS);
    return () => clearTimeout(timeout);
  }, []);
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
              onPress={() => onChoose(name)}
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
  tabs: { flexDirection: 'row' },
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
