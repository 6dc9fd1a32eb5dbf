import { t } from '@lingui/core/macro';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Facts } from '@/components/ui/Facts';
import { Footnote } from '@/components/ui/Footnote';
import { JobStatus } from '@/components/ui/JobStatus';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/hooks/routes';
import { useDisplay } from '@/hooks/useDisplay';
import { useAppDispatch } from '@/hooks/useStore';
import { formatInstant } from '@/redux/model/display/dateText';
import { DiscardButton } from './DiscardButton';
import { reasonOf, titleOf } from './quarantineText';

/** @import { ReactNode } from 'react' */
/** @import { Job } from '@/hooks/useDataJob' */
/** @import { ShownItem } from '@/redux/transfer/quarantine/listSql' */

const SHOWN_CHARACTERS = 3000;
const MONOSPACE = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };

/** @param {ShownItem} item */
export const holdsRecord = ({ entity, isCut }) => entity !== 'file' && !isCut;

/** @param {{ item: ShownItem }} props */
function Content({ item }) {
  const text = holdsRecord(item) ? JSON.stringify(JSON.parse(item.rawJson), null, 2) : item.rawJson;
  return (
    <Section title={t`Content`}>
      <Card padded>
        <Text selectable variant="small" style={MONOSPACE}>
          {text.slice(0, SHOWN_CHARACTERS)}
        </Text>
        {text.length > SHOWN_CHARACTERS && (
          <Footnote text={t`Only the beginning is shown. Export it to see the rest.`} />
        )}
      </Card>
    </Section>
  );
}

/**
 * What every quarantined item shows, around the form of one that can be corrected.
 * @param {{ item: ShownItem, job: Job, onDiscarded: () => void, action?: ReactNode, blocker?: string, children?: ReactNode }} props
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
    <Screen onBack={goBack} title={t`In quarantine`} footer={footer}>
      <Card>
        <Facts least={240} facts={[[titleOf(item), reasonOf(item)]]} />
        <Facts
          least={130}
          facts={[
            [t`Source`, item.sourceFile],
            [t`Imported`, formatInstant(item.createdAt, display)],
          ]}
        />
      </Card>
      <Columns least={115} gap={8}>
        <Button
          label={t`Export`}
          disabled={job.isBusy}
          onPress={() => job.run((jobs) => dispatch(jobs.exportQuarantine(item.id)))}
        />
        <DiscardButton id={item.id} question={t`Discard this item?`} job={job} onDiscarded={onDiscarded} />
      </Columns>
      {children}
      <Content item={item} />
    </Screen>
  );
}
