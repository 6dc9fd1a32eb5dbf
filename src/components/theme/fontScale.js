import { PixelRatio } from 'react-native';

/** How much larger the user wants text, and how much of that the platform leaves to the app. */
export const fontScale = { wanted: PixelRatio.getFontScale(), ours: 1 };
