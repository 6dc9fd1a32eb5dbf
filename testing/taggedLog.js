import { toIdSet } from '@/redux/model/values/idSets';
import { aTag } from './records';
import { seededLog } from './seededLog';

/**
 * A seeded log with tags. WDT is on the last two thirds of its shots, the puck screen on the last third, a guest on
 * one in 50 and plum on one in 6. With `flavours`, each shot also has two of that many taste tags.
 */
export function taggedLog({ flavours = 0, ...options }) {
  const log = seededLog(options);
  const [wdt, screen, guest, plum] = [aTag('WDT'), aTag('Puck screen'), aTag('Guest'), aTag('Plum', 'taste')];
  const others = Array.from({ length: flavours }, (_, number) => aTag(`Flavour ${number}`, 'taste'));
  const some = (...tags) => toIdSet(tags.filter(Boolean).map(({ id }) => id));
  log.shots.forEach((shot, index, { length }) => {
    shot.setupTagIds = some(index * 3 >= length && wdt, index * 1.5 >= length && screen, index % 50 === 49 && guest);
    shot.tasteTagIds = some(index % 6 === 5 && plum, others[index % flavours], others[(index % 997) % flavours]);
  });
  return { ...log, tags: [wdt, screen, guest, plum, ...others] };
}
