import groupBy from 'lodash/groupBy';

import { byEntity } from '../../redux/model/counts';
import { ENTITIES, ENTITY_NAMES } from '../../redux/model/records';
import { countOf, formatCount, joinFacts } from '../../redux/model/text';

/** @import { Outcome, Tally } from '../../redux/model/importing/plan' */

/** @param {Tally} tally */
export const sizeOf = ({ added, updated, unchanged, quarantined }) => added + updated + unchanged + quarantined;

/**
 * "500 added · 20 unchanged".
 * @param {Tally} tally
 */
export const describeTally = (tally) =>
  joinFacts(...Object.entries(tally).map(([fate, count]) => count > 0 && `${formatCount(count)} ${fate}`));

/** @param {Outcome} outcome @param {keyof Tally} fate */
export const countsOf = ({ tallies }, fate) => byEntity((entity) => tallies[entity][fate]);

/** @param {Outcome} outcome */
export const holdsNothing = ({ tallies }) => ENTITIES.every((entity) => sizeOf(tallies[entity]) === 0);

/**
 * A sentence for each kind of conflict. They read the same before and after the import.
 * @param {Outcome} outcome
 */
export function describeConflicts({ conflicts, keptNewer, unlinkedBags }) {
  const local = conflicts.filter(({ keeps }) => keeps === 'local').length;
  /** @type {[number, string, string][]} */
  const kinds = [
    [
      local,
      'personal-best conflict',
      'The personal best on this device stays, and the file’s shot is stored unmarked.',
    ],
    [
      conflicts.length - local,
      'personal-best conflict',
      'The file marks several shots of one bean. The one changed last keeps the mark.',
    ],
    [keptNewer, 'record', 'The version on this device is newer, and stays.'],
    [unlinkedBags, 'bean', 'The previous bag is not in the library, so the link to it is left blank.'],
  ];
  return kinds.filter(([count]) => count > 0).map(([count, noun, sentence]) => `${countOf(count, noun)}: ${sentence}`);
}

const MOST_REASONS = 5;

/**
 * The first few reasons for quarantine, each with its count.
 * @param {import('../../redux/model/importing/planRecords').Rejected[]} quarantined
 */
export function describeQuarantined(quarantined) {
  const groups = Object.values(groupBy(quarantined, ({ entity, reason }) => entity + reason));
  const lines = groups
    .slice(0, MOST_REASONS)
    .map((group) => `${countOf(group.length, ENTITY_NAMES[group[0].entity].one)}: ${group[0].reason}`);
  const others = groups.slice(MOST_REASONS).flat().length;
  return others > 0 ? [...lines, `${countOf(others, 'other record')}. Recovery lists each with its reason.`] : lines;
}
