import { t } from '@lingui/core/macro';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import truncate from 'lodash/truncate';
import uniqBy from 'lodash/uniqBy';

import { useTextSize } from '@/components/theme/textSize';
import { textWidth } from '@/components/theme/textWidth';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { usePaneWidth } from '@/components/ui/Panes';
import { useDisplay } from '@/hooks/useDisplay';
import { nameSortKey } from '@/redux/model/values/text';

/** @import { Bean } from '@/redux/model/records/records' */
/** @typedef {{ bag: Bean, label: string }} BagChip */

/** Names are shortened to these lengths in turn, before a chip is left out. */
const NAME_LENGTHS = [24, 18, 14, 11];

/** A chip's padding and border, and the gap after it. */
const AROUND_LABEL = 30;

/**
 * The chips of as many of the first bags as fit, with labels that all differ. The first bag always has one.
 * @param {Bean[]} bags
 * @param {(bag: Bean, length: number) => string} labelOf
 * @param {(chips: BagChip[]) => boolean} fit
 * @returns {BagChip[]}
 */
function chipsThatFit(bags, labelOf, fit) {
  const rows = NAME_LENGTHS.map((length) => bags.map((bag) => ({ bag, label: labelOf(bag, length) })));
  const row = rows.find((chips) => fit(chips) && uniqBy(chips, 'label').length === chips.length);
  return row ?? (bags.length > 1 ? chipsThatFit(bags.slice(0, -1), labelOf, fit) : rows[rows.length - 1]);
}

/**
 * One row of buttons that switch to the other bags that were used lately.
 * @param {{ bags: Bean[], active: Bean, onChoose: (id: string) => void }} props The latest bag comes first.
 */
export function RecentBags({ bags, active, onChoose }) {
  const named = useDisplay().bags;
  const { type } = useTextSize();
  const width = usePaneWidth();

  /** Two bags of one name keep what tells them apart, however short the name gets. @type {Parameters<typeof chipsThatFit>[1]} */
  function labelOf(bag, length) {
    const hasNamesake = [...bags, active].some(({ id, name }) => id !== bag.id && name === bag.name);
    const whole = (hasNamesake && named?.get(bag.id)?.name()) || bag.name;
    return whole.replace(bag.name, () => truncate(bag.name, { length, omission: '…' }));
  }
  const chips = chipsThatFit(
    bags,
    labelOf,
    (row) => sumBy(row, ({ label }) => textWidth(label, type.control) + AROUND_LABEL) <= width,
  );
  return (
    <ChipRow label={t`Recent bags`} style={{ flexWrap: 'nowrap', marginTop: 4, marginBottom: -6 }}>
      {sortBy(chips, ({ label }) => nameSortKey(label)).map(({ bag, label }) => (
        <Chip
          key={bag.id}
          label={label}
          name={t`Switch to ${{ label: labelOf(bag, Infinity) }}`}
          onPress={() => onChoose(bag.id)}
        />
      ))}
    </ChipRow>
  );
}
