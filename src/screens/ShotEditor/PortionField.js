import sortBy from 'lodash/sortBy';

import { PortionPicker } from '@/components/fields/PortionPicker';
import { FIELD } from '@/redux/model/records/fields';

const LISTED_STATES = ['thawed', 'frozen', 'usedUp'];

/**
 * The portion that a shot came from. A bag without portions has no such field.
 * @param {{ form: import('./useShotForm').Form, guide: import('@/redux/shots/editor/editorSlice').Editor['guide'] }} props
 */
export function PortionField({ form, guide: { stock } }) {
  if (!stock?.portions.length) return null;
  const portions = sortBy(stock.portions, ({ state }) => LISTED_STATES.indexOf(state));
  return <PortionPicker label={FIELD.portionId.label()} portions={portions} {...form.field('portionId')} />;
}
