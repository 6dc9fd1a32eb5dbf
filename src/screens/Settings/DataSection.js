import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { Card, Section } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { LinkRow } from '@/components/ui/Rows';
import { openRecovery } from '@/hooks/routes';
import { useLastBackupLine } from '@/hooks/useLastBackupLine';
import { DeleteAllData } from './DeleteAllData';

export function DataSection() {
  const lastBackup = useLastBackupLine();
  return (
    <Section title={t`Your data`}>
      <Card>
        <LinkRow
          icon="tray-arrow-up"
          title={t`Export`}
          detail={t`CSV, text or a JSON backup`}
          onPress={() => router.push('/export')}
        />
        <LinkRow
          icon="tray-arrow-down"
          title={t`Import`}
          detail={t`A backup, Beanconqueror, a spreadsheet or shot files`}
          onPress={() => router.push('/import')}
        />
        <LinkRow
          icon="backup-restore"
          title={t`Recovery`}
          detail={t`Copies, snapshots and quarantine`}
          onPress={openRecovery}
        />
        <DeleteAllData />
      </Card>
      <Footnote text={lastBackup} />
    </Section>
  );
}
