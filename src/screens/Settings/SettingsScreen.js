import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { FieldFrame } from '@/components/fields/FieldFrame';
import { Card, Section } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { LinkRow } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useDisplay } from '@/hooks/useDisplay';
import { useAppDispatch } from '@/hooks/useStore';
import { preferencesChanged } from '@/redux/app/preferencesSlice';
import { formatValue } from '@/redux/model/display/format';
import { FIELD } from '@/redux/model/records/fields';
import { DECIMAL_CHOICES } from '@/redux/model/records/preferences';
import { withMarks } from '@/redux/model/values/numbers';
import { DataSection } from './DataSection';
import { EditorFields } from './EditorFields';
import { LanguagePicker } from './LanguagePicker';
import { ScaleSection } from './ScaleSection';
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
    <Screen title={t`Settings`}>
      <Section title={t`Display`}>
        <Card padded>
          <LanguagePicker />
          <FieldFrame label={t`Temperature unit`}>
            <Segments
              label={t`Temperature unit`}
              options={TEMP_UNITS}
              value={display.tempUnit}
              onChange={(tempUnit) => dispatch(preferencesChanged({ tempUnit }))}
            />
          </FieldFrame>
          <FieldFrame
            label={t`Decimal places`}
            hint={t`${{ exact: withMarks(18.25) }} g shows as ${{ example: formatValue(FIELD.doseG, 18.25, display) }}`}
          >
            <Segments
              label={t`Decimal places`}
              options={DECIMALS}
              value={display.decimals}
              onChange={(decimals) => dispatch(preferencesChanged({ decimals }))}
            />
          </FieldFrame>
        </Card>
        <EditorFields />
      </Section>
      <ScaleSection />
      <DataSection />

      <Section title={t`About`}>
        <Card>
          <LinkRow
            icon="message-outline"
            title={t`Feedback`}
            detail={t`Write to the developers`}
            onPress={() => router.push('/feedback')}
          />
        </Card>
        <Footnote
          text={t`Your log stays on this device. There is no account, advertising or tracking, and nothing is sent unless you send feedback.`}
        />
      </Section>
      <StorageNotices />
    </Screen>
  );
}
