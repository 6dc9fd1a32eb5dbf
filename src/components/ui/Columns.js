import { Children } from 'react';
import { View } from 'react-native';

import { forText } from '@/components/theme/theme';

/**
 * Equal columns, which wrap when the screen is narrow or the text is large.
 * @param {{ least?: number, gap?: number, children: import('react').ReactNode }} props
 */
export function Columns({ least = 130, gap = 12, children }) {
  const column = { flexGrow: 1, flexShrink: 1, flexBasis: forText(least), minWidth: 0 };
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap }}>
      {Children.map(children, (child) => child && <View style={column}>{child}</View>)}
    </View>
  );
}
