import { useWindowDimensions } from 'react-native';

/** How much larger the user wants text. It can change while the app runs. */
export const useFontScale = () => useWindowDimensions().fontScale;
