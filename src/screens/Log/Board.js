import { t } from '@lingui/core/macro';
import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { useTextSize } from '@/components/theme/textSize';
import { GUTTER, useIsWide } from '@/components/theme/theme';
import { Button } from '@/components/ui/Button';
import { usePaneWidth } from '@/components/ui/Panes';
import { Screen } from '@/components/ui/Screen';
import { addItemAction } from '@/hooks/routes';
import { useLibraryQuery } from '@/redux/library/libraryApi';
import { nameSortKey } from '@/redux/model/values/text';
import { ActiveBean } from './ActiveBean';
import { BackupNotice } from './BackupNotice';
import { BagCard } from './BagCard';
import { UnsavedShots } from './UnsavedShots';
import { UpdateNotice } from './UpdateNotice';
import { UpkeepLine } from './UpkeepLine';

/** @import { Bean } from '@/redux/model/records/records' */
/** @import { BagLog } from './BagShots' */

const MOST_BAGS = 8;
const LEAST_CARD_WIDTH = 230;

/**
 * The bags on a tablet's board: every open one or, of many, the active one and those used lately. They are sorted by
 * name, so that they keep their places from shot to shot. It is null where Log shows a single bag.
 * @param {BagLog | null | undefined} log
 */
export function useBoard(log) {
  const isWide = useIsWide();
  const open = useLibraryQuery().data?.beans.filter(({ archived }) => !archived) ?? [];
  if (!isWide || !log) return null;
  const isComplete = open.length <= MOST_BAGS;
  const bags = isComplete ? open : uniqBy([log.bean, ...log.recentBags], 'id').slice(0, MOST_BAGS);
  return bags.length > 1 ? { bags: sortBy(bags, ({ name }) => nameSortKey(name), 'roastDate'), isComplete } : null;
}

/**
 * Log on a tablet: the open bags side by side. The picker is there only to reach a bag that is not among them.
 * @param {{ bags: Bean[], isComplete: boolean, active: Bean }} props
 */
export function Board({ bags, isComplete, active }) {
  const { forText } = useTextSize();
  const width = 2 * (usePaneWidth() + GUTTER);
  const mostPerRow = Math.floor((width + GUTTER) / (forText(LEAST_CARD_WIDTH) + GUTTER)) || 1;
  // Five bags stand as three and two, not as four and one.
  const perRow = Math.ceil(bags.length / Math.ceil(bags.length / mostPerRow));
  const addBean = <Button kind="plain" icon="plus" {...addItemAction('beans', { forLog: 'yes' })} />;
  return (
    <Screen widens title={t`Log`} actions={isComplete && addBean}>
      <UpdateNotice />
      <UnsavedShots />
      <BackupNotice />
      {!isComplete && <ActiveBean bean={active} recentBags={[]} />}
      {chunk(bags, perRow).map((row) => (
        <View key={row[0].id} style={styles.row}>
          {Array.from({ length: perRow }, (_, index) => (
            <View key={row[index]?.id ?? index} style={layout.fill}>
              {row[index] && <BagCard bean={row[index]} />}
            </View>
          ))}
        </View>
      ))}
      <UpkeepLine />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: GUTTER } });
