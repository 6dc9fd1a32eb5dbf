import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useAppDispatch } from '@/hooks/useStore';
import { recoveryApi } from '@/redux/transfer/recoveryApi';

/** @import { Job } from '@/hooks/useDataJob' */

/**
 * @param {{ id: string | null, question: string, job: Job, onDiscarded?: () => void }} props
 *   With no `id`, it discards every item.
 */
export function DiscardButton({ id, question, job, onDiscarded }) {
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
        label={id ? t`Discard` : t`Discard all`}
        disabled={job.isBusy}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={question}
          text={t`This cannot be undone. Your log is not affected.`}
          confirmLabel={t`Discard`}
          destroys
          onConfirm={discard}
          onDismiss={() => setAsking(false)}
        />
      )}
    </>
  );
}
