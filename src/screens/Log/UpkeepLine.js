import { t } from '@lingui/core/macro';
import maxBy from 'lodash/maxBy';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/theme/Icon';
import { layout } from '@/components/theme/layout';
import { TOUCH } from '@/components/theme/theme';
import { Footnote } from '@/components/ui/Footnote';
import { Tappable } from '@/components/ui/Tappable';
import { openItem } from '@/hooks/routes';
import { useAppSelector } from '@/hooks/useStore';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { useUpkeepQuery } from '@/redux/library/libraryApi';
import { listUpkeepCounts } from '@/redux/model/display/upkeepText';
import { joinFacts } from '@/redux/model/values/text';

/** The repeating event whose count is furthest along. */
export function UpkeepLine() {
  const today = useAppSelector((state) => state.today);
  const upkeep = useUpkeepQuery(undefined, useWhileFocused()).data;
  const next = maxBy(
    upkeep?.flatMap((each) => listUpkeepCounts(each.event, today).map((count) => ({ ...each, ...count }))),
    'share',
  );
  if (!next) return null;
  const { kind, item, event, text } = next;
  return (
    <Tappable onPress={() => openItem({ kind, id: item.id })} style={[layout.row, styles.line]}>
      <Icon name="refresh" size={18} />
      <Footnote text={joinFacts(t`${{ equipment: item.name }}: ${{ event: event.name }}`, text)} style={layout.fill} />
      <Icon name="chevron-right" size={20} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ line: { minHeight: TOUCH, marginVertical: -12, paddingLeft: 14, paddingRight: 7 } });
