import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { PersonalBest } from '@/components/shots/PersonalBest';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Later } from '@/components/ui/Later';
import { Screen } from '@/components/ui/Screen';
import { Unloaded } from '@/components/ui/Unloaded';
import { addItemAction, openRecovery, openShot, openShotEditor } from '@/hooks/routes';
import { useDisplay } from '@/hooks/useDisplay';
import { useAppSelector } from '@/hooks/useStore';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { useLibraryQuery } from '@/redux/library/libraryApi';
import { useLogQuery } from '@/redux/shots/shotsApi';
import { ActiveBean } from './ActiveBean';
import { BackupNotice } from './BackupNotice';
import { PreviousBag } from './PreviousBag';
import { RecentShots } from './RecentShots';
import { ShotLabel } from './ShotLabel';
import { UnsavedShots } from './UnsavedShots';
import { UpdateNotice } from './UpdateNotice';

const NoBean = () => (
  <EmptyState
    icon="seed-outline"
    title={t`Add a bean to start`}
    text={
      useLibraryQuery().data?.beans.length
        ? t`Every bean is archived. Library can restore one.`
        : t`Each shot belongs to a bag of coffee. Your log stays on this device.`
    }
  >
    <Button kind="main" icon="plus" {...addItemAction('beans')} />
    <Button kind="plain" icon="tray-arrow-down" label={t`Import a log`} onPress={() => router.push('/import')} />
  </EmptyState>
);

export default function LogScreen() {
  const display = useDisplay();
  const query = useLogQuery(
    useAppSelector((state) => state.preferences.lastBeanId),
    useWhileFocused(),
  );
  const log = query.error ? undefined : query.data;

  if (!log) {
    return (
      <Screen title={t`Log`}>
        <UpdateNotice />
        {log === null ? <NoBean /> : <Unloaded query={query} onOpenRecovery={openRecovery} />}
      </Screen>
    );
  }

  const { bean, recent, best, previousBag } = log;
  return (
    <Screen
      title={t`Log`}
      footer={<Button kind="main" icon="plus" label={t`New shot`} onPress={() => openShotEditor({ bean: bean.id })} />}
    >
      <UpdateNotice />
      <UnsavedShots />
      <BackupNotice />
      <ActiveBean bean={bean} gramsLogged={log.gramsLogged} display={display} />
      {recent.length > 0 ? (
        <>
          <ShotLabel title={t`Last shot`} shot={recent[0]} display={display} />
          <PersonalBest best={best} display={display} onOpen={openShot} />
          <Later>
            {recent.length > 1 && (
              <RecentShots shots={recent} shotCount={log.shotCount} bestId={best?.id} display={display} />
            )}
          </Later>
        </>
      ) : previousBag ? (
        <PreviousBag {...previousBag} beanId={bean.id} display={display} />
      ) : (
        <EmptyState
          icon="coffee-outline"
          title={t`No shots of this bean`}
          text={t`The numbers of its last shot will show here.`}
        />
      )}
    </Screen>
  );
}
