import { useState } from 'react';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAppDispatch } from '../../hooks/useStore';
import { recoveryApi } from '../../redux/recovery/recoveryApi';

/**
 * @param {{ id: string | null, subject: string, job: import('./Snapshots').Job, onDiscarded?: () => void }} props
 *   With no `id`, it discards every item.
 */
export function DiscardButton({ id, subject, job, onDiscarded }) {
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  function discard() {
    setAsking(false);
    job.run(() => dispatch(recoveryApi.endpoints.discardQuarantine.initiate(id)).unwrap().then(onDiscarded));
  }
  return (
    <>
      <Button
        kind="danger"
        label={id ? 'Discard' : 'Discard all'}
        disabled={job.isBusy}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={`Discard ${subject}?`}
          text="Snapshots hold no copy of quarantine, so this cannot be undone. Your log is not affected."
          confirmLabel="Discard"
          destroys
          onConfirm={discard}
          onDismiss={() => setAsking(false)}
        />
      )}
    </>
  );
}
