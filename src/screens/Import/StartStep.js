import { View } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';

const KINDS = [
  ['A backup from this app', 'The .json file that Export writes'],
  ['A Beanconqueror backup', 'The .zip as that app exports it'],
  ['A spreadsheet', 'Saved as CSV UTF-8, with a row for each shot'],
];

export const StartStep = () => (
  <>
    <EmptyState
      icon="tray-arrow-down"
      title="Bring a log"
      text="You see what the file holds before anything changes."
    />
    <Card>
      {KINDS.map(([title, detail]) => (
        <View key={title} accessible style={{ paddingHorizontal: 14, paddingVertical: 10 }}>
          <Text variant="strong">{title}</Text>
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        </View>
      ))}
    </Card>
  </>
);
