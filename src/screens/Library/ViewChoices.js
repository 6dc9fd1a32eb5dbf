import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { SearchField } from '@/components/fields/SearchField';
import { layout } from '@/components/theme/layout';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';

/** @import { LibraryOrder } from '@/redux/model/display/libraryOrder' */
/** @import { LibraryKind } from '@/redux/model/records/records' */
/** @typedef {{ kind: LibraryKind, search: string, order: LibraryOrder, archived: boolean, newId?: string }} LibraryView */

/**
 * Which items show, and in what order.
 * @param {{ view: LibraryView, onChange: (changes: Partial<LibraryView>) => void }} props
 */
export function ViewChoices({ view: { kind, search, order, archived }, onChange }) {
  const labels = { used: t`Last used`, name: t`Name`, roasted: t`Roast date` };
  const orders = /** @type {LibraryOrder[]} */ (kind === 'beans' ? ['used', 'name', 'roasted'] : ['used', 'name']);
  const next = orders[(orders.indexOf(order) + 1) % orders.length];
  return (
    <>
      <SearchField value={search} onChange={(text) => onChange({ search: text })} />
      <View style={[layout.spread, { marginRight: -12, marginVertical: -4 }]}>
        <ChipRow label={t`Show`}>
          <Chip label={t`In use`} isChosen={!archived} onPress={() => onChange({ archived: false })} />
          <Chip label={t`Archived`} isChosen={archived} onPress={() => onChange({ archived: true })} />
        </ChipRow>
        <Button
          kind="plain"
          icon="swap-vertical"
          label={labels[order]}
          name={t`Sorted by: ${{ order: labels[order] }}`}
          onPress={() => onChange({ order: next })}
        />
      </View>
    </>
  );
}
