import { t } from '@lingui/core/macro';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Icon } from '@/components/theme/Icon';
import { layout } from '@/components/theme/layout';
import { IconButton } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { lazy } from '@/components/ui/lazy';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { FieldFrame, useFieldBox } from './FieldFrame';

/** The dropdown library brings all of lodash with it. */
const PickerList = lazy(() => import('./PickerList'));

/** @typedef {{ value: string, label: string, detail?: string, keywords?: string, picture?: import('react').ReactNode }} Option */

/**
 * One choice from a list.
 * @param {object} props
 * @param {string} props.label
 * @param {() => Option[]} props.listOptions Called when the list opens.
 * @param {Option | undefined} props.chosen It need not be among the options, as an archived item is not.
 * @param {(value: string) => void} props.onChange
 * @param {() => void} [props.onClear] Makes the choice optional.
 * @param {{ label: string, onPress: () => void }} [props.add]
 * @param {string} [props.placeholder]
 * @param {string} [props.error]
 * @param {boolean} [props.prominent] A screen's subject: a larger name, and no label above it.
 
 */
export function Picker({
  label,
  listOptions,
  chosen,
  onChange,
  onClear,
  add,
  placeholder = t`None`,
  error,
  prominent,
}) {
  const styles = useFieldBox();
  const [isOpen, setOpen] = useState(false);
  const isFocused = useIsFocused();
  const open = () => {
    Keyboard.dismiss();
    setOpen(true);
  };
  const name = `${label}: ${chosen ? [chosen.label, chosen.detail].filter(Boolean).join(', ') : placeholder}`;
  return (
    <FieldFrame label={prominent ? undefined : label} error={error}>
      <View>
        <View style={styles.box}>
          <Tappable aria-label={name} aria-haspopup="dialog" aria-expanded={isOpen} onPress={open} style={styles.value}>
            <View style={layout.fill}>
              <Text variant={prominent ? 'heading' : 'body'} tone={chosen ? 'ink' : 'muted'}>
                {chosen?.label ?? placeholder}
              </Text>
              <Footnote text={chosen?.detail} />
            </View>
            <Icon name="chevron-down" />
          </Tappable>
          {onClear && chosen && <IconButton icon="close" name={t`Remove ${label}`} onPress={onClear} />}
        </View>
        {isOpen && isFocused && (
          <PickerList
            label={label}
            options={listOptions()}
            value={chosen?.value}
            add={add}
            onChange={onChange}
            onClose={() => setOpen(false)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
