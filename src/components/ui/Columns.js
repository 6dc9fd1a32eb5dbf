import { Children } from 'react';
import { View } from 'react-native';

import { useTextSize } from '@/components/theme/textSize';

/** The inside of a dialog on the smallest phone. No column insists on more. */
const NARROWEST_ROW = 248;

/**
 * A component can say, as its `leastWidth`, how much room its words need.
 * @param {any} child
 * @param {import('@/components/theme/textSize').TextSize['type']} type
 */
const leastWidthOf = (child, type) => Math.min(child.type.leastWidth?.(child.props, type) ?? 0, NARROWEST_ROW);

/**
 * Equal columns, which wrap when the screen is narrow or the text is large. A long word widens its own.
 * @param {{ least?: number, gap?: number, children: import('react').ReactNode }} props
 */
export function Columns({ least = 130, gap = 12, children }) {
  const { forText, type } = useTextSize();
  const column = { flexGrow: 1, flexShrink: 1, flexBasis: forText(least) };
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap }}>
      {Children.map(
        children,
        (child) => child && <View style={[column, { minWidth: leastWidthOf(child, type) }]}>{child}</View>,
      )}
    </View>
  );
}
