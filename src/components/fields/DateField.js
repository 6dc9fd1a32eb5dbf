import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { DateInput } from './DateInput';
import { FieldFrame, useFieldBox } from './FieldFrame';

/**
 * A day (`YYYY-MM-DD`) or, `withTime`, a clock time (`YYYY-MM-DDTHH:mm`). Blank is ''.
 * @param {import('./DateInput').DateInputProps & { error?: string, optional?: boolean }} props
 */
export function DateField({ error, optional, ...input }) {
  const styles = useFieldBox();
  return (
    <FieldFrame label={input.label} error={error}>
      <View style={styles.box}>
        <DateInput {...input} />
        {optional && input.value !== '' && (
          <IconButton icon="close" name={t`Remove ${{ label: input.label }}`} onPress={() => input.onChange('')} />
        )}
      </View>
    </FieldFrame>
  );
}
