import { Platform } from 'react-native';

import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Facts } from '../../components/Facts';
import { JobStatus } from '../../components/JobStatus';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDisplay } from '../../hooks/useDisplay';
import { useAppDispatch } from '../../hooks/useStore';
import { exportQuarantine } from '../../redux/dataJobs';
import { formatInstant } from '../../redux/model/dateText';
import { DiscardButton } from './DiscardButton';
import { titleOf } from './quarantineText';

/** @import { ReactNode } from 'react' */
/** @import { ShownItem } from '../../redux/recovery/recoverySql' */

const SHOWN_CHARACTERS = 3000;
const MONOSPACE = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };

/** @param {ShownItem} item */
export const holdsRecord = ({ entity, isCut }) => entity !== 'file' && !isCut;

/** @param {{ item: ShownItem }} props */
function Content({ item }) {
  const text = holdsRecord(item) ? JSON.stringify(JSON.parse(item.rawJson), null, 2) : item.rawJson;
  return (
    <Section title="Content">
      <Card padded>
        <Text selectable variant="small" style={MONOSPACE}>
          {text.slice(0, SHOWN_CHARACTERS)}
        </Text>
        {text.length > SHOWN_CHARACTERS && (
          <Text variant="small" tone="muted">
            This is the start. Export gives all of it.
          </Text>
        )}
      </Card>
    </Section>
  );
}

/**
 * What every quarantined item shows, around the form of one that can be corrected.
 * @param {{ item: ShownItem, job: import('./Snapshots').Job, onDiscarded: () => void, action?: ReactNode, blocker?: string, children?: ReactNode }} props
 */
export function ItemFrame({ item, job, onDiscarded, action, blocker, children }) {
  const dispatch = useAppDispatch();
  const display = useDisplay();
  const error = job.error ?? blocker;
  const footer = (error || action) && (
    <>
      <JobStatus error={error} />
      {action}
    </>
  );
  return (
    <Screen title="In quarantine" footer={footer}>
      <Card>
        <Facts least={240} facts={[[titleOf(item), item.reason]]} />
        <Facts
          least={130}
          facts={[
            ['Source', item.sourceFile],
            ['Imported', formatInstant(item.createdAt, display)],
          ]}
        />
      </Card>
      <Columns least={115} gap={8}>
        <Button
          label="Export"
          disabled={job.isBusy}
          onPress={() => job.run(() => dispatch(exportQuarantine(item.id)))}
        />
        <DiscardButton id={item.id} subject="this item" job={job} onDiscarded={onDiscarded} />
      </Columns>
      {children}
      <Content item={item} />
    </Screen>
  );
}
