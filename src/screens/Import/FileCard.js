import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { layout } from '../../components/layout';
import { Heading, Text } from '../../components/Text';
import { useDisplay } from '../../hooks/useDisplay';
import { formatInstant } from '../../redux/model/dateText';
import { formatCount } from '../../redux/model/text';

const SOURCES = { backup: 'Backup from this app', beanconqueror: 'Beanconqueror backup', csv: 'Table of shots' };
const CHECKSUMS = { valid: 'Valid', invalid: 'Does not match', missing: 'Missing' };

/** @param {{ preview: import('../../redux/importing/importThunks').Preview }} props */
export function FileCard({ preview: { name, source, backup, merge } }) {
  const display = useDisplay();
  const { conflicts, keptNewer } = merge.outcome;
  return (
    <Card>
      <View style={[layout.tight, { padding: 14 }]}>
        <Text variant="caption">{SOURCES[source]}</Text>
        <Heading>{name}</Heading>
      </View>
      {backup && (
        <Facts
          least={150}
          facts={[
            ['Created', backup.createdAt && formatInstant(backup.createdAt, display)],
            [
              'Schema version',
              backup.isKnownSchema ? `${backup.schemaVersion}` : `Unknown (${backup.schemaVersion ?? 'no number'})`,
            ],
            ['Checksum', CHECKSUMS[backup.checksum]],
            ['Conflicts', conflicts.length + keptNewer > 0 ? formatCount(conflicts.length + keptNewer) : 'None'],
          ]}
        />
      )}
    </Card>
  );
}
