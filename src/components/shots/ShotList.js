import isEqual from 'lodash/isEqual';
import { memo, useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';

import { List, ListCell, ListHeading } from '@/components/ui/List';
import { formatClock, formatPulledAt, formatRecentDay } from '@/redux/model/display/dateText';
import { bagNameOf } from '@/redux/model/display/itemText';
import { searchWords } from '@/redux/model/values/search';
import { joinFacts } from '@/redux/model/values/text';
import { localDayOf } from '@/redux/model/values/time';
import { ShotRow } from './ShotRow';

/** @import { ScreenDisplay } from '@/redux/model/display/format' */
/** @import { NamedShot } from '@/redux/model/records/records' */

/**
 * The day heading for each shot. After travel across time zones, an older shot can have a later local day. It then
 * stays under the current heading, so that no day appears twice.
 * @param {NamedShot[]} shots Newest first.
 */
function headingsOf(shots) {
  let heading = '9';
  return shots.map(localDayOf).map((day) => (heading = day < heading ? day : heading));
}

/**
 * @param {Omit<Parameters<typeof ShotRow<NamedShot>>[0], 'caption'> & { display: ScreenDisplay, day: string, startsDay: boolean }} props
 */
function ShotOfDay({ day, startsDay, ...row }) {
  const { shot, display } = row;
  const when = (localDayOf(shot) === day ? formatClock : formatPulledAt)(shot, display);
  return (
    <>
      {startsDay && <ListHeading text={formatRecentDay(day, display)} />}
      <ListCell isFirst={startsDay}>
        <ShotRow caption={joinFacts(when, bagNameOf(shot, display))} {...row} />
      </ListCell>
    </>
  );
}

// Compared deeply, since reading the list again makes new objects for the same shots.
const ListedShot = memo(ShotOfDay, isEqual);

/**
 * Shots of any beans, under a heading for each day.
 * @param {Partial<Parameters<typeof List<NamedShot>>[0]> & {
 *   shots: NamedShot[],
 *   display: ScreenDisplay,
 *   search?: string,
 *   chosenId?: string,
 *   isTicked?: (id: string) => boolean,
 *   onPress: (shot: NamedShot) => void,
 * }} props
 */
export function ShotList({ shots, display, search = '', chosenId, isTicked, onPress, ...list }) {
  const headings = useMemo(() => headingsOf(shots), [shots]);
  const words = searchWords(search);
  const pressRow = useLatestCallback(onPress);
  return (
    <List
      data={shots}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ListedShot
          shot={item}
          day={headings[index]}
          startsDay={headings[index] !== headings[index - 1]}
          display={display}
          words={words}
          isChosen={item.id === chosenId}
          isTicked={isTicked?.(item.id)}
          onPress={pressRow}
        />
      )}
      {...list}
    />
  );
}
