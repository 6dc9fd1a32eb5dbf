import { t } from '@lingui/core/macro';

import { Picker } from '@/components/fields/Picker';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { chooseLanguage } from '@/redux/app/localeSlices';
import { LANGUAGES } from '@/redux/model/records/preferences';

const OF_DEVICE = 'device';

export function LanguagePicker() {
  const dispatch = useAppDispatch();
  const language = useAppSelector((state) => state.preferences.language) ?? OF_DEVICE;
  const options = [
    { value: OF_DEVICE, label: t`Same as the device` },
    ...Object.entries(LANGUAGES).map(([value, label]) => ({ value, label })),
  ];
  return (
    <Picker
      label={t`Language`}
      listOptions={() => options}
      chosen={options.find(({ value }) => value === language)}
      onChange={(value) => dispatch(chooseLanguage(value === OF_DEVICE ? null : value))}
    />
  );
}
