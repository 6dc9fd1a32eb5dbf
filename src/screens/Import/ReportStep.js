import { router } from 'expo-router';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { LinkRow } from '../../components/Rows';
import { totalOf } from '../../redux/model/counts';
import { countOf } from '../../redux/model/text';
import { FileTitle } from './FileTitle';
import { countsOf, describeConflicts } from './outcomeText';
import { Remarks } from './Remarks';
import { Tallies } from './Tallies';

/** @param {{ report: import('./useImport').Report, fileAction: import('react').ReactNode }} props */
export function ReportStep({ report: { name, mode, outcome, notices }, fileAction }) {
  const quarantined = totalOf(countsOf(outcome, 'quarantined'));
  return (
    <>
      <View role="status" aria-live="polite">
        <EmptyState icon="check" title="Import complete" />
      </View>
      <Card>
        <FileTitle
          caption={mode === 'merge' ? 'Merged into your log' : 'Replaced your log'}
          name={name}
          action={fileAction}
        />
      </Card>
      <Tallies outcome={outcome} />
      <Card>
        <LinkRow
          icon="backup-restore"
          title="Recovery"
          detail={`${quarantined > 0 ? `${countOf(quarantined, 'record')} in quarantine, and the` : 'The'} snapshot from before this import`}
          onPress={() => router.push('/recovery')}
        />
      </Card>
      <Remarks title="Conflicts" lines={describeConflicts(outcome)} />
      <Remarks title="Left out or changed" lines={notices} />
    </>
  );
}
