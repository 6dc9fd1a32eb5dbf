import { t } from '@lingui/core/macro';

import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { SelectionBar } from '@/components/ui/SelectionBar';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useStore';
import { changesApi } from '@/redux/changes/changesApi';

/** @import { Choosing } from '@/hooks/useSelection' */
/** @import { ItemKind } from '@/redux/model/records/records' */

/**
 * Library's footer while items are being chosen.
 * @param {{ choosing: Choosing, kind: ItemKind, items: { id: string }[], areArchived: boolean }} props
 */
export function SelectedItems({ choosing, kind, items, areArchived }) {
  const dispatch = useAppDispatch();
  const { run, isBusy } = useAction();
  const listed = items.map(({ id }) => id);
  const ids = listed.filter(choosing.has);
  const count = ids.length;
  const apply = () =>
    run(() =>
      dispatch(changesApi.endpoints.archiveItems.initiate({ kind, ids, archived: !areArchived }))
        .unwrap()
        .then(choosing.end),
    );
  return (
    <>
      {!areArchived && <Footnote text={t`Archived items can no longer be chosen, but still appear on their shots.`} />}
      <SelectionBar
        count={count}
        total={items.length}
        onSelectAll={() => choosing.tick(listed)}
        onSelectNone={choosing.start}
      >
        <Button
          kind="main"
          label={areArchived ? t`Restore` : t`Archive`}
          disabled={count === 0}
          busy={isBusy}
          onPress={apply}
        />
      </SelectionBar>
    </>
  );
}
