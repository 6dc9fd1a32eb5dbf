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
import { describeFuture, describeLeftRows, describePutRight, describeQuarantined, describeTopics } from './outcomeText';
import { Remarks } from './Remarks';
import { Tallies } from './Tallies';
import { TOPICS } from './topics';

/** @import { Preview } from '@/redux/transfer/import/importThunks' */
/** @import { Choosing } from './ChoiceOfVersion' */

/**
 * What a merge would do, once the file itself is understood.
 * @param {Choosing & { preview: Preview }} props
 */
export function MergePreview({ preview, answers, onAnswers }) {
  const { outcome, differences, isOpen } = preview.merge;
  const findItem = useMemo(() => createFindItem(preview), [preview]);
  const groups = useMemo(() => groupBy(differences, ({ offer }) => offer?.topic ?? 'change'), [differences]);
  const context = { answers, onAnswers, findItem, showsTimes: Boolean(preview.backup) };
  const future = describeFuture(outcome);
  // Rows that have left the file are named once: with the question that they raise, if there is one.
  const [leftAsked, leftOnly] = groups.sameRecord ? [describeLeftRows(outcome), []] : [[], describeLeftRows(outcome)];
  /** @type {Record<string, string[] | undefined>} */
  const lines = { ...describeTopics(outcome), sameRecord: leftAsked };
  /** @param {boolean} areOpen */
  const sections = (areOpen) =>
    Object.entries(TOPICS)
      .filter(([, topic]) => Boolean(topic.isOpen) === areOpen)
      .map(([name, { title, line }]) => (
        <Differences
          key={name}
          title={title()}
          lines={[...(line && groups[name] ? [line()] : []), ...(lines[name] ?? [])]}
          differences={groups[name] ?? []}
          {...context}
        />
      ));

  return (
    <>
      {sections(true)}
      {!isOpen && (
        <>
          {future && <Notice text={future} />}
          <Section title={t`If you merge`}>
            <Tallies outcome={outcome} />
            {outcome.gone > 0 && (
              <Card>
                <SwitchRow
                  title={t`Bring back what you removed`}
                  detail={plural(outcome.gone, {
                    one: '# record in this file was deleted or discarded here.',
                    other: '# records in this file were deleted or discarded here.',
                  })}
                  value={answers[ADD_AGAIN] === 'yes'}
                  onChange={(value) => onAnswers({ [ADD_AGAIN]: value ? 'yes' : 'no' })}
                />
              </Card>
            )}
          </Section>
          {sections(false)}
          <Remarks
            title={t`Left out or changed`}
            lines={[...leftOnly, ...describePutRight(outcome), ...preview.notices]}
          />
          <Remarks title={t`Going into quarantine`} lines={describeQuarantined(preview.causes)} />
          <FirstShots preview={preview} />
        </>
      )}
    </>
  );
}
