import { Text } from '@/components/ui/Text';
import { excerptOfNote } from '@/redux/model/display/noteExcerpt';

/**
 * One line of a note. Without a note it takes no room.
 * @param {object} props
 * @param {string | null | undefined} props.note
 * @param {string[]} [props.words] Of a search. The line starts near the first of them, and they are bold.
 * @param {string} [props.label] Whose note it is, when that is not plain.
 * @param {import('react-native').StyleProp<import('react-native').TextStyle>} [props.style]
 */
export function NoteLine({ note, words, label, style }) {
  if (!note) return null;
  return (
    <Text testID="note-line" variant="small" numberOfLines={1} style={[{ fontStyle: 'italic' }, style]}>
      {label && `${label}: `}
      {excerptOfNote(note, words).map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} variant="smallStrong" tone="accent">
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
