import { plural, t } from '@lingui/core/macro';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useLibraryQuery, useUsageQuery } from '@/redux/library/libraryApi';
import { describeUse, wordsFor } from '@/redux/model/display/kindWords';
import { REFERENCE_KEYS } from '@/redux/model/records/records';

/**
 * An item that shots use can be archived, never deleted.
 * @param {object} props
 * @param {import('@/redux/model/records/records').LibraryKind} props.kind
 * @param {import('@/redux/model/records/records').LibraryItem} props.item
 * @param {() => void} props.onDelete
 * @param {() => void} props.onArchive
 * @param {() => void} props.onDismiss
 */
export function DeleteItemDialog({ kind, item, onDelete, onArchive, onDismiss }) {
  const usage = useUsageQuery(kind).currentData;
  const words = wordsFor(kind);
  const events = useLibraryQuery().data?.events.filter(
    (event) => kind !== 'beans' && event[REFERENCE_KEYS[kind]] === item.id,
  );
  if (!usage || !events) return null;
  const shots = usage[item.id]?.shots ?? 0;
  return shots > 0 ? (
    <ConfirmDialog
      title={describeUse(kind, shots)}
      text={words.cannotDelete}
      confirmLabel={item.archived ? t`Keep archived` : t`Archive instead`}
      onConfirm={onArchive}
      onDismiss={onDismiss}
    />
  ) : (
    <ConfirmDialog
      destroys
      title={words.askDelete}
      text={[
        t`No shot uses ${{ name: item.name }}.`,
        events.length > 0
          ? plural(
              { count: events.length },
              { one: 'Its event is deleted too.', other: 'Its # events are deleted too.' },
            )
          : '',
      ]
        .join(' ')
        .trim()}
      confirmLabel={t`Delete`}
      onConfirm={onDelete}
      onDismiss={onDismiss}
    />
  );
}
