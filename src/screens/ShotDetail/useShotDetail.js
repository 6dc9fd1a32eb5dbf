import { t } from '@lingui/core/macro';

import { IconButton } from '@/components/ui/Button';
import { Unloaded } from '@/components/ui/Unloaded';
import { openRecovery } from '@/hooks/routes';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useStore';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { changesApi } from '@/redux/changes/changesApi';
import { useShotDetailQuery } from '@/redux/shots/shotsApi';
import { ShareButton } from './ShareButton';
import { ShotButtons } from './ShotButtons';
import { ShotDetail } from './ShotDetail';

/**
 * The parts of Shot detail, for its own screen and for the pane beside History's list.
 * @param {string} id
 * @param {() => void} onDeleted
 * @param {boolean} [isJustSaved]
 */
export function useShotDetail(id, onDeleted, isJustSaved) {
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
    footer: <ShotButtons id={id} isJustSaved={isJustSaved} />,
  };
}
