import { router } from 'expo-router';

import { Card, Section } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { LinkRow } from '../../components/Rows';
import { useLastBackupLine } from '../../hooks/useLastBackupLine';
import { DeleteAllData } from './DeleteAllData';

export function DataSection() {
  const lastBackup = useLastBackupLine();
  return (
    <Section title="Your data">
      <Card>
        <LinkRow
          icon="tray-arrow-up"
          title="Export"
          detail="CSV, text or a JSON backup"
          onPress={() => router.push('/export')}
        />
        <LinkRow
          icon="tray-arrow-down"
          title="Import"
          detail="A backup, Beanconqueror or a spreadsheet"
          onPress={() => router.push('/import')}
        />
        <LinkRow
          icon="backup-restore"
          title="Recovery"
          detail="Snapshots and quarantine"
          onPress={() => router.push('/recovery')}
        />
        <DeleteAllData />
      </Card>
      <Footnote text={lastBackup} />
    </Section>
  );
}
