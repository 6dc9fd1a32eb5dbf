import { t } from '@lingui/core/macro';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { Icon } from '@/components/theme/Icon';
import { layout } from '@/components/theme/layout';
import { useColors } from '@/components/theme/theme';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { formatDay, formatWallClock } from '@/redux/model/display/dateText';
import { deviceFormats } from '@/redux/model/values/deviceFormats';
import { fromWallClock, wallClockOf } from '@/redux/model/values/time';
import { useFieldBox } from './FieldFrame';

/** @typedef {{ label: string, value: string, withTime?: boolean, onChange: (value: string) => void }} DateInputProps */

/**
 * Android has no picker for both, so the time follows the date. Cancelling either changes nothing.
 * @param {Date} value
 * @param {boolean | undefined} withTime
 * @param {(date: Date) => void} onPicked
 */
function pickOnAndroid(value, withTime, onPicked) {
  const { firstWeekday, uses24HourClock: is24Hour } = deviceFormats();
  const buttons = { positiveButton: { label: t`Done` }, negativeButton: { label: t`Cancel` } };
  DateTimePickerAndroid.open({
    ...buttons,
    value,
    firstDayOfWeek: /** @type {0} */ (firstWeekday),
    mode: 'date',
    onValueChange: (_, day) =>
      withTime
        ? DateTimePickerAndroid.open({
            ...buttons,
            value: day,
            mode: 'time',
            is24Hour,
            onValueChange: (__, time) => onPicked(time),
          })
        : onPicked(day),
  });
}

/** The app's language, with the phone's clock. A locale alone would bring its region's usual clock. */
function iosCalendarLocale() {
  const { dateLocale, uses24HourClock } = deviceFormats();
  return `${dateLocale}-u-hc-${uses24HourClock ? 'h23' : 'h12'}`;
}

/** @param {DateInputProps} props */
export function DateInput({ label, value, withTime, onChange }) {
  const styles = useFieldBox();
  const colors = useColors();
  const [picked, setPicked] = useState(/** @type {Date | null} */ (null));
  const shown = value ? (withTime ? formatWallClock : formatDay)(value) : t`Not set`;

  const accept = (/** @type {Date} */ date) => {
    setPicked(null);
    onChange(wallClockOf({ pulledAt: date.toISOString(), utcOffsetMinutes: null }).slice(0, withTime ? 16 : 10));
  };
  const open = () => {
    Keyboard.dismiss();
    const start = value ? new Date(fromWallClock(withTime ? value : `${value}T12:00`).pulledAt) : new Date();
    if (Platform.OS === 'android') pickOnAndroid(start, withTime, accept);
    else setPicked(start);
  };

  return (
    <>
      <Tappable aria-label={`${label}: ${shown}`} onPress={open} style={styles.value}>
        <Text tone={value ? 'ink' : 'muted'} style={layout.fill}>
          {shown}
        </Text>
        <Icon name="calendar-blank-outline" />
      </Tappable>
      {picked && (
        <Sheet
          title={label}
          onDismiss={() => setPicked(null)}
          footer={<Button kind="main" label={t`Done`} onPress={() => accept(picked)} />}
        >
          <DateTimePicker
            value={picked}
            mode={withTime ? 'datetime' : 'date'}
            display="inline"
            locale={iosCalendarLocale()}
            accentColor={colors.accent}
            onValueChange={(_, date) => setPicked(date)}
          />
        </Sheet>
      )}
    </>
  );
}
