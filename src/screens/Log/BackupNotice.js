import { plural, t } from '@lingui/core/macro';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { Button, IconButton } from '@/components/ui/Button';
import { LongNotice } from '@/components/ui/LongNotice';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { describeExported, useExport } from '@/hooks/useExport';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { dismissClearingNotice } from '@/redux/app/installationSlice';
import { toastShown } from '@/redux/app/toastSlice';
import { describeClearing } from '@/redux/model/display/storageText';
import { lastBackupApi, useBackupNoticeQuery } from '@/redux/transfer/export/lastBackup';

/** Moves the dismiss button out to the notice's edge. */
const ACTIONS = { gap: 0, marginRight: -12 };

/** @param {{ shots: number }} props */
function NotBackedUp({ shots }) {
  const dispatch = useAppDispatch();
  const { run } = useAction();
  const { job, exportFile, question } = useExport(
    (exported) => exported && dispatch(toastShown(describeExported(exported))),
    { isIncidental: true },
  );
  const dismiss = () => run(() => dispatch(lastBackupApi.endpoints.dismissBackupNotice.initiate()).unwrap());
  return (
    <>
      <Notice
        text={plural(shots, { one: '# shot not backed up', other: '# shots not backed up' })}
        action={
          <View style={[layout.row, ACTIONS]}>
            <Button
              kind="plain"
              label={t`Export`}
              name={t`Export a backup`}
              busy={job.isBusy}
              onPress={() => exportFile({ format: 'backup' })}
            />
            <IconButton icon="close" name={t`Dismiss`} onPress={dismiss} />
          </View>
        }
      />
      {question}
    </>
  );
}

/** Notices about shots that are not backed up, and about a browser that clears the data of unused sites. */
export function BackupNotice() {
  const dispatch = useAppDispatch();
  const today = useAppSelector((state) => state.today);
  const shots = useBackupNoticeQuery(today, useWhileFocused()).data;
  const showsClearingNotice = useAppSelector((state) => state.installation.clearingNotice === 'due');
  return (
    <>
      {showsClearingNotice && (
        <LongNotice
          text={describeClearing()}
          action={<Button kind="plain" label={t`Got it`} onPress={() => dispatch(dismissClearingNotice())} />}
        />
      )}
      {shots ? <NotBackedUp shots={shots} /> : null}
    </>
  );
}
