import { useIsFocused } from 'expo-router';
import { Platform, StyleSheet } from 'react-native';

const styles = StyleSheet.create({ behind: /** @type {{}} */ (Platform.OS === 'web' ? { visibility: 'hidden' } : {}) });

/**
 * The style for a part of a screen that may be behind another. In a browser it stays laid out there, so
 * that its list keeps its place, and the Tab key would still reach it.
 */
export const useFrontOnly = () => (useIsFocused() ? null : styles.behind);
