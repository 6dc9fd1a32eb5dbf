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
import { Unloaded } from '@/components/ui/Unloaded';
import { addItemAction, openRecovery } from '@/hooks/routes';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { useLibraryQuery } from '@/redux/library/libraryApi';
import { nameSortKey } from '@/redux/model/values/text';
import { useBoardQuery } from '@/redux/shots/shotsApi';
import { ActiveBean } from './ActiveBean';
import { BackupNotice } from './BackupNotice';
import { BagCard } from './BagCard';
import { FreezerLine } from './FreezerLine';
import { UnsavedShots } from './UnsavedShots';
import { UpdateNotice } from './UpdateNotice';
import { UpkeepLine } from './UpkeepLine';

/** @import { Bean } from '@/redux/model/records/records' */
/** @import { BagLog } from './BagShots' */

const MOST_BAGS = 8;
const LEAST_CARD_WIDTH = 230;

/**
 * The bags on a tablet's board: every open one that is not wholly frozen or, of many, the active one and those used
 * lately. It is null where Log shows a single bag.
 * @param {{ bean: Bean, recentBags: Bean[], frozenIds: string[] } | null | undefined} log
 */
export function useBoard(log) {
  const isWide = useIsWide();
  const beans = useLibraryQuery().data?.beans ?? [];
  if (!isWide || !log) return null;
  const open = beans.filter(({ id, archived }) => !archived && !log.frozenIds.includes(id));
  const isComplete = open.length <= MOST_BAGS;
  const bags = isComplete ? open : uniqBy([log.bean, ...log.recentBags], 'id').slice(0, MOST_BAGS);
  return bags.length > 1 ? { beanIds: bags.map(({ id }) => id).sort(), isComplete } : null;
}

/**
 * The cards, sorted by name so that they keep their places from shot to shot.
 * @param {{ bags: BagLog[] }} props
 */
function Cards({ bags }) {
  const { forText } = useTextSize();
  const width = 2 * (usePaneWidth() + GUTTER);
  const mostPerRow = Math.floor((width + GUTTER) / (forText(LEAST_CARD_WIDTH) + GUTTER)) || 1;
  // Five bags stand as three and two, not as four and one.
  const perRow = Math.ceil(bags.length / Math.ceil(bags.length / mostPerRow));
  const sorted = sortBy(bags, ({ bean }) => nameSortKey(bean.name), 'bean.roastDate', 'bean.createdAt');
  return chunk(sorted, perRow).map((row) => (
    <View key={row[0].bean.id} style={styles.row}>
      {Array.from({ length: perRow }, (_, index) => (
        <View key={row[index]?.bean.id ?? index} style={layout.fill}>
          {row[index] && <BagCard log={row[index]} row={row} />}
        </View>
      ))}
    </View>
  ));
}

/**
 * Log on a tablet: the open bags side by side. The picker is there only to reach a bag that is not among them.
 * @param {{ beanIds: string[], isComplete: boolean, active: Bean }} props
 */
export function Board({ beanIds, isComplete, active }) {
  const query = useBoardQuery(beanIds, useWhileFocused());
  // Until a changed board is read, the earlier one shows, but without a bag that has left it.
  const bags = query.error ? undefined : query.data?.filter(({ bean }) => beanIds.includes(bean.id));
  const addBean = <Button kind="plain" icon="plus" {...addItemAction('beans', { forLog: 'yes' })} />;
  return (
    <Screen widens title={t`Log`} actions={isComplete && addBean}>
      <UpdateNotice />
      <UnsavedShots />
      {!isComplete && <ActiveBean bean={active} recentBags={[]} />}
      {bags ? <Cards bags={bags} /> : <Unloaded query={query} onOpenRecovery={openRecovery} />}
      {bags && <BackupNotice />}
      {bags && <FreezerLine />}
      {bags && <UpkeepLine />}
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: GUTTER } });
