import { plural, t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';

import { describeReasons } from '@/redux/model/problems/problems';
import { byEntity } from '@/redux/model/records/counts';
import { ENTITIES } from '@/redux/model/records/records';
import { countedSentence } from '@/redux/model/values/countOf';
import { joinFacts } from '@/redux/model/values/text';

/** @import { Outcome, Tally } from '@/redux/model/readers/plan/plan' */

/** @param {Tally} tally */
export const sizeOf = ({ added, updated, unchanged, quarantined }) => added + updated + unchanged + quarantined;

/**
 * "500 added · 20 unchanged".
 * @param {Tally} tally
 */
export const describeTally = ({ added, updated, unchanged, quarantined }) =>
  joinFacts(
    added > 0 && plural(added, { one: '# added', other: '# added' }),
    updated > 0 && plural(updated, { one: '# updated', other: '# updated' }),
    unchanged > 0 && plural(unchanged, { one: '# unchanged', other: '# unchanged' }),
    quarantined > 0 && plural(quarantined, { one: '# quarantined', other: '# quarantined' }),
  );

/** @param {Outcome} outcome @param {keyof Tally} fate */
export const countsOf = ({ tallies }, fate) => byEntity((entity) => tallies[entity][fate]);

/** @param {Outcome} outcome */
export const holdsNothing = ({ tallies }) => ENTITIES.every((entity) => sizeOf(tallies[entity]) === 0);

/** @param {number} count */
const countConflicts = (count) =>
  plural(count, { one: '# personal-best conflict:', other: '# personal-best conflicts:' });

/**
 * A sentence for each kind of conflict. They read the same before and after the import.
 * @param {Outcome} outcome
 */
export function describeConflicts({ conflicts, keptNewer, unlinkedBags }) {
  const local = conflicts.filter(({ keeps }) => keeps === 'local').length;
  const inFile = conflicts.length - local;
  return [
    local > 0 &&
      `${countConflicts(local)} ${t`The personal best on this device stays, and the file’s shot is stored unmarked.`}`,
    inFile > 0 &&
      `${countConflicts(inFile)} ${t`The file marks several shots of one bean. The one changed last keeps the mark.`}`,
    keptNewer > 0 && countedSentence(keptNewer, 'records', t`The version on this device is newer, and stays.`),
    unlinkedBags > 0 &&
      countedSentence(
        unlinkedBags,
        'beans',
        t`The previous bag is not in the library, so the link to it is left blank.`,
      ),
  ].filter((line) => line !== false);
}

const MOST_REASONS = 5;

/**
 * The first few reasons for quarantine, each with its count.
 * @param {import('@/redux/model/readers/plan/planRecords').Rejected[]} quarantined
 */
export function describeQuarantined(quarantined) {
  const groups = Object.values(groupBy(quarantined, ({ entity, reasons }) => entity + JSON.stringify(reasons)));
  const lines = groups
    .slice(0, MOST_REASONS)
    .map((group) => countedSentence(group.length, group[0].entity, describeReasons(group[0].reasons)));
  const others = groups.slice(MOST_REASONS).flat().length;
  return others > 0
    ? [
        ...lines,
        plural(others, {
          one: '# other record. Recovery lists each with its reason.',
          other: '# other records. Recovery lists each with its reason.',
        }),
      ]
    : lines;
}
