import { plural, t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';
import { useMemo } from 'react';

import { Card, Section } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/Rows';
import { ADD_AGAIN } from '@/redux/model/readers/plan/addAgain';
import { Differences } from './Differences';
import { createFindItem } from './differenceText';
import { FirstShots } from './FirstShots';
import { describeConflicts, describeFuture, describePutRight, describeQuarantined } from './outcomeText';
import { Remarks } from './Remarks';
import { Tallies } from './Tallies';

/** @import { Preview } from '@/redux/transfer/import/importThunks' */
/** @import { Choosing } from './ChoiceOfVersion' */

/**
 * What a merge would do, once the file itself is understood.
 * @param {Choosing & { preview: Preview }} props
 */
export function MergePreview({ preview, answers, onAnswers }) {
  const { outcome, differences, isOpen } = preview.merge;
  const findItem = useMemo(() => createFindItem(preview), [preview]);
  // By what holds without an answer, so that a record stays in its place when it gets one.
  const groups = useMemo(
    () => groupBy(differences, ({ offer }) => (offer ? (offer.usual ?? 'open') : 'file')),
    [differences],
  );
  const context = { answers, onAnswers, findItem, showsTimes: Boolean(preview.backup) };
  const future = describeFuture(outcome);

  return (
    <>
      <Differences
        title={t`The same, or another?`}
        lines={
          groups.open && [
            t`The file has records that are like yours, but not the same. If one is a correction, choose its version. If it is another record, keep both.`,
          ]
        }
        differences={groups.open ?? []}
        {...context}
      />
      {!isOpen && (
        <>
          {future && <Notice text={future} />}
          <Section title={t`With a merge`}>
            <Tallies outcome={outcome} />
            {outcome.gone > 0 && (
              <Card>
                <SwitchRow
                  title={t`Bring back what you removed`}
                  detail={plural(outcome.gone, {
                    one: '# record of this file was deleted or discarded here.',
                    other: '# records of this file were deleted or discarded here.',
                  })}
                  value={answers[ADD_AGAIN] === 'yes'}
                  onChange={(value) => onAnswers({ [ADD_AGAIN]: value ? 'yes' : 'no' })}
                />
              </Card>
            )}
          </Section>
          <Differences title={t`Changes to your log`} differences={groups.file ?? []} {...context} />
          <Differences
            title={t`Conflicts`}
            lines={describeConflicts(outcome)}
            differences={groups.local ?? []}
            {...context}
          />
          <Remarks title={t`Left out or changed`} lines={[...describePutRight(outcome), ...preview.notices]} />
          <Remarks title={t`To quarantine`} lines={describeQuarantined(preview.causes)} />
          <FirstShots preview={preview} />
        </>
      )}
    </>
  );
}
