import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { makeStyles, RADIUS, TOUCH } from '@/components/theme/theme';
import { Announced } from '@/components/ui/Announced';
import { Text, Unit } from '@/components/ui/Text';

/**
 * A field's label above it, and its error below it.
 * @param {{ label?: string, unit?: string, hint?: string | null, error?: string, children: import('react').ReactNode }} props
 */
export const FieldFrame = ({ label, unit, hint, error, children }) => (
  <View style={layout.tight}>
    {label ? (
      <View style={layout.spread}>
        <Text variant="caption">
          {label}
          {unit ? <Unit text={unit} /> : null}
        </Text>
        {hint ? (
          <Text variant="hint" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
    ) : null}
    {children}
    {error ? (
      <Announced isAlert text={error}>
        <Text variant="small" tone="danger">
          {error}
        </Text>
      </Announced>
    ) : null}
  </View>
);

/** The outline of a field that is tapped and not typed in. */
export const useFieldBox = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH + 2,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: RADIUS,
    backgroundColor: colors.paper,
  },
  value: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
}));
