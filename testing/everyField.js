import { SHOT_FIELDS } from '@/redux/model/records/fields';
import { TAG_KEYS, TAG_TYPES } from '@/redux/model/records/tags';
import { aBean, anItem, aShot, aTag } from './records';

/** Two shots of one bean that differ in every field of the table, and whose values no other field shares. */
export function logOfEveryField() {
  const log = { beans: [aBean()], machines: [], grinders: [], baskets: [], tags: [] };
  log.shots = [0, 1].map((side) => {
    const pulledAt = `2026-11-0${side + 1}T08:00:00.000Z`;
    const shot = aShot({ id: `shot-${side}`, pulledAt, utcOffsetMinutes: 0 });
    SHOT_FIELDS.forEach(({ key, kind, range, refersTo, derive }, index) => {
      if (derive) return;
      if (refersTo) log[refersTo].push(anItem(refersTo, { id: `${key}-${side}`, name: `Name of ${key}-${side}` }));
      if (range) shot[key] = range[0] + index + side + 0.5;
      else shot[key] = kind === 'rating' ? ((index + side) % 5) + 1 : `${key}-${side}`;
    });
    for (const type of TAG_TYPES) {
      const tag = aTag(`Name of ${type} ${side}`, type);
      log.tags.push(tag);
      shot[TAG_KEYS[type]] = tag.id;
    }
    return shot;
  });
  return log;
}
