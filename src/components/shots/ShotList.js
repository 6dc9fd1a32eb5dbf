import { useMemo } from 'react';

import { List, ListCell, ListHeading } from '@/components/ui/List';
import { formatClock, formatPulledAt, formatRecentDay } from '@/redux/model/display/dateText';
import { bagNameOf } from '@/redux/model/display/itemText';
import { joinFacts } from '@/redux/model/values/text';
import { localDayOf } from '@/redux/model/values/time';
import { ShotRow } from './ShotRow';

/** @import { NamedShot } from '@/redux/model/records/records' */

/**
 * The day under which each shot stands. Across time zones a later day can follow an earlier one, and then opens no heading.
 * @param {NamedShot[]} shots Newest first.
 */
function headingsOf(shots) {
  let heading = '9';
  return shots.map(localDayOf).map((day) => (heading = day < heading ? day : heading));
}

/**
 * Shots of any beans, under a heading for each day.
 * @param {Partial<Parameters<typeof List<NamedShot>>[0]> & {
 *   shots: NamedShot[],
 *   display: import('@/redux/model/display/format').ScreenDisplay,
 *   chosenId?: string,
 *   isTicked?: (id: string) => boolean,
 *   onPress: (shot: NamedShot) => void,
 * }} props
 */
export function ShotList({ shots, display, chosenId, isTicked, onPress, ...list }) {
  const headings = useMemo(() => headingsOf(shots), [shots]);
  const startsDay = (/** @type {number} */ index) => headings[index] !== headings[index - 1];
  return (
    <List
      data={shots}
      keyExtractor={({ id }) => id}
      onEndReachedThreshold={2}
      renderItem={({ item, index }) => (
        <>
          {startsDay(index) && <ListHeading text={formatRecentDay(headings[index], display)} />}
          <ListCell isFirst={startsDay(index)}>
            <ShotRow
              shot={item}
              caption={joinFacts(
                (localDayOf(item) === headings[index] ? formatClock : formatPulledAt)(item, display),
                bagNameOf(item, display),
              )}
              display={display}
              isChosen={item.id === chosenId}
              isTicked={isTicked?.(item.id)}
              onPress={onPress}
            />
          </ListCell>
        </>
      )}
      {...list}
    />
  );
}
