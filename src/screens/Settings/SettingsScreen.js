import { router } from 'expo-router';

import { Card, Section } from '../../components/Card';
import { FieldFrame } from '../../components/FieldFrame';
import { LinkRow } from '../../components/Rows';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useDisplay } from '../../hooks/useDisplay';
import { useAppDispatch } from '../../hooks/useStore';
import { FIELD } from '../../redux/model/fields';
import { formatValue } from '../../redux/model/format';
import { DECIMAL_CHOICES } from '../../redux/model/preferences';
import { preferencesChanged } from '../../redux/preferences/preferencesSlice';
import { DataSection } from './DataSection';
import { StorageNotices } from './StorageNotices';

/** @type {{ value: 'C' | 'F', label: string }[]} */
const TEMP_UNITS = [
  { value: 'C', label: '°C' },
  { value: 'F', label: '°F' },
];

const DECIMALS = DECIMAL_CHOICES.map((value) => ({ value, label: String(value) }));

export default function SettingsScreen() {
  const dispatch = useAppDispatch();
  const display = useDisplay();
  return (
    <Screen kind="tab" title="Settings">
      <Section title="Numbers">
        <Card padded>
          <FieldFrame label="Temperature unit">
            <Segments
              label="Temperature unit"
              options={TEMP_UNITS}
              value={display.tempUnit}
              onChange={(tempUnit) => dispatch(preferencesChanged({ tempUnit }))}
            />
          </FieldFrame>
          <FieldFrame label="Decimal places" hint={`18.25 g shows as ${formatValue(FIELD.doseG, 18.25, display)}`}>
            <Segments
              label="Decimal places"
              options={DECIMALS}
              value={display.decimals}
              onChange={(decimals) => dispatch(preferencesChanged({ decimals }))}
            />
          </FieldFrame>
        </Card>
      </Section>
      <DataSection />

      <Section title="About">
        <Card>
          <LinkRow
            icon="message-outline"
            title="Feedback"
            detail="Write to the makers of the app"
            onPress={() => router.push('/feedback')}
          />
        </Card>
        <Text variant="small" tone="muted">
          Your log stays on this device. There is no account, advertising or tracking, and nothing is sent unless you
          send feedback.
        </Text>
      </Section>
      <StorageNotices />
    </Screen>
  );
}
