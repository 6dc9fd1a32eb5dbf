import { Text } from './Text';

/**
 * Small print. Without text it takes no room.
 * @param {{ text: string | null | false | undefined, style?: import('react-native').StyleProp<import('react-native').TextStyle> }} props
 */
export const Footnote = ({ text, style }) =>
  text ? (
    <Text variant="small" tone="muted" style={style}>
      {text}
    </Text>
  ) : null;
