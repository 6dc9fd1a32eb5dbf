import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { useTextSize } from '@/components/theme/textSize';
import { Heading, Text } from '@/components/ui/Text';

/**
 * The first cell of a Card about the chosen file.
 * @param {{ caption: string, name: string, action: import('react').ReactNode }} props
 */
export function FileTitle({ caption, name, action }) {
  const { forText } = useTextSize();
  return (
    <View style={{ paddingLeft: 14, paddingRight: 2, paddingBottom: 14 }}>
      <View style={layout.spread}>
        <Text variant="caption" style={[layout.shrink, { flexGrow: 1, flexBasis: forText(120), paddingVertical: 8 }]}>
          {caption}
        </Text>
        {action}
      </View>
      <Heading style={{ paddingRight: 12 }}>{name}</Heading>
    </View>
  );
}
