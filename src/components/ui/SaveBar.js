import { t } from '@lingui/core/macro';

import { Button } from './Button';
import { Notice } from './Notice';

/** @param {{ failure: string | null | undefined, busy?: boolean, onSave: () => void }} props For a form's footer. */
export const SaveBar = ({ failure, busy, onSave }) => (
  <>
    {failure ? <Notice isError text={t`Not saved. ${{ cause: failure }}`} /> : null}
    <Button kind="main" label={t`Save`} busy={busy} onPress={onSave} />
  </>
);
