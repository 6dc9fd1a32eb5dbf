import { Platform, ScrollView, StyleSheet } from 'react-native';

import { GUTTER } from '@/components/theme/theme';

/**
 * What stands in the place of a list: it gets the margins and the scrolling that the list would have had.
 * @param {{ children: import('react').ReactNode }} props
 */
export const Padded = ({ children }) => (
  <ScrollView
    tabIndex={Platform.OS === 'web' ? 0 : undefined}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: GUTTER } });
