import { t } from '@lingui/core/macro';
import { useFocusEffect } from 'expo-router';
import partition from 'lodash/partition';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';

import { NewTagSheet } from '@/components/fields/NewTagSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Unloaded } from '@/components/ui/Unloaded';
import { addItemAction, openItem, openRecovery } from '@/hooks/routes';
import { useAddedItem } from '@/hooks/useAddedItem';
import { useThumbnailsAhead } from '@/hooks/usePhotos';
import { useSelection } from '@/hooks/useSelection';
import { useTagAdder } from '@/hooks/useTagAdder';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { useLibraryQuery, useUsageQuery } from '@/redux/library/libraryApi';
import { wordsFor } from '@/redux/model/display/kindWords';
import { arrangeItems } from '@/redux/model/display/libraryOrder';
import { ENTITY_NAMES, ITEM_KINDS } from '@/redux/model/records/records';
import { CoffeeList } from './CoffeeList';
import { EditTagSheet } from './EditTagSheet';
import { FreezerList } from './FreezerList';
import { ItemList } from './ItemList';
import { SelectedItems } from './SelectedItems';
import { ViewChoices } from './ViewChoices';

/** @import { ItemKind, Records } from '@/redux/model/records/records' */
/** @import { LibraryView } from './ViewChoices' */

/** @type {LibraryView} */
const FIRST_VIEW = { kind: 'beans', shelf: 'inUse', search: '', order: 'used', buyAgain: false };

export default function LibraryScreen() {
  const [view, setView] = useState(FIRST_VIEW);
  const { kind, shelf, search, order } = view;
  const archived = shelf === 'archived';
  const listsItems = archived || shelf === 'inUse';
  const query = useLibraryQuery();
  useThumbnailsAhead();
  const focus = useWhileFocused();
  const usageQuery = useUsageQuery(kind, focus);
  const usage = usageQuery.data;
  const viewKey = [kind, search, order, shelf].join();
  const choosing = useSelection([kind, search, shelf].join());
  useAddedItem(
    query.data,
    (added, newId) =>
      added === kind && setView({ ...view, search: '', shelf: 'inUse', order: listsItems ? order : 'used', newId }),
  );

  // The list scrolls to a new item once, not each time the user comes back to Library.
  useFocusEffect(useCallback(() => () => setView((left) => (left.newId ? { ...left, newId: undefined } : left)), []));

  const all = /** @type {Records[ItemKind][] | undefined} */ (query.data?.[kind]);
  const [items, inOtherTab] = useMemo(
    () =>
      partition(
        arrangeItems((listsItems && all) || [], { search, order, lastUseOf: (id) => usage?.[id]?.lastUse }),
        (item) => item.archived === archived,
      ),
    [all, listsItems, archived, search, order, usage],
  );
  // A search also lists what it finds in the other tab. Selecting stays within one, since its action is the tab's.
  const listed = search.trim() && !choosing.isOn ? [...items, ...inOtherTab] : items;
  const { add, none, purpose } = wordsFor(kind);
  // A tag has no screen of its own, but a sheet.
  const adder = useTagAdder();
  const [openTagId, setOpenTagId] = useState(/** @type {string | null} */ (null));
  const [addsTag, setAddsTag] = useState(false);
  const tags = query.data?.tags ?? [];
  const openTag = tags.find(({ id }) => id === openTagId);
  const addAction = kind === 'tags' ? { label: add, onPress: () => setAddsTag(true) } : addItemAction(kind);
  const change = (/** @type {Partial<LibraryView>} */ changes) => setView({ ...view, newId: undefined, ...changes });

  function content() {
    if (shelf === 'freezer') return <FreezerList search={search} />;
    if (shelf === 'coffees') return <CoffeeList beans={query.data?.beans ?? []} view={view} onChange={change} />;
    if (!all || !usage || usageQuery.error)
      return <Unloaded query={query.error ? query : usageQuery} onOpenRecovery={openRecovery} />;
    if (all.length === 0)
      return (
        <EmptyState icon={kind === 'beans' ? 'seed-outline' : 'package-variant-closed'} title={none} text={purpose} />
      );
    if (listed.length === 0)
      return (
        <EmptyState
          icon="magnify"
          title={search ? t`Nothing matches` : archived ? t`Nothing is archived` : t`Nothing is in use`}
        />
      );
    return (
      <ItemList
        items={listed}
        onOpen={(id) => (kind === 'tags' ? setOpenTagId(id) : openItem({ kind, id }))}
        search={search}
        showsArchived={archived}
        usage={usage}
        choosing={choosing}
        viewKey={viewKey}
        newId={focus.skip ? undefined : view.newId}
      />
    );
  }

  // While items are selected, the footer needs the room of the kinds and the views.
  const toolbar = (
    <View style={{ gap: 8 }}>
      {!choosing.isOn && (
        <Segments
          label={t`Kind`}
          options={ITEM_KINDS.map((value) => ({ value, label: ENTITY_NAMES[value].titles() }))}
          value={kind}
          onChange={(chosen) => setView({ ...FIRST_VIEW, kind: chosen })}
        />
      )}
      {Boolean(all?.length) && <ViewChoices view={view} isSelecting={choosing.isOn} onChange={change} />}
    </View>
  );
  return (
    <Screen
      title={t`Library`}
      scrolls={listsItems && listed.length === 0}
      actions={
        items.length > 0 && (
          <Button
            kind="plain"
            label={choosing.isOn ? t`Done` : t`Select`}
            onPress={choosing.isOn ? choosing.end : choosing.start}
          />
        )
      }
      toolbar={toolbar}
      footer={
        choosing.isOn ? (
          <SelectedItems choosing={choosing} kind={kind} items={items} areArchived={archived} />
        ) : (
          all && <Button kind="main" icon="plus" {...addAction} />
        )
      }
    >
      {content()}
      {addsTag && (
        <NewTagSheet
          adder={adder}
          onAdded={(newId) => {
            setAddsTag(false);
            setView({ ...FIRST_VIEW, kind, order, newId });
          }}
          onDismiss={() => setAddsTag(false)}
        />
      )}
      {openTag && (
        <EditTagSheet
          tag={openTag}
          tags={tags}
          shots={usage?.[openTag.id]?.shots ?? 0}
          onDismiss={() => setOpenTagId(null)}
        />
      )}
    </Screen>
  );
}
