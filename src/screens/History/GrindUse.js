import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { Footnote } from '@/components/ui/Footnote';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { useGrindUseQuery } from '@/redux/history/historyApi';
import { useLibraryQuery } from '@/redux/library/libraryApi';
import { describeGrindUse } from '@/redux/model/display/grindUse';
import { equipmentNameOf } from '@/redux/model/display/itemText';
import { describeError } from '@/redux/model/problems/errors';

/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */

/**
 * A cell of the opened summary: the settings that each grinder had.
 * @param {{ filter: HistoryFilter }} props
 */
export function GrindUse({ filter }) {
  const grinders = useLibraryQuery().data?.grinders;
  const { data, error } = useGrindUseQuery(filter, useWhileFocused());
  if (error) return <Notice isError text={describeError(error)} />;
  return (
    <View style={[layout.stack, { paddingHorizontal: 14, paddingVertical: 10 }]}>
      <Text variant="caption">{t`Grind settings`}</Text>
      {data?.length === 0 && <Footnote text={t`None recorded for these shots.`} />}
      {data?.map((use) => (
        <View key={use.grinderId} accessible>
          <Text variant="control">{equipmentNameOf(use.grinderId, grinders) ?? t`No grinder`}</Text>
          <Text variant="cell">{describeGrindUse(use)}</Text>
        </View>
      ))}
    </View>
  );
}
