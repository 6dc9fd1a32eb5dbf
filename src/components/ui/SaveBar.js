import { t } from '@lingui/core/macro';

import { Button } from './Button';
import { Notice } from './Notice';

/** @param {{ failure: string | null | undefined, onSave: () => void }} props For a form's footer. */
export const SaveBar = ({ failure, onSave }) => (
  <>
    {failure ? <Notice isError text={t`Not saved. ${{ cause: failure }}`} /> : null}
    <Button kind="main" label={t`Save`} onPress={onSave} />
  </>
);
