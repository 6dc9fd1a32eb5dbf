import { useLastBackupQuery } from '../redux/backup/lastBackup';
import { formatInstant } from '../redux/model/dateText';
import { countOf, joinFacts } from '../redux/model/text';
import { useDisplay } from './useDisplay';
import { useWhileFocused } from './useWhileFocused';

/** "Last backup: Today, 07:10 · 3 shots since", or null while that is unknown. */
export function useLastBackupLine() {
  const display = useDisplay();
  const { data, error } = useLastBackupQuery(undefined, useWhileFocused());
  if (!data || error) return null;
  if (!data.createdAt) return 'No backup exported yet';
  return joinFacts(
    `Last backup: ${formatInstant(data.createdAt, display)}`,
    `${countOf(data.shotsSince, 'shot')} since`,
  );
}
