import { formatDay } from './dateText';
import { joinFacts } from './text';

/**
 * What tells a bean or a piece of equipment from another of the same name.
 * @param {Partial<import('./records').Bean & import('./records').Basket>} item
 */
export const describeItem = ({ roaster, roastDate, model, nominalDoseG, archived }) =>
  joinFacts(
    roaster,
    roastDate && `Roasted ${formatDay(roastDate)}`,
    model,
    typeof nominalDoseG === 'number' && `${nominalDoseG} g`,
    archived && 'Archived',
  );
