import { Text } from './Text';

/**
 * Small print beside a Card. Without text it takes no room.
 * @param {{ text: string | null | false }} props
 */
export const Footnote = ({ text }) =>
  text ? (
    <Text variant="small" tone="muted">
      {text}
    </Text>
  ) : null;
