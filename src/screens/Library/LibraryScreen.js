import { t } from '@lingui/core/macro';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List, ListCell, ListHeading } from '@/components/ui/List';
import { LinkRow } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Unloaded } from '@/components/ui/Unloaded';
import { addItemAction, openBean, openItemEditor, openRecovery } from '@/hooks/routes';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { useLibraryQuery, useUsageQuery } from '@/redux/library/libraryApi';
import { describeItem } from '@/redux/model/display/itemText';
import { wordsFor } from '@/redux/model/display/kindWords';
import { ENTITY_NAMES, LIBRARY_KINDS } from '@/redux/model/records/records';
import { countOf } from '@/redux/model/values/countOf';
import { joinFacts } from '@/redux/model/values/text';

/** @import { LibraryKind, Records } from '@/redux/model/records/records' */

const segments = () => LIBRARY_KINDS.map((kind) => ({ value: kind, label: ENTITY_NAMES[kind].titles() }));

/** @param {{ kind: LibraryKind, items: Records[LibraryKind][] }} props */
function Items({ kind, items }) {
  const usage = useUsageQuery(kind, useWhileFocused()).data;
  const sorted = sortBy(items, 'archived');
  return (
    <List
      data={sorted}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => {
        const startsGroup = item.archived !== sorted[index - 1]?.archived;
        return (
          <>
            {startsGroup && <ListHeading text={item.archived ? t`Archived` : t`In use`} />}
            <ListCell isFirst={startsGroup}>
              <LinkRow
                title={item.name}
                detail={joinFacts(
                  describeItem({ ...item, archived: false }),
                  usage && countOf(usage[item.id] ?? 0, 'shots'),
                )}
                onPress={() => (kind === 'beans' ? openBean(item) : openItemEditor(kind, { id: item.id }))}
              />
            </ListCell>
          </>
        );
      }}
    />
  );
}

export default function LibraryScreen() {
  const [kind, setKind] = useState(/** @type {LibraryKind} */ ('beans'));
  const query = useLibraryQuery();
  const items = query.data?.[kind];
  const { none, purpose } = wordsFor(kind);

  return (
    <Screen
      title={t`Library`}
      scrolls={!items?.length}
      footer={items && <Button kind="main" icon="plus" {...addItemAction(kind)} />}
      toolbar={<Segments label={t`Kind`} options={segments()} value={kind} onChange={setKind} />}
    >
      {!items && <Unloaded query={query} onOpenRecovery={openRecovery} />}
      {items?.length === 0 && (
        <EmptyState icon={kind === 'beans' ? 'seed-outline' : 'package-variant-closed'} title={none} text={purpose} />
      )}
      {items && items.length > 0 && <Items key={kind} kind={kind} items={items} />}
    </Screen>
  );
}
