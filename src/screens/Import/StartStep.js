import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';

/** @param {{ refusal: string | null }} props Why the last file was not opened. */
export function StartStep({ refusal }) {
  if (refusal) {
    return (
      <View role="alert" aria-live="polite" style={{ flexGrow: 1 }}>
        <EmptyState icon="alert-circle-outline" title={t`Nothing was imported`} text={refusal} />
      </View>
    );
  }
  return (
    <EmptyState
      icon="tray-arrow-down"
      title={t`Bring your shots`}
      text={t`Choose a JSON backup from this app, a Beanconqueror zip, or a spreadsheet (.xlsx or CSV). You see what the file holds before anything changes.`}
    />
  );
}
