import { plural, t } from '@lingui/core/macro';

import { ENTITY_FIELDS } from '@/redux/model/records/fields';
import { detailsLeftBehind, gainsFrom } from '@/redux/model/records/gains';
import { ENTITY_NAMES } from '@/redux/model/records/records';
import { countedSentence, countOf } from '@/redux/model/values/countOf';
import { joinFacts } from '@/redux/model/values/text';
import { signedTag } from './tagText';

/** @import { ItemKind, LibraryKind, NamedShot } from '@/redux/model/records/records' */
/** @import { Display } from './format' */

/**
 * What a change did. It is stored, so a released shape never changes. Freezing and thawing count portions: with 0,
 * it was the bag itself.
 * @typedef {{ did: 'delete', count: number, shot?: Pick<NamedShot, 'beanName' | 'pulledAt' | 'utcOffsetMinutes' | 'doseG' | 'yieldG'> }
 *   | { did: 'set', count: number, items: { kind: LibraryKind, name: string }[], tags?: { name: string, isOn: boolean }[] }
 *   | { did: 'deleteByImport', count: number }
 *   | { did: 'archive' | 'restore' | 'deleteItem', count: number, name: string }
 *   | { did: 'weigh' | 'unweigh', count: number, name: string }
 *   | { did: 'freeze' | 'thaw', count: number, name: string, label?: string }
 *   | { did: 'merge', count: number, name: string, into: string }} ChangeSummary
 */

/** @param {ChangeSummary} summary */
export function describeChange(summary) {
  const { count } = summary;
  if (summary.did === 'delete')
    return plural(count, { 1: 'Shot deleted', one: '# shot deleted', other: '# shots deleted' });
  if (summary.did === 'set') {
    const parts = summary.items.map(({ kind, name }) => t`${{ field: ENTITY_NAMES[kind].title() }} set to ${name}`);
    const tags = summary.tags?.map(({ name, isOn }) => signedTag(name, isOn)) ?? [];
    return countedSentence(count, 'shots', joinFacts(...parts, ...tags));
  }
  if (summary.did === 'deleteByImport')
    return plural(count, { one: '# record deleted by an import', other: '# records deleted by an import' });
  const { name } = summary;
  if (summary.did === 'deleteItem') return t`Deleted: ${name}`;
  if (summary.did === 'weigh') return t`Weighed: ${name}`;
  if (summary.did === 'unweigh') return t`Weighing removed: ${name}`;
  if (summary.did === 'freeze' || summary.did === 'thaw') {
    const what = joinFacts(name, summary.label ?? (count > 0 && countOf(count, 'portions')));
    return summary.did === 'freeze' ? t`Frozen: ${what}` : t`Thawed: ${what}`;
  }
  if (summary.did === 'merge') return t`${name} merged into ${{ into: summary.into }}`;
  return summary.did === 'archive'
    ? plural(count, { 1: `Archived: ${name}`, one: '# item archived', other: '# items archived' })
    : plural(count, { 1: `Restored: ${name}`, one: '# item restored', other: '# items restored' });
}

/**
 * What merging one item into another will do.
 * @param {ItemKind} kind
 * @param {any} source
 * @param {any} target
 * @param {number} shots
 * @param {Display} display
 */
export function describeMerge(kind, source, target, shots, { bags, events = [] }) {
  const gains = gainsFrom(kind, source, target);
  /** @param {(field: import('@/redux/model/records/fields').Field) => boolean} test */
  const labelsOf = (test) =>
    ENTITY_FIELDS[kind]
      .filter(test)
      .map(({ label }) => label())
      .join(', ');
  const fields = labelsOf(({ key, kind: type }) => type !== 'flag' && (gains[key] ?? target[key]) !== target[key]);
  const leftBehind = labelsOf(({ key }) => detailsLeftBehind(kind, source, target).includes(key));
  const [name, into] = [source, target].map((item) => (kind === 'beans' && bags?.get(item.id)?.name()) || item.name);
  const hasEvents = events.some((event) => Object.values(event).includes(source.id));
  return [
    plural(shots, {
      one: `# shot moves to ${into}, and ${name} is deleted.`,
      other: `# shots move to ${into}, and ${name} is deleted.`,
    }),
    hasEvents && t`Its events move too.`,
    target.archived && !gains.archived && t`${into} leaves the archive.`,
    fields && t`${into} gains: ${fields}.`,
    leftBehind && t`Not carried over from ${name}: ${{ fields: leftBehind }}.`,
    t`This can be undone.`,
  ]
    .filter(Boolean)
    .join(' ');
}
