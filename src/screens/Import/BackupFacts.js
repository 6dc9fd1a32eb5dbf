import { t } from '@lingui/core/macro';

import { Facts } from '@/components/ui/Facts';
import { useDisplay } from '@/hooks/useDisplay';
import { formatInstant } from '@/redux/model/display/dateText';
import { formatCount } from '@/redux/model/values/text';

/**
 * @param {object} props
 * @param {import('@/redux/model/readers/backupReader').BackupFacts} props.backup
 * @param {import('@/redux/model/readers/plan/outcome').Outcome} props.outcome
 */
export function BackupFacts({ backup: { createdAt, schemaVersion, isKnownSchema, checksum }, outcome }) {
  const display = useDisplay();
  const conflicts = outcome.conflicts.length + outcome.changedOnBoth + outcome.keptNewer;
  return (
    <Facts
      least={150}
      facts={[
        [t`Created`, createdAt && formatInstant(createdAt, display)],
        [
          t`Schema version`,
          isKnownSchema
            ? `${schemaVersion}`
            : schemaVersion === null
              ? t`Unknown (no number)`
              : t`Unknown (${schemaVersion})`,
        ],
        [t`Checksum`, { valid: t`Valid`, invalid: t`Does not match`, missing: t`Missing` }[checksum]],
        [t`Conflicts`, conflicts > 0 ? formatCount(conflicts) : t`None`],
      ]}
    />
  );
}
