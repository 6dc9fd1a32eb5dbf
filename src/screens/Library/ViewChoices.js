import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/fields/SearchField';
import { layout } from '@/components/theme/layout';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';

/** @import { LibraryOrder } from '@/redux/model/display/libraryOrder' */
/** @import { ItemKind } from '@/redux/model/records/records' */
/** @typedef {'inUse' | 'archived' | 'coffees' | 'freezer'} Shelf Only beans have the last two. */
/** @typedef {{ kind: ItemKind, shelf: Shelf, search: string, order: LibraryOrder, buyAgain: boolean, newId?: string }} LibraryView */

/**
 * @param {ItemKind} kind
 * @param {Shelf} shelf
 * @returns {LibraryOrder[]}
 */
function ordersOf(kind, shelf) {
  if (shelf === 'coffees') return ['used', 'name', 'rating'];
  return kind === 'beans' ? ['used', 'name', 'roasted'] : ['used', 'name'];
}

/**
 * Which items show, and in what order.
 * @param {{ view: LibraryView, isSelecting: boolean, onChange: (changes: Partial<LibraryView>) => void }} props
 */
export function ViewChoices({ view: { kind, shelf, search, order }, isSelecting, onChange }) {
  const labels = { used: t`Last used`, name: t`Name`, roasted: t`Roast date`, rating: t`Mean rating` };
  const orders = ordersOf(kind, shelf);
  const next = orders[(orders.indexOf(order) + 1) % orders.length];
  /** @param {Shelf} value @param {string} label */
  const chip = (value, label) => (
    <Chip
      label={label}
      isChosen={shelf === value}
      shares={kind === 'beans'}
      onPress={() => onChange({ shelf: value, order: ordersOf(kind, value).includes(order) ? order : 'used' })}
    />
  );
  return (
    <>
      <View style={[layout.spread, styles.searchRow]}>
        <View style={styles.search}>
          <SearchField value={search} onChange={(text) => onChange({ search: text })} />
        </View>
        {shelf !== 'freezer' && (
          <View style={styles.order}>
            <Button
              kind="plain"
              icon="swap-vertical"
              label={labels[order]}
              name={t`Sorted by: ${{ order: labels[order] }}`}
              onPress={() => onChange({ order: next })}
            />
          </View>
        )}
      </View>
      {!isSelecting && (
        <ChipRow label={t`Show`} style={styles.chips}>
          {chip('inUse', t`In use`)}
          {chip('archived', t`Archived`)}
          {kind === 'beans' && chip('coffees', t`Coffees`)}
          {kind === 'beans' && chip('freezer', t`Freezer`)}
        </ChipRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: { columnGap: 0 },
  search: { flexGrow: 1, flexBasis: 130 },
  order: { marginRight: -12, maxWidth: '100%' },
  chips: { columnGap: 6, maxWidth: 420, marginVertical: -4 },
});
