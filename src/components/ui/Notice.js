import { View } from 'react-native';

import { Icon } from '@/components/theme/Icon';
import { layout } from '@/components/theme/layout';
import { makeStyles, RADIUS, useColors } from '@/components/theme/theme';
import { Announced } from './Announced';
import { Text } from './Text';

/**
 * A sentence that stands out: something to know, or an error.
 * @param {{ text: string, isError?: boolean, action?: import('react').ReactNode }} props
 */
export function Notice({ text, isError, action }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[layout.wrap, styles.notice, isError && styles.error]}>
      <Announced text={text} isAlert={isError} style={[layout.row, styles.message]}>
        <Icon
          name={isError ? 'alert-circle-outline' : 'information-outline'}
          color={isError ? colors.danger : colors.accent}
        />
        <Text style={layout.fill}>{text}</Text>
      </Announced>
      {action}
    </View>
  );
}

const useStyles = makeStyles((colors, { forText }) => ({
  notice: {
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingHorizontal: 12,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.edge,
    backgroundColor: colors.tint,
  },
  error: { borderStyle: 'solid', borderColor: colors.danger, backgroundColor: colors.paper },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: forText(190), paddingVertical: 10 },
}));
