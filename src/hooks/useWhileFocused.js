import { useIsFocused } from 'expo-router';

/**
 * Options for a query that does not run while its screen is behind another. Its last `data` stays, and a
 * save does not wait for screens that nobody is looking at.
 */
export const useWhileFocused = () => ({ skip: !useIsFocused() });
