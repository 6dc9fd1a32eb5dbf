import { List, ListCell, ListHeading } from '@/components/ui/List';
import { formatClock, formatRecentDay } from '@/redux/model/display/dateText';
import { joinFacts } from '@/redux/model/values/text';
import { localDayOf } from '@/redux/model/values/time';
import { ShotRow } from './ShotRow';

/** @import { NamedShot } from '@/redux/model/records/records' */

/**
 * Shots of any beans, under a heading for each day.
 * @param {Partial<Parameters<typeof List<NamedShot>>[0]> & {
 *   shots: NamedShot[],
 *   display: import('@/redux/model/display/format').ScreenDisplay,
 *   chosenId?: string,
 *   onPress: (shot: NamedShot) => void,
 * }} props
 */
export function ShotList({ shots, display, chosenId, onPress, ...list }) {
  const startsDay = (/** @type {number} */ index) =>
    index === 0 || localDayOf(shots[index]) !== localDayOf(shots[index - 1]);
  return (
    <List
      data={shots}
      keyExtractor={({ id }) => id}
      onEndReachedThreshold={2}
      renderItem={({ item, index }) => (
        <>
          {startsDay(index) && <ListHeading text={formatRecentDay(localDayOf(item), display)} />}
          <ListCell isFirst={startsDay(index)}>
            <ShotRow
              shot={item}
              caption={joinFacts(formatClock(item, display), item.beanName)}
              display={display}
              isChosen={item.id === chosenId}
              onPress={onPress}
            />
          </ListCell>
        </>
      )}
      {...list}
    />
  );
}
