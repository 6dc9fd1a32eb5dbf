import { plural, t } from '@lingui/core/macro';

import { formatInstant } from '@/redux/model/display/dateText';
import { joinFacts } from '@/redux/model/values/text';
import { useLastBackupQuery } from '@/redux/transfer/export/lastBackup';
import { useDisplay } from './useDisplay';
import { useWhileFocused } from './useWhileFocused';

/** "Last backup: Today, 07:10 · 3 shots since", or null while that is unknown. */
export function useLastBackupLine() {
  const display = useDisplay();
  const { data, error } = useLastBackupQuery(undefined, useWhileFocused());
  if (!data || error) return null;
  if (!data.createdAt) return t`No backup exported yet`;
  return joinFacts(
    t`Last backup: ${{ when: formatInstant(data.createdAt, display) }}`,
    plural({ count: data.shotsSince }, { one: '# shot since', other: '# shots since' }),
  );
}
