import { List, ListCell } from '@/components/ui/List';
import { LinkRow, OptionRow } from '@/components/ui/Rows';
import { openItem } from '@/hooks/routes';
import { useDisplay } from '@/hooks/useDisplay';
import { describeBag } from '@/redux/model/display/doseText';
import { formatRoastAge } from '@/redux/model/display/format';
import { describeItem, nameBesideDetails } from '@/redux/model/display/itemText';
import { countOf } from '@/redux/model/values/countOf';
import { joinFacts } from '@/redux/model/values/text';

/** @import { Choosing } from '@/hooks/useSelection' */
/** @import { Usage } from '@/redux/library/librarySql' */
/** @import { ScreenDisplay } from '@/redux/model/display/format' */
/** @import { LibraryKind, Records } from '@/redux/model/records/records' */

/**
 * @param {Records[LibraryKind]} item
 * @param {Usage | undefined} usage
 * @param {ScreenDisplay} display
 */
function detailOf(item, usage, display) {
  const count = countOf(usage?.shots ?? 0, 'shots').replaceAll(' ', '\u00a0');
  const facts = joinFacts(describeItem({ ...item, archived: false }), count);
  if (!('roastDate' in item) || item.archived) return facts;
  const { left, missing } = describeBag(item, usage ?? { gramsLogged: 0, withoutDose: 0 }, display);
  const bag = joinFacts(formatRoastAge(item, display.today), left, left && missing);
  return bag ? `${facts}\n${bag}` : facts;
}

/**
 * @param {object} props
 * @param {LibraryKind} props.kind
 * @param {Records[LibraryKind][]} props.items
 * @param {Record<string, Usage | undefined>} props.usage
 * @param {Choosing} props.choosing
 * @param {string} props.viewKey When this changes, the list scrolls to its top.
 * @param {string | undefined} props.newId An item to scroll to.
 */
export function ItemList({ kind, items, usage, choosing, viewKey, newId }) {
  const display = useDisplay();
  return (
    <List
      data={items}
      topKey={viewKey}
      shownIndex={items.findIndex(({ id }) => id === newId)}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => {
        const titles = {
          title: nameBesideDetails(item, display.bags),
          detail: detailOf(item, usage[item.id], display),
        };
        return (
          <ListCell isFirst={index === 0}>
            {choosing.isOn ? (
              <OptionRow many {...titles} checked={choosing.has(item.id)} onPress={() => choosing.toggle(item.id)} />
            ) : (
              <LinkRow {...titles} onPress={() => openItem({ kind, id: item.id })} />
            )}
          </ListCell>
        );
      }}
    />
  );
}
