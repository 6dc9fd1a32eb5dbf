import { plural, t } from '@lingui/core/macro';

import { Announced } from '@/components/ui/Announced';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LinkRow } from '@/components/ui/Rows';
import { openRecovery } from '@/hooks/routes';
import { totalOf } from '@/redux/model/records/counts';
import { FileTitle } from './FileTitle';
import { countsOf, describeGone, describePutRight, describeTopics } from './outcomeText';
import { Remarks } from './Remarks';
import { Tallies } from './Tallies';

/** @param {{ report: import('./useImport').Report, fileAction: import('react').ReactNode }} props */
export function ReportStep({ report: { name, mode, outcome, notices }, fileAction }) {
  const quarantined = totalOf(countsOf(outcome, 'quarantined'));
  const { best, conflict, change, deleted } = describeTopics(outcome);
  return (
    <>
      <Announced text={t`Import complete`}>
        <EmptyState icon="check" title={t`Import complete`} />
      </Announced>
      <Card>
        <FileTitle
          caption={mode === 'merge' ? t`Merged into your log` : t`Replaced your log`}
          name={name}
          action={fileAction}
        />
      </Card>
      <Tallies outcome={outcome} />
      <Card>
        <LinkRow
          icon="backup-restore"
          title={t`Recovery`}
          detail={plural(quarantined, {
            0: 'The snapshot from before this import',
            one: '# record in quarantine, and the snapshot from before this import',
            other: '# records in quarantine, and the snapshot from before this import',
          })}
          onPress={openRecovery}
        />
      </Card>
      <Remarks title={t`Conflicts`} lines={[...best, ...conflict]} />
      <Remarks
        title={t`Left out or changed`}
        lines={[...change, ...deleted, ...describeGone(outcome), ...describePutRight(outcome), ...notices]}
      />
    </>
  );
}
