import { t } from '@lingui/core/macro';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { takeUpdate } from '@/redux/app/installationSlice';

export function UpdateNotice() {
  const dispatch = useAppDispatch();
  if (!useAppSelector((state) => state.installation.updateIsReady)) return null;
  return (
    <Notice
      text={t`A new version is ready.`}
      action={<Button kind="plain" label={t`Update`} onPress={() => dispatch(takeUpdate())} />}
    />
  );
}
