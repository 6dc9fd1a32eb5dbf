import sortBy from 'lodash/sortBy';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List, ListCell, ListHeading } from '../../components/List';
import { addItemAction, openBean, openItemEditor } from '../../components/routes';
import { LinkRow } from '../../components/Rows';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Unloaded } from '../../components/Unloaded';
import { useWhileFocused } from '../../hooks/useWhileFocused';
import { useLibraryQuery, useUsageQuery } from '../../redux/library/libraryApi';
import { describeItem } from '../../redux/model/itemText';
import { ENTITY_NAMES, LIBRARY_KINDS } from '../../redux/model/records';
import { countOf, joinFacts } from '../../redux/model/text';

/** @import { LibraryKind, Records } from '../../redux/model/records' */

const SEGMENTS = LIBRARY_KINDS.map((kind) => ({ value: kind, label: ENTITY_NAMES[kind].titles }));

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
            {startsGroup && <ListHeading text={item.archived ? 'Archived' : 'In use'} />}
            <ListCell isFirst={startsGroup}>
              <LinkRow
                title={item.name}
                detail={joinFacts(
                  describeItem({ ...item, archived: false }),
                  usage && countOf(usage[item.id] ?? 0, 'shot'),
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
  const { one } = ENTITY_NAMES[kind];
  const purpose =
    kind === 'beans'
      ? 'Add each bag of coffee that you pull shots of.'
      : `A shot can name its ${one}. The next shot keeps it.`;

  return (
    <Screen
      kind="tab"
      title="Library"
      scrolls={!items?.length}
      footer={items && <Button kind="main" icon="plus" {...addItemAction(kind)} />}
      toolbar={<Segments label="Kind" options={SEGMENTS} value={kind} onChange={setKind} />}
    >
      {!items && <Unloaded query={query} />}
      {items?.length === 0 && (
        <EmptyState
          icon={kind === 'beans' ? 'seed-outline' : 'package-variant-closed'}
          title={`No ${one}s yet`}
          text={purpose}
        />
      )}
      {items && items.length > 0 && <Items key={kind} kind={kind} items={items} />}
    </Screen>
  );
}
