import sumBy from 'lodash/sumBy';

import { textSizeFor } from '@/components/theme/textSize';
import { fitColumns } from './dialInColumns';

/** Two columns of figures, and the room for them, at twice the usual text size. */
function fitted(heads, room) {
  const { scale, type } = textSizeFor(2);
  const columns = fitColumns(
    heads.map((head) => ({ head, width: 28 * scale })),
    room * scale,
    type.hint,
  );
  return { heads: columns.map(({ head }) => head), fits: sumBy(columns, 'width') <= room * scale };
}

test.each([
  [['Mahlgrad', 'Ausbeute'], 120, ['Mahlgrad', 'Ausbeute']],
  [['Mahlgrad', 'Ausbeute'], 90, ['Mahlgrad', 'Ausb.']],
  [['Mahlgrad', 'Ausbeute'], 70, ['Mahl.', 'Ausb.']],
  [['Dose', 'En tasse'], 70, ['Dose', 'Tasse']],
])('%j in a room of %i are %j', (heads, room, shown) => {
  expect(fitted(heads, room)).toEqual({ heads: shown, fits: true });
});

test('heads stay whole where the figures alone take several lines', () => {
  expect(fitted(['Overall', 'Ausbeute'], 50)).toEqual({ heads: ['Overall', 'Ausbeute'], fits: false });
});
