import { t } from '@lingui/core/macro';

import { Notice } from '@/components/ui/Notice';
import { useAppSelector } from '@/hooks/useStore';
import { describeClearing } from '@/redux/model/display/storageText';

export function StorageNotices() {
  const { storageWasRefused, offlineWasRefused, clearingNotice } = useAppSelector((state) => state.installation);
  return (
    <>
      {clearingNotice !== 'none' && <Notice text={describeClearing()} />}
      {storageWasRefused && (
        <Notice
          text={t`This browser refused persistent storage, so it may clear the log when space runs low. Browsers often grant it once the app is installed. A JSON backup keeps a copy outside the browser.`}
        />
      )}
      {offlineWasRefused && <Notice text={t`This browser could not store the app for use offline.`} />}
    </>
  );
}
