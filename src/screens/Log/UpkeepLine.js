import { t } from '@lingui/core/macro';
import maxBy from 'lodash/maxBy';

import { openItem } from '@/hooks/routes';
import { useAppSelector } from '@/hooks/useStore';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { useUpkeepQuery } from '@/redux/library/libraryApi';
import { listUpkeepCounts } from '@/redux/model/display/upkeepText';
import { joinFacts } from '@/redux/model/values/text';
import { QuietLine } from './QuietLine';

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
    <QuietLine
      icon="refresh"
      text={joinFacts(t`${{ equipment: item.name }}: ${{ event: event.name }}`, text)}
      onPress={() => openItem({ kind, id: item.id })}
    />
  );
}
