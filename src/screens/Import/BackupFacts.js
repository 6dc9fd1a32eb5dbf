import { Facts } from '../../components/Facts';
import { useDisplay } from '../../hooks/useDisplay';
import { formatInstant } from '../../redux/model/dateText';
import { formatCount } from '../../redux/model/text';

const CHECKSUMS = { valid: 'Valid', invalid: 'Does not match', missing: 'Missing' };

/**
 * @param {object} props
 * @param {import('../../redux/model/importing/backupReader').BackupFacts} props.backup
 * @param {import('../../redux/model/importing/plan').Outcome} props.outcome
 */
export function BackupFacts({ backup: { createdAt, schemaVersion, isKnownSchema, checksum }, outcome }) {
  const display = useDisplay();
  const conflicts = outcome.conflicts.length + outcome.keptNewer;
  return (
    <Facts
      least={150}
      facts={[
        ['Created', createdAt && formatInstant(createdAt, display)],
        ['Schema version', isKnownSchema ? `${schemaVersion}` : `Unknown (${schemaVersion ?? 'no number'})`],
        ['Checksum', CHECKSUMS[checksum]],
        ['Conflicts', conflicts > 0 ? formatCount(conflicts) : 'None'],
      ]}
    />
  );
}
