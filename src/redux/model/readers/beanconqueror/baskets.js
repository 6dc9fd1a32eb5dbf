// Beanconqueror has no baskets, only tools of any kind.
import { t } from '@lingui/core/macro';
import uniqBy from 'lodash/uniqBy';

import { foldText } from '@/redux/model/values/text';

/** @import { Questions } from '@/redux/model/readers/foreign/questions' */
/** @import { Content } from './backupContent' */

const BASKET = /basket|sieb|korb|panier|cestello|cesta|canasta|\b(vst|ims|pullman|\d\d? ?g)\b/;
const OTHER_TOOL = /screen|shower|dusch|puck|paper|papier|tamp|wdt|funnel|sieb(trager|halter)/;

/**
 * @param {Content['preparations']} machines
 * @param {Questions} questions
 */
export function askWhatIsABasket(machines, questions) {
  const tools = uniqBy(
    machines.flatMap((machine) => machine.tools.map((tool) => ({ ...tool, machineName: machine.name }))),
    'id',
  ).filter(({ id }) => id !== '');
  if (tools.length === 0) return [];
  const answer = questions.ask(
    {
      id: 'baskets',
      prompt: t`Which tools are baskets?`,
      kind: 'many',
      options: tools.map(({ id, name, machineName }) => ({
        value: id,
        label: name || t`Unnamed tool`,
        detail: machineName,
      })),
    },
    tools.filter(({ name }) => BASKET.test(foldText(name)) && !OTHER_TOOL.test(foldText(name))).map(({ id }) => id),
  );
  const chosen = new Set(answer);
  return tools.filter(({ id }) => chosen.has(id));
}
