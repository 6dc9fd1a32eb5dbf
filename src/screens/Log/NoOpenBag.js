import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import maxBy from 'lodash/maxBy';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { addItemAction, openItemEditor } from '@/hooks/routes';
import { useLibraryQuery } from '@/redux/library/libraryApi';
import { timeOf } from '@/redux/model/records/fieldTimes';
import { FreezerLine } from './FreezerLine';

/** Log in a new app, or once the last open bag is finished. */
export function NoOpenBag() {
  const addBean = addItemAction('beans', { forLog: 'yes' });
  const finished = maxBy(useLibraryQuery().data?.beans, (bean) => timeOf(bean, 'archived'));
  if (finished) {
    return (
      <>
        <EmptyState
          icon="package-variant-closed"
          title={t`No open bag`}
          text={t`The last bag you finished was ${{ name: finished.name }}.`}
        >
          <Button
            kind="main"
            label={t`New bag of this coffee`}
            onPress={() => openItemEditor('beans', { after: finished.id })}
          />
          <Button kind="plain" icon="plus" {...addBean} />
        </EmptyState>
        <FreezerLine />
      </>
    );
  }
  return (
    <EmptyState
      icon="seed-outline"
      title={t`Add a bean to start`}
      text={t`Each shot belongs to a bag of coffee. Your log stays on this device.`}
    >
      <Button kind="main" icon="plus" {...addBean} />
      <Button kind="plain" icon="tray-arrow-down" label={t`Import a log`} onPress={() => router.push('/import')} />
    </EmptyState>
  );
}
