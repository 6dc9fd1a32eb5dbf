import { t } from '@lingui/core/macro';

import { Button, IconButton } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { Unloaded } from '@/components/ui/Unloaded';
import { openRecovery, openShotEditor } from '@/hooks/routes';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useStore';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { changesApi } from '@/redux/changes/changesApi';
import { useShotDetailQuery } from '@/redux/shots/shotsApi';
import { ShareButton } from './ShareButton';
import { ShotDetail } from './ShotDetail';

/**
 * The parts of Shot detail, for its own screen and for the pane beside History's list.
 * @param {string} id
 * @param {() => void} onDeleted
 */
export function useShotDetail(id, onDeleted) {
  const dispatch = useAppDispatch();
  const { run } = useAction();
  const query = useShotDetailQuery(id, useWhileFocused());
  if (!query.data || query.error) {
    return {
      content: <Unloaded query={query} missing={t`This shot is no longer in the log`} onOpenRecovery={openRecovery} />,
    };
  }

  const remove = () =>
    run(() =>
      dispatch(changesApi.endpoints.deleteShots.initiate({ ids: [id] }))
        .unwrap()
        .then(onDeleted),
    );
  return {
    content: <ShotDetail {...query.data} />,
    actions: (
      <>
        <ShareButton shot={query.data.shot} />
        <IconButton icon="delete-outline" name={t`Delete`} onPress={remove} />
      </>
    ),
    footer: (
      <Columns least={115} gap={8}>
        <Button grows icon="pencil-outline" label={t`Edit`} onPress={() => openShotEditor({ edit: id })} />
        <Button kind="main" label={t`Duplicate`} onPress={() => openShotEditor({ copy: id })} />
      </Columns>
    ),
  };
}
