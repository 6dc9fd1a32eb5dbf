import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';

import { useColors } from './theme';

/** @typedef {keyof typeof import('./iconGlyphs.json')} IconName To use another icon, add it to iconGlyphs.json. */

/**
 * Icons are decoration: the control around one carries the name.
 * @param {{ name: IconName, size?: number, color?: string }} props
 */
export function Icon({ name, size = 22, color }) {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.muted}
      style={{ width: size, lineHeight: size }}
    />
  );
}
