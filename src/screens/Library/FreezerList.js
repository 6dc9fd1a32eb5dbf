import { t } from '@lingui/core/macro';

import { WithThumbnail } from '@/components/photos/WithThumbnail';
import { FrozenBagRow } from '@/components/shots/FrozenBagRow';
import { ThawRow } from '@/components/shots/ThawRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { List, ListCell } from '@/components/ui/List';
import { Unloaded } from '@/components/ui/Unloaded';
import { openBagDetails, openPortionEditor, openRecovery } from '@/hooks/routes';
import { useDisplay } from '@/hooks/useDisplay';
import { useThumbnails } from '@/hooks/usePhotos';
import { useThaw } from '@/hooks/useThaw';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { useFreezerQuery } from '@/redux/library/freezerApi';
import { describeFrozen, describePortion, namePortion, searchFreezer } from '@/redux/model/display/freezerText';
import { bagNameOf } from '@/redux/model/display/itemText';
import { joinFacts, joinLines } from '@/redux/model/values/text';
import { Padded } from './Padded';

/**
 * A row for each bag with coffee in the freezer. A search for a label gives the portions themselves.
 * @param {{ search: string }} props
 */
export function FreezerList({ search }) {
  const display = useDisplay();
  const thaw = useThaw();
  const thumbnailOf = useThumbnails();
  const query = useFreezerQuery(undefined, useWhileFocused());
  if (!query.data || query.error)
    return (
      <Padded>
        <Unloaded query={query} onOpenRecovery={openRecovery} />
      </Padded>
    );
  const rows = searchFreezer(query.data, search);
  if (rows.length === 0)
    return (
      <Padded>
        {query.data.length > 0 ? (
          <EmptyState icon="magnify" title={t`Nothing matches`} />
        ) : (
          <EmptyState
            icon="snowflake"
            title={t`The freezer is empty`}
            text={t`To freeze a bag or portions of it, open the bag and go to its details.`}
          />
        )}
      </Padded>
    );

  const total = search.trim() ? null : describeFrozen(query.data.map(({ stock }) => stock));
  return (
    <List
      data={rows}
      topKey={search}
      keyExtractor={({ bean, portion }) => (portion ?? bean).id}
      renderItem={({ item: { portion, ...bag }, index }) => (
        <>
          {index === 0 && <Footnote text={total} style={{ paddingVertical: 6 }} />}
          <ListCell isFirst={index === 0}>
            <WithThumbnail {...thumbnailOf(bag.bean)}>
              {portion ? (
                <ThawRow
                  title={joinFacts(
                    namePortion(portion),
                    bagNameOf({ beanId: bag.bean.id, beanName: bag.bean.name }, display),
                  )}
                  detail={joinLines(describePortion(portion), portion.notes)}
                  onOpen={() => openPortionEditor(portion)}
                  onThaw={() => thaw(portion.beanId, portion.id)}
                />
              ) : (
                <FrozenBagRow bag={bag} display={display} onOpen={openBagDetails} onThaw={thaw} />
              )}
            </WithThumbnail>
          </ListCell>
        </>
      )}
    />
  );
}
