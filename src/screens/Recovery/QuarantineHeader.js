import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { Columns } from '../../components/Columns';
import { Text } from '../../components/Text';
import { useAppDispatch } from '../../hooks/useStore';
import { exportQuarantine, retryQuarantine } from '../../redux/dataJobs';
import { countOf } from '../../redux/model/text';
import { toastShown } from '../../redux/toast/toastSlice';
import { DiscardButton } from './DiscardButton';
import { describeReleased } from './quarantineText';

/** @param {{ count: number, job: import('./Snapshots').Job }} props */
export function QuarantineHeader({ count, job }) {
  const dispatch = useAppDispatch();
  const items = countOf(count, 'item');
  const retry = () =>
    job.run(async (onProgress) => dispatch(toastShown(describeReleased(await dispatch(retryQuarantine(onProgress))))));
  return (
    <Section title="Quarantine" action={count > 0 && <Text variant="number">{items}</Text>}>
      <Footnote text="What an import could not store waits here until you correct or discard it." />
      {count === 0 && (
        <Card padded>
          <Text tone="muted">Nothing in quarantine</Text>
        </Card>
      )}
      {count > 1 && (
        <Columns least={108} gap={8}>
          <Button label="Retry all" disabled={job.isBusy} onPress={retry} />
          <Button
            label="Export all"
            disabled={job.isBusy}
            onPress={() => job.run(() => dispatch(exportQuarantine(null)))}
          />
          <DiscardButton id={null} subject={items} job={job} />
        </Columns>
      )}
    </Section>
  );
}
