// Any valid log, with the values that are most likely to be altered on their way through a file or SQLite.
import fc from 'fast-check';

import { ENTITY_FIELDS } from '@/redux/model/records/fields';
import { referencesFrom } from '@/redux/model/records/kinds';
import { ENTITIES, LIBRARY_KINDS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { TAG_KEYS, TAG_TYPES } from '@/redux/model/records/tags';
import { toIdSet } from '@/redux/model/values/idSets';

const character = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }).filter((text) => text !== '\0'),
  fc.constantFrom(...'"\\\',;=\r\n\t {[1\u0001\u007f\u2028\ufeff\ufffd\uffffé😀', 'null', '\\u0000'),
);
const text = fc.string({ unit: character, minLength: 1, maxLength: 12 });
const instant = fc.date({ min: new Date('1990-01-01'), max: new Date('2090-01-01'), noInvalidDate: true });

function valueOf({ key, kind, range, choices }) {
  if (range) {
    const [min, max] = range;
    const scattered = fc.integer({ min: 0, max: 1e9 }).map((step) => min + ((max - min) * step) / 1_000_000_007);
    // Adding 0 turns -0, which JSON cannot hold, into 0.
    return fc.oneof(
      fc.double({ min, max, noNaN: true }).map((number) => number + 0),
      scattered,
    );
  }
  // Few update times, so that two logs often tie.
  if (key === 'updatedAt') return fc.constantFrom(1, 2, 3).map((day) => `2026-11-0${day}T08:00:00.000Z`);
  return {
    id: fc.constant(null),
    ids: fc.constant(null),
    text: key === 'name' ? text.filter((name) => name.trim() !== '') : text,
    note: text,
    samples: fc
      .array(fc.integer({ min: -999, max: 999 }), { minLength: 1 })
      .map((steps) => `0.1;weightG:${steps.join(' ')}`),
    sha256: fc.stringMatching(/^[0-9a-f]{64}$/),
    rating: fc.integer({ min: 1, max: 5 }),
    offset: fc.integer({ min: -1080, max: 1080 }),
    flag: fc.boolean(),
    choice: choices && fc.constantFrom(...Object.keys(choices)),
    day: instant.map((date) => date.toISOString().slice(0, 10)),
    instant: instant.map((date) => date.toISOString()),
  }[kind];
}

const recordOf = (entity) =>
  fc.record(
    Object.fromEntries(
      ENTITY_FIELDS[entity].map((field) => [
        field.key,
        field.required || field.kind === 'flag' ? valueOf(field) : fc.option(valueOf(field)),
      ]),
    ),
    { noNullPrototype: true },
  );

/** Ids go by position, so two logs overlap. */
function link([lists, picks]) {
  const log = Object.fromEntries(
    ENTITIES.map((entity) => [entity, lists[entity].map((record, index) => ({ ...record, id: `${entity}-${index}` }))]),
  );
  let turn = 0;
  const pickFrom = (choices) => choices[picks[turn++ % picks.length] % choices.length];
  const idsOf = (kind) => log[kind].map(({ id }) => id);
  for (const bean of log.beans) bean.previousBagId = pickFrom([null, ...idsOf('beans').filter((id) => id !== bean.id)]);
  // Two tags with one name would be joined.
  log.tags.forEach((tag, index) => Object.assign(tag, { name: `${tag.name}${index}`, type: TAG_TYPES[index % 2] }));
  const marked = new Set();
  for (const shot of log.shots) {
    for (const kind of LIBRARY_KINDS)
      shot[REFERENCE_KEYS[kind]] = pickFrom(kind === 'beans' ? idsOf(kind) : [null, ...idsOf(kind)]);
    for (const type of TAG_TYPES) {
      const tags = log.tags.filter((tag) => tag.type === type && pickFrom([true, false]));
      shot[TAG_KEYS[type]] = toIdSet(tags.map(({ id }) => id));
    }
    shot.isPersonalBest &&= !marked.has(shot.beanId);
    if (shot.isPersonalBest) marked.add(shot.beanId);
  }
  for (const entity of ENTITIES) {
    const links = referencesFrom(entity).filter(({ onDelete }) => onDelete === 'delete');
    if (links.length === 0) continue;
    const owners = links.flatMap(({ key, to }) => idsOf(to).map((id) => ({ [key]: id })));
    log[entity] = owners.length > 0 ? log[entity].map((record) => ({ ...record, ...pickFrom(owners) })) : [];
  }
  return log;
}

const listOf = (entity) =>
  fc.array(recordOf(entity), { minLength: entity === 'beans' ? 1 : 0, maxLength: entity === 'shots' ? 8 : 3 });

export const arbitraryLog = fc
  .tuple(
    fc.record(Object.fromEntries(ENTITIES.map((entity) => [entity, listOf(entity)]))),
    fc.array(fc.nat(11), { minLength: 7 }),
  )
  .map(link);
