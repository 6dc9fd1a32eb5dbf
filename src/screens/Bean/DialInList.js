import { plural, t } from '@lingui/core/macro';
import uniq from 'lodash/uniq';
import { useState } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { useTextSize } from '@/components/theme/textSize';
import { GUTTER, TOUCH } from '@/components/theme/theme';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { List } from '@/components/ui/List';
import { useLibraryQuery } from '@/redux/library/libraryApi';
import { formatRecentDay } from '@/redux/model/display/dateText';
import { otherChanges } from '@/redux/model/display/dialIn';
import { equipmentNameOf } from '@/redux/model/display/itemText';
import { joinFacts } from '@/redux/model/values/text';
import { localDayOf } from '@/redux/model/values/time';
import { DialInHead, DialInRow } from './DialInTable';

const PINNED = /** @type {const} */ ({ position: 'absolute', top: 0, left: GUTTER, right: GUTTER });

/**
 * The scrolling part of the bean page: its children, and then the dial-in table if there are shots for it.
 * @param {object} props
 * @param {import('@/redux/model/display/dialIn').DialInShot[]} props.shots Oldest first.
 * @param {number} props.firstNumber
 * @param {string | undefined} props.bestId
 * @param {import('@/redux/model/display/format').ScreenDisplay} props.display
 * @param {import('react').ReactNode} props.children
 */
export function DialInList({ shots, firstNumber, bestId, display, children }) {
  const library = useLibraryQuery().data;
  const { forText } = useTextSize();
  const [headTop, setHeadTop] = useState(Infinity);
  const [isHeadPinned, setHeadPinned] = useState(false);
  const [isNewestFirst, setNewestFirst] = useState(true);
  const namesGrinder = uniq(shots.map(({ grinderId }) => grinderId)).filter(Boolean).length > 1;

  const head = shots.length > 0 && <DialInHead display={display} />;
  const header = (
    <View style={{ paddingTop: 2 }} onLayout={({ nativeEvent }) => setHeadTop(nativeEvent.layout.height)}>
      <View style={layout.stack}>{children}</View>
      {shots.length > 0 && (
        <View style={[layout.spread, { minHeight: TOUCH, alignContent: 'center' }]}>
          <Footnote
            style={{ flexGrow: 1, flexShrink: 1, flexBasis: forText(120) }}
            text={plural(
              { count: firstNumber + shots.length - 1 },
              { one: '# shot. Changed settings are tinted.', other: '# shots. Changed settings are tinted.' },
            )}
          />
          {shots.length > 1 && (
            <Button
              kind="plain"
              icon="swap-vertical"
              label={isNewestFirst ? t`Newest first` : t`Oldest first`}
              onPress={() => setNewestFirst(!isNewestFirst)}
            />
          )}
        </View>
      )}
    </View>
  );

  return (
    <View style={layout.fill}>
      <List
        data={isNewestFirst ? [...shots].reverse() : shots}
        keyExtractor={(shot) => shot.id}
        ListHeaderComponent={
          <>
            {header}
            {head}
          </>
        }
        onScroll={({ nativeEvent }) => setHeadPinned(nativeEvent.contentOffset.y > headTop)}
        renderItem={({ item, index }) => {
          const position = isNewestFirst ? shots.length - 1 - index : index;
          const above = shots[position + (isNewestFirst ? 1 : -1)];
          const startsDay = !above || localDayOf(above) !== localDayOf(item);
          return (
            <DialInRow
              shot={item}
              before={shots[position - 1]}
              number={firstNumber + position}
              isBest={item.id === bestId}
              caption={joinFacts(
                startsDay && formatRecentDay(localDayOf(item), display),
                namesGrinder && equipmentNameOf(item.grinderId, library?.grinders),
              )}
              changes={otherChanges(item, shots[position - 1], display, library)}
              display={display}
            />
          );
        }}
      />
      {/* The list's own sticky header can come too early, and cover what is above the table. */}
      {isHeadPinned && <View style={PINNED}>{head}</View>}
    </View>
  );
}
