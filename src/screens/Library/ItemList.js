import { t } from '@lingui/core/macro';
import truncate from 'lodash/truncate';

import { WithThumbnail } from '@/components/photos/WithThumbnail';
import { List, ListCell, ListHeading } from '@/components/ui/List';
import { LinkRow, OptionRow } from '@/components/ui/Rows';
import { useDisplay } from '@/hooks/useDisplay';
import { useThumbnails } from '@/hooks/usePhotos';
import { describeBag } from '@/redux/model/display/doseText';
import { formatRoastAge } from '@/redux/model/display/format';
import { describeFrozen } from '@/redux/model/display/freezerText';
import { describeItem, nameBesideDetails, wordsOnlyInNotes } from '@/redux/model/display/itemText';
import { excerptOfNote } from '@/redux/model/display/noteExcerpt';
import { describeTag } from '@/redux/model/display/tagText';
import { hasFrozen } from '@/redux/model/records/stock';
import { countOf } from '@/redux/model/values/countOf';
import { searchWords } from '@/redux/model/values/search';
import { joinFacts, joinLines } from '@/redux/model/values/text';

/** @import { Choosing } from '@/hooks/useSelection' */
/** @import { Usage } from '@/redux/library/librarySql' */
/** @import { ScreenDisplay } from '@/redux/model/display/format' */
/** @import { ItemKind, Records } from '@/redux/model/records/records' */

/**
 * @param {Records[ItemKind]} item
 * @param {Usage | undefined} usage
 * @param {ScreenDisplay} display
 */
function detailOf(item, usage, display) {
  const count = countOf(usage?.shots ?? 0, 'shots').replaceAll(' ', '\u00a0');
  if ('type' in item) return joinFacts(describeTag({ ...item, archived: false }), count);
  const facts = joinFacts(describeItem({ ...item, archived: false }), count);
  if (!('roastDate' in item) || item.archived) return facts;
  const { left, missing } = describeBag(item, usage ?? { gramsLogged: 0, withoutDose: 0 }, display);
  const stock = usage?.stock;
  return joinLines(
    facts,
    joinFacts(formatRoastAge(item, display.today, stock?.freezes), left, left && missing),
    stock && hasFrozen(stock) && t`Freezer: ${{ contents: describeFrozen([stock]) }}`,
  );
}

/**
 * The passage of a bean's notes that a search found it by, if any.
 * @param {Records[ItemKind]} item
 * @param {string} search
 */
function matchInNotes(item, search) {
  if (!('notes' in item)) return null;
  const words = wordsOnlyInNotes(item, searchWords(search));
  if (!item.notes || words.length === 0) return null;
  const passage = excerptOfNote(item.notes, words).map(({ text }) => text);
  return truncate(passage.join(''), { length: 80, separator: ' ', omission: '…' });
}

/**
 * @param {object} props
 * @param {Records[ItemKind][]} props.items
 * @param {(id: string) => void} props.onOpen
 * @param {string} props.search
 * @param {boolean} props.showsArchived Items of the other sort come last, under a heading.
 * @param {Record<string, Usage | undefined>} props.usage
 * @param {Choosing} props.choosing
 * @param {string} props.viewKey When this changes, the list scrolls to its top.
 * @param {string | undefined} props.newId An item to scroll to.
 */
export function ItemList({ items, onOpen, search, showsArchived, usage, choosing, viewKey, newId }) {
  const display = useDisplay();
  const thumbnailOf = useThumbnails();
  return (
    <List
      data={items}
      topKey={viewKey}
      shownIndex={items.findIndex(({ id }) => id === newId)}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => {
        const titles = {
          title: nameBesideDetails(item, display.bags),
          detail: joinLines(detailOf(item, usage[item.id], display), matchInNotes(item, search)),
        };
        const startsOthers = item.archived !== (items[index - 1]?.archived ?? showsArchived);
        const row = choosing.isOn ? (
          <OptionRow many {...titles} checked={choosing.has(item.id)} onPress={() => choosing.toggle(item.id)} />
        ) : (
          <LinkRow {...titles} onPress={() => onOpen(item.id)} />
        );
        return (
          <>
            {startsOthers && <ListHeading text={item.archived ? t`Archived` : t`In use`} />}
            <ListCell isFirst={index === 0 || startsOthers}>
              {'roastDate' in item ? <WithThumbnail {...thumbnailOf(item)}>{row}</WithThumbnail> : row}
            </ListCell>
          </>
        );
      }}
    />
  );
}
