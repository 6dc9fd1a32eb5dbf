import { View } from 'react-native';

import { Icon } from '@/components/theme/Icon';
import { layout } from '@/components/theme/layout';
import { makeStyles, RADIUS, useColors } from '@/components/theme/theme';
import { Heading, Text } from './Text';

/** @param {{ icon: import('@/components/theme/Icon').IconName, title: string, text?: string, children?: import('react').ReactNode }} props */
export function EmptyState({ icon, title, text, children }) {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.stamp}>
        <View style={styles.inner}>
          <Icon name={icon} size={44} color={useColors().accent} />
        </View>
      </View>
      <Heading variant="title" style={layout.centered}>
        {title}
      </Heading>
      {text ? (
        <Text tone="muted" style={[layout.centered, styles.text]}>
          {text}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 32,
  },
  stamp: {
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: RADIUS * 2,
    padding: 3,
    marginBottom: 10,
    transform: [{ rotate: '-5deg' }],
  },
  inner: { borderWidth: 1, borderColor: colors.accent, borderRadius: RADIUS, padding: 16 },
  text: { maxWidth: 320 },
  actions: { width: '100%', maxWidth: 260, gap: 6, marginTop: 10 },
}));
