import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useUsageQuery } from '../../redux/library/libraryApi';
import { ENTITY_NAMES } from '../../redux/model/records';
import { countOf } from '../../redux/model/text';

/**
 * An item that shots use can be archived, never deleted.
 * @param {object} props
 * @param {import('../../redux/model/records').LibraryKind} props.kind
 * @param {import('../../redux/model/records').LibraryItem} props.item
 * @param {() => void} props.onDelete
 * @param {() => void} props.onArchive
 * @param {() => void} props.onDismiss
 */
export function DeleteItemDialog({ kind, item, onDelete, onArchive, onDismiss }) {
  const usage = useUsageQuery(kind).currentData;
  const { one } = ENTITY_NAMES[kind];
  if (!usage) return null;
  return usage[item.id] > 0 ? (
    <ConfirmDialog
      title={`This ${one} is on ${countOf(usage[item.id], 'shot')}`}
      text={`It cannot be deleted. An archived ${one} is hidden from pickers, and still shows on its shots.`}
      confirmLabel={item.archived ? 'Keep archived' : 'Archive instead'}
      onConfirm={onArchive}
      onDismiss={onDismiss}
    />
  ) : (
    <ConfirmDialog
      destroys
      title={`Delete this ${one}?`}
      text={`No shot uses ${item.name}.`}
      confirmLabel="Delete"
      onConfirm={onDelete}
      onDismiss={onDismiss}
    />
  );
}
