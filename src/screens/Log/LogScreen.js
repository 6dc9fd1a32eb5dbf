import { t } from '@lingui/core/macro';
import useLatestCallback from 'use-latest-callback';

import { Button } from '@/components/ui/Button';
import { Later } from '@/components/ui/Later';
import { Panes } from '@/components/ui/Panes';
import { Screen } from '@/components/ui/Screen';
import { Unloaded } from '@/components/ui/Unloaded';
import { openRecovery, openShotEditor } from '@/hooks/routes';
import { useDisplay } from '@/hooks/useDisplay';
import { useAppSelector } from '@/hooks/useStore';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { useLibraryQuery } from '@/redux/library/libraryApi';
import { useLogQuery } from '@/redux/shots/shotsApi';
import { ActiveBean } from './ActiveBean';
import { BagShots } from './BagShots';
import { Board, useBoard } from './Board';
import { NoOpenBag } from './NoOpenBag';
import { RecentShots } from './RecentShots';
import { UnsavedShots } from './UnsavedShots';
import { UpdateNotice } from './UpdateNotice';

export default function LogScreen() {
  const display = useDisplay();
  const query = useLogQuery(
    useAppSelector((state) => state.preferences.lastBeanId),
    useWhileFocused(),
  );
  // On coming back, Log shows its earlier data until the new data is read, unless that bean was archived or deleted.
  const isGone = useLibraryQuery().data?.beans.every(({ id, archived }) => id !== query.data?.bean.id || archived);
  const log = query.error || (isGone && query.currentData === undefined) ? undefined : query.data;
  const board = useBoard(log);
  // Just after another bean was chosen, Log still shows the old one. No bean is passed then, so that the editor uses
  // the newly chosen one.
  const newShot = useLatestCallback(() => openShotEditor(query.currentData ? { bean: query.currentData.bean.id } : {}));

  if (!log) {
    return (
      <Screen title={t`Log`}>
        <UpdateNotice />
        {log === null ? <NoOpenBag /> : <Unloaded query={query} onOpenRecovery={openRecovery} />}
      </Screen>
    );
  }

  const { bean, recent, best } = log;
  if (board) return <Board {...board} active={bean} />;
  const hasRecent = recent.length > 1;
  return (
    <Screen
      widens={hasRecent}
      title={t`Log`}
      footer={<Button kind="main" icon="plus" label={t`New shot`} onPress={newShot} />}
    >
      <UpdateNotice />
      <UnsavedShots />
      <ActiveBean bean={bean} recentBags={log.recentBags} />
      {!hasRecent ? (
        <BagShots log={log} display={display} />
      ) : (
        <Panes>
          <BagShots log={log} display={display} />
          <Later>
            <RecentShots shots={recent} shotCount={log.shotCount} bestId={best?.id} display={display} />
          </Later>
        </Panes>
      )}
    </Screen>
  );
}
