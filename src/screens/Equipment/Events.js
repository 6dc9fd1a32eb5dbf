import { plural, t } from '@lingui/core/macro';

import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { PagedCard } from '@/components/ui/PagedCard';
import { LinkRow } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { openEventEditor } from '@/hooks/routes';
import { formatDay } from '@/redux/model/display/dateText';
import { describeMissingDoses, formatCoffeeWeight } from '@/redux/model/display/doseText';
import { joinFacts } from '@/redux/model/values/text';
import { deviceDayOf } from '@/redux/model/values/time';

/** @import { EquipmentKey } from '@/redux/library/equipmentSql' */
/** @import { EquipmentEvent } from '@/redux/model/records/records' */

const SHOWN_AT_FIRST = 3;

/** @param {EquipmentKey & { events: (EquipmentEvent & { shots: number, grams: number, withoutDose: number })[] }} props */
export function Events({ kind, id, events }) {
  const add = (
    <Button kind="plain" icon="plus" label={t`Add event`} onPress={() => openEventEditor({ kind, itemId: id })} />
  );
  return (
    <Section title={t`Events`} action={add}>
      {events.length === 0 ? (
        <Text tone="muted">{t`Record a repair, a cleaning or a new part to count the shots since then.`}</Text>
      ) : (
        <PagedCard
          items={events}
          shownAtFirst={SHOWN_AT_FIRST}
          renderRow={(event) => (
            <LinkRow
              key={event.id}
              title={event.name}
              detail={joinFacts(
                formatDay(deviceDayOf(event.happenedAt)),
                plural(
                  { count: event.shots },
                  {
                    0: 'No shots since',
                    one: `# shot and ${{ kilos: formatCoffeeWeight(event.grams) }} since`,
                    other: `# shots and ${{ kilos: formatCoffeeWeight(event.grams) }} since`,
                  },
                ),
                describeMissingDoses(event.withoutDose),
              )}
              onPress={() => openEventEditor({ id: event.id })}
            />
          )}
        />
      )}
    </Section>
  );
}
