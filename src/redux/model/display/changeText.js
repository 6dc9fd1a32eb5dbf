import { plural, t } from '@lingui/core/macro';

import { gainsFrom } from '@/redux/model/records/edits';
import { ENTITY_FIELDS } from '@/redux/model/records/fields';
import { ENTITY_NAMES } from '@/redux/model/records/records';
import { countedSentence } from '@/redux/model/values/countOf';

/** @import { LibraryKind } from '@/redux/model/records/records' */

/**
 * What a change did. It is stored, so a released shape never changes.
 * @typedef {{ did: 'delete', count: number }
 *   | { did: 'set', count: number, kind: LibraryKind, name: string }
 *   | { did: 'archive' | 'restore', count: number, name: string }
 *   | { did: 'merge', count: number, name: string, into: string }} ChangeSummary
 */

/** @param {ChangeSummary} summary */
export function describeChange(summary) {
  const { count } = summary;
  if (summary.did === 'delete')
    return plural(count, { 1: 'Shot deleted', one: '# shot deleted', other: '# shots deleted' });
  const { name } = summary;
  if (summary.did === 'set')
    return countedSentence(count, 'shots', t`${{ field: ENTITY_NAMES[summary.kind].title() }} set to ${name}`);
  if (summary.did === 'merge') return t`${name} merged into ${{ into: summary.into }}`;
  return summary.did === 'archive'
    ? plural(count, { 1: `Archived: ${name}`, one: '# item archived', other: '# items archived' })
    : plural(count, { 1: `Restored: ${name}`, one: '# item restored', other: '# items restored' });
}

/**
 * What merging one item into another will do.
 * @param {LibraryKind} kind
 * @param {Record<string, any>} source
 * @param {Record<string, any>} target
 * @param {number} shots
 */
export function describeMerge(kind, source, target, shots) {
  const gains = gainsFrom(kind, source, target);
  const fields = ENTITY_FIELDS[kind]
    .filter(({ key, kind: type }) => type !== 'flag' && (gains[key] ?? target[key]) !== target[key])
    .map(({ label }) => label())
    .join(', ');
  const [name, into] = [source.name, target.name];
  return [
    plural(shots, {
      one: `# shot moves to ${into}, and ${name} is deleted.`,
      other: `# shots move to ${into}, and ${name} is deleted.`,
    }),
    fields && t`${into} gains: ${fields}.`,
    t`This can be undone.`,
  ]
    .filter(Boolean)
    .join(' ');
}
