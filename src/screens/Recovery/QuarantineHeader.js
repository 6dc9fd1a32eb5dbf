import { plural, t } from '@lingui/core/macro';

import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Footnote } from '@/components/ui/Footnote';
import { Text } from '@/components/ui/Text';
import { useAppDispatch } from '@/hooks/useStore';
import { toastShown } from '@/redux/app/toastSlice';
import { countOf } from '@/redux/model/values/countOf';
import { DiscardButton } from './DiscardButton';
import { describeReleased } from './quarantineText';

/** @import { Job } from '@/hooks/useDataJob' */

/** @param {{ count: number, job: Job }} props */
export function QuarantineHeader({ count, job }) {
  const dispatch = useAppDispatch();
  const items = countOf(count, 'items');
  const retry = () =>
    job.run(async (jobs, onProgress) =>
      dispatch(toastShown(describeReleased(await dispatch(jobs.retryQuarantine(onProgress))))),
    );
  return (
    <Section title={t`Quarantine`} action={count > 0 && <Text variant="number">{items}</Text>}>
      <Footnote text={t`Records that could not be imported stay here until you correct or discard them.`} />
      {count === 0 && (
        <Card padded>
          <Text tone="muted">{t`Nothing in quarantine`}</Text>
        </Card>
      )}
      {count > 1 && (
        <Columns least={108} gap={8}>
          <Button label={t`Retry all`} disabled={job.isBusy} onPress={retry} />
          <Button
            label={t`Export all`}
            disabled={job.isBusy}
            onPress={() => job.run((jobs) => dispatch(jobs.exportQuarantine(null)))}
          />
          <DiscardButton
            id={null}
            question={plural(count, { one: 'Discard # item?', other: 'Discard # items?' })}
            job={job}
          />
        </Columns>
      )}
    </Section>
  );
}
