import { t } from '@lingui/core/macro';
import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { useTextSize } from '@/components/theme/textSize';
import { GUTTER, useIsWide } from '@/components/theme/theme';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { usePaneWidth } from '@/components/ui/Panes';
import { Heading } from '@/components/ui/Text';
import { openShotEditor } from '@/hooks/routes';
import { useDisplay } from '@/hooks/useDisplay';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { useLibraryQuery } from '@/redux/library/libraryApi';
import { describeBagNow } from '@/redux/model/display/doseText';
import { joinFacts } from '@/redux/model/values/text';
import { useLogQuery } from '@/redux/shots/shotsApi';
import { BagShots } from './BagShots';

/** @import { Bean } from '@/redux/model/records/records' */
/** @import { BagLog } from './BagShots' */

const MOST_BAGS = 6;
const LEAST_WIDTH = 350;

/** @param {{ bean: Bean, isActive: boolean }} props */
function Bag({ bean, isActive }) {
  const display = useDisplay();
  const log = useLogQuery(bean.id, useWhileFocused()).data;
  if (log?.bean.id !== bean.id) return null;
  const name = display.bags?.get(bean.id)?.name() ?? bean.name;
  return (
    <View role="region" aria-label={name} style={layout.stack}>
      <View>
        <Heading variant="title">{name}</Heading>
        <Footnote text={joinFacts(bean.roaster, describeBagNow(bean, log, display))} />
      </View>
      <Button
        kind={isActive ? 'filled' : undefined}
        icon="plus"
        label={t`New shot`}
        name={t`New shot of ${name}`}
        onPress={() => openShotEditor({ bean: bean.id })}
      />
      <BagShots log={log} display={display} />
    </View>
  );
}

/**
 * The bags that a tablet shows: every open one or, of many, the active one and those used lately.
 * @param {BagLog | null | undefined} log
 */
export function useOpenBags(log) {
  const isWide = useIsWide();
  const open = useLibraryQuery().data?.beans.filter(({ archived }) => !archived) ?? [];
  if (!isWide || !log) return [];
  return sortBy(open.length <= MOST_BAGS ? open : uniqBy([log.bean, ...log.recentBags], 'id'), 'name', 'roastDate');
}

/**
 * Side by side, each with its own New shot.
 * @param {{ bags: Bean[], activeId: string }} props
 */
export function OpenBags({ bags, activeId }) {
  const { forText } = useTextSize();
  const perRow = Math.min(Math.floor((2 * usePaneWidth()) / forText(LEAST_WIDTH)) || 1, bags.length);
  return chunk(bags, perRow).map((row) => (
    <View key={row[0].id} style={styles.row}>
      {Array.from({ length: perRow }, (_, index) => (
        <View key={row[index]?.id ?? index} style={layout.fill}>
          {row[index] && <Bag bean={row[index]} isActive={row[index].id === activeId} />}
        </View>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 1.5 * GUTTER, paddingBottom: 8 } });
