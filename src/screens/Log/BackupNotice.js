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
import { clearingNoted } from '@/redux/app/installationSlice';
import { toastShown } from '@/redux/app/toastSlice';
import { describeClearing } from '@/redux/model/display/storageText';
import { lastBackupApi, useBackupNoticeQuery } from '@/redux/transfer/export/lastBackup';

/** The cross reaches the notice's edge. */
const ACTIONS = { gap: 0, marginRight: -12 };

/** @param {{ shots: number }} props */
function ShotsInNoBackup({ shots }) {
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
        text={plural(shots, { one: '# shot is in no backup', other: '# shots are in no backup' })}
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

/** What would be lost with this device, and the browser that clears a site by itself. */
export function BackupNotice() {
  const dispatch = useAppDispatch();
  const today = useAppSelector((state) => state.today);
  const shots = useBackupNoticeQuery(today, useWhileFocused()).data;
  const tellsOfClearing = useAppSelector((state) => state.installation.clearing === 'untold');
  return (
    <>
      {tellsOfClearing && (
        <LongNotice
          text={describeClearing()}
          action={<Button kind="plain" label={t`Got it`} onPress={() => dispatch(clearingNoted())} />}
        />
      )}
      {shots ? <ShotsInNoBackup shots={shots} /> : null}
    </>
  );
}
