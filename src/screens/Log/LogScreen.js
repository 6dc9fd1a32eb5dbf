import { router } from 'expo-router';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Later } from '../../components/Later';
import { PersonalBest } from '../../components/PersonalBest';
import { addItemAction, openShotEditor } from '../../components/routes';
import { Screen } from '../../components/Screen';
import { Unloaded } from '../../components/Unloaded';
import { useDisplay } from '../../hooks/useDisplay';
import { useAppSelector } from '../../hooks/useStore';
import { useWhileFocused } from '../../hooks/useWhileFocused';
import { useLibraryQuery } from '../../redux/library/libraryApi';
import { useLogQuery } from '../../redux/shots/shotsApi';
import { ActiveBean } from './ActiveBean';
import { PreviousBag } from './PreviousBag';
import { RecentShots } from './RecentShots';
import { ShotLabel } from './ShotLabel';
import { UnsavedShots } from './UnsavedShots';
import { UpdateNotice } from './UpdateNotice';

const NoBean = () => (
  <EmptyState
    icon="seed-outline"
    title="Add a bean to start"
    text={
      useLibraryQuery().data?.beans.length
        ? 'Every bean is archived. Library can restore one.'
        : 'Each shot belongs to a bag of coffee. Your log stays on this device.'
    }
  >
    <Button kind="main" icon="plus" {...addItemAction('beans')} />
    <Button kind="plain" icon="tray-arrow-down" label="Import a log" onPress={() => router.push('/import')} />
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
      <Screen kind="tab" title="Log">
        <UpdateNotice />
        {log === null ? <NoBean /> : <Unloaded query={query} />}
      </Screen>
    );
  }

  const { bean, recent, best, previousBag } = log;
  return (
    <Screen
      kind="tab"
      title="Log"
      footer={<Button kind="main" icon="plus" label="New shot" onPress={() => openShotEditor({ bean: bean.id })} />}
    >
      <UpdateNotice />
      <UnsavedShots />
      <ActiveBean bean={bean} gramsLogged={log.gramsLogged} display={display} />
      {recent.length > 0 ? (
        <>
          <ShotLabel title="Last shot" shot={recent[0]} display={display} />
          <PersonalBest best={best} display={display} />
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
          title="No shots of this bean"
          text="The numbers of its last shot will show here."
        />
      )}
    </Screen>
  );
}
