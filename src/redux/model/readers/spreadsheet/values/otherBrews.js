// Where a column names each row's brew method, only espresso is imported.
import { t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';

import { nameKey } from '@/redux/model/readers/foreign/libraryMatcher';
import {
  askWhatIsEspresso,
  guessStyle,
  isTooLargeForShot,
  namesOtherMethod,
} from '@/redux/model/readers/foreign/methods';
import { shortened } from '@/redux/model/readers/foreign/questions';
import { FIGURE_KEYS } from '@/redux/model/readers/spreadsheet/columns/targets';
import { readFigure } from '@/redux/model/readers/spreadsheet/notation/amounts';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { onceForEach } from '@/redux/model/values/onceForEach';
import { cellOf } from './rows';

/** @import { BrewFigures } from '@/redux/model/readers/foreign/methods' */
/** @import { LogRow, Step } from './rows' */

/** People who have no column for the method write "V60" under Machine. @param {LogRow['layout']} layout */
const methodKeyOf = ({ matches: { method, machineName } }) =>
  method ? 'method' : machineName?.samples.some(namesOtherMethod) ? 'machineName' : null;

/** @type {Step} */
export async function markOtherBrews(rows, { questions, pause }) {
  const [keyOf, idOf] = [onceForEach(methodKeyOf), onceForEach(nameKey)];
  /** @type {(BrewFigures & { row: LogRow, name: string })[]} */
  const brews = [];
  await eachWithPauses(rows, pause, (row) => {
    const key = row.role === 'shot' && keyOf(row.layout);
    if (!key) return;
    const [dose, beverage, time] = FIGURE_KEYS.map((figure) =>
      readFigure(figure, cellOf(row, figure), row.layout.matches[figure]?.unit),
    );
    const figures = { preparationId: '', dose, yield: beverage, time };
    const [written, above] = [cellOf(row, key), brews.at(-1)?.name ?? ''];
    // An empty cell can mean "as above" or "espresso, as usual", so the row's yield and time decide.
    const name = !written && isTooLargeForShot(figures) ? above : written;
    brews.push({ ...figures, preparationId: `method ${idOf(name)}`, row, name });
  });
  if (brews.length === 0) return;

  const methods = Object.entries(groupBy(brews, 'preparationId')).map(([id, own]) => ({
    id,
    name: shortened(own[0].name, 60) || t`No method`,
    style: guessStyle(own[0].name, own),
  }));
  const espresso = askWhatIsEspresso(methods, brews, questions);
  for (const { preparationId, row } of brews) if (espresso?.has(preparationId) === false) row.role = 'otherBrew';
}
