import { plural, t } from '@lingui/core/macro';
import compact from 'lodash/compact';
import mapValues from 'lodash/mapValues';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';

import { formatDay } from '@/redux/model/display/dateText';
import { describeReasons } from '@/redux/model/problems/problems';
import { byEntity, totalOf } from '@/redux/model/records/counts';
import { ENTITIES } from '@/redux/model/records/records';
import { countedSentence } from '@/redux/model/values/countOf';
import { joinFacts } from '@/redux/model/values/text';
import { deviceDayOf } from '@/redux/model/values/time';

/** @import { Outcome, Tally } from '@/redux/model/readers/plan/outcome' */

/** @param {Tally} tally */
export const sizeOf = ({ added, updated, unchanged, quarantined, leftOut = 0 }) =>
  added + updated + unchanged + quarantined + leftOut;

/**
 * "500 added · 20 unchanged".
 * @param {Tally} tally
 */
export const describeTally = ({ added, updated, unchanged, quarantined, leftOut = 0 }) =>
  joinFacts(
    added > 0 && plural(added, { one: '# added', other: '# added' }),
    updated > 0 && plural(updated, { one: '# updated', other: '# updated' }),
    unchanged > 0 && plural(unchanged, { one: '# unchanged', other: '# unchanged' }),
    leftOut > 0 && plural(leftOut, { one: '# left out', other: '# left out' }),
    quarantined > 0 && plural(quarantined, { one: '# quarantined', other: '# quarantined' }),
  );

/** @param {Outcome} outcome @param {keyof Tally} fate */
export const countsOf = ({ tallies }, fate) => byEntity((entity) => tallies[entity][fate] ?? 0);

/** @param {Outcome} outcome */
export const holdsNothing = ({ tallies }) => ENTITIES.every((entity) => sizeOf(tallies[entity]) === 0);

const MOST_NAMES = 5;

/**
 * @param {Outcome['conflicts']} conflicts
 * @param {string} sentence
 */
function describeBestConflicts(conflicts, sentence) {
  const names = [...new Set(conflicts.map(({ beanName }) => beanName))];
  const listed = [...names.slice(0, MOST_NAMES), ...(names.length > MOST_NAMES ? ['…'] : [])].join(', ');
  const counted = plural(
    { count: conflicts.length },
    { one: '# personal-best conflict:', other: '# personal-best conflicts:' },
  );
  return conflicts.length > 0 && `${counted} ${sentence} (${listed})`;
}

/**
 * Sentences about a merge, by the topic under which the preview shows them. They read the same before and after the import.
 * @param {Outcome} outcome
 * @returns {Record<string, string[]>}
 */
export function describeTopics(outcome) {
  const { conflicts, changedOnBoth, keptNewer, keptEdits, unlinkedBags, deleted, mergedItems } = outcome;
  const [local, inFile] = partition(conflicts, ({ keeps }) => keeps === 'local');
  /** @param {number} count @param {string} sentence */
  const ofRecords = (count, sentence) => count > 0 && countedSentence(count, 'records', sentence);
  const lines = {
    best: [
      describeBestConflicts(
        local,
        t`The personal best on this device is kept, and the file’s shot is stored without the mark.`,
      ),
      describeBestConflicts(
        inFile,
        t`The file has several personal bests for one bean. The one changed last keeps the mark.`,
      ),
    ],
    conflict: [
      ofRecords(
        changedOnBoth,
        t`The same field was changed here and in the file. Unless you choose otherwise, the later change is kept. For notes, both are kept.`,
      ),
      ofRecords(keptNewer, t`The version on this device is newer, so it is kept.`),
      ofRecords(keptEdits, t`The file differs, but values that may have been edited on this device are kept.`),
      unlinkedBags > 0 &&
        countedSentence(
          unlinkedBags,
          'beans',
          t`The previous bag is not in the library, so the link to it is left blank.`,
        ),
      ofRecords(
        outcome.unlinkedFromPortions,
        t`The portion that it came from is not in the log, so that is left blank.`,
      ),
      ofRecords(outcome.unlinkedFromTags, t`One of its tags is not in the library, so that tag is left out.`),
    ],
    deleted: [ofRecords(totalOf(deleted), t`Deleted here too. Recovery can undo that.`)],
    change: mergedItems.map(({ name, into }) => t`${name} is merged into ${into}, as on the other device.`),
  };
  return mapValues(lines, compact);
}

/** @param {Outcome} outcome */
export const describeGone = ({ gone, addsAgain }) =>
  gone > 0 && !addsAgain
    ? [countedSentence(gone, 'records', t`Deleted or discarded on this device, so not imported again.`)]
    : [];

/** @param {Outcome} outcome */
export const describeLeftRows = ({ leftRows }) =>
  leftRows > 0
    ? [
        plural(leftRows, {
          one: '# row of an earlier import is not in this file. No shot is removed.',
          other: '# rows of an earlier import are not in this file. No shot is removed.',
        }),
      ]
    : [];

/** @param {Outcome} outcome */
export const describePutRight = ({ putRight }) =>
  putRight > 0 ? [countedSentence(putRight, 'rows', t`Corrected in the file, so no longer in quarantine.`)] : [];

/** @param {Outcome} outcome */
export function describeFuture({ future: { count, latest } }) {
  if (count === 0) return null;
  const day = formatDay(deviceDayOf(latest));
  return plural(count, {
    one: `# record of this file has an update time in the future, on ${day}. A merge treats it as the newer version.`,
    other: `# records of this file have update times in the future, up to ${day}. A merge treats them as the newer versions.`,
  });
}

const MOST_REASONS = 5;

/**
 * The first few reasons for quarantine, each with its count.
 * @param {import('@/redux/model/readers/plan/planQuarantine').Cause[]} causes
 */
export function describeQuarantined(causes) {
  const lines = causes
    .slice(0, MOST_REASONS)
    .map(({ count, entity, reasons }) => countedSentence(count, entity, describeReasons(reasons)));
  const others = sumBy(causes.slice(MOST_REASONS), 'count');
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
