import { t } from '@lingui/core/macro';

import { describePortion, namePortion } from '@/redux/model/display/freezerText';
import { Picker } from './Picker';

/** @import { StockedPortion } from '@/redux/model/records/stock' */

/** No id has this character. */
const THE_BAG = '*';

/**
 * Picks one of a bag's portions, or with null the bag itself.
 * @param {{ label: string, portions: StockedPortion[], value: string | null, onChange: (id: string | null) => void }} props
 */
export function PortionPicker({ label, portions, value, onChange }) {
  const bag = { value: THE_BAG, label: t`The bag itself` };
  /** @param {StockedPortion} portion */
  const toOption = (portion) => ({ value: portion.id, label: namePortion(portion), detail: describePortion(portion) });
  const chosen = portions.find(({ id }) => id === value);
  return (
    <Picker
      label={label}
      listOptions={() => [bag, ...portions.map(toOption)]}
      chosen={chosen ? toOption(chosen) : bag}
      onChange={(id) => onChange(id === THE_BAG ? null : id)}
    />
  );
}
