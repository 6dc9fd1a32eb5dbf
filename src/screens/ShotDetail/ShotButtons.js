import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/theme/Icon';
import { layout } from '@/components/theme/layout';
import { useColors } from '@/components/theme/theme';
import { Announced } from '@/components/ui/Announced';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { Text } from '@/components/ui/Text';
import { goBack, openShotEditor } from '@/hooks/routes';
import { useAppSelector } from '@/hooks/useStore';

/**
 * Shot detail's footer. After Save it says so, and Done covers the whole place that Save had.
 * @param {{ id: string, isJustSaved?: boolean }} props
 */
export function ShotButtons({ id, isJustSaved }) {
  const colors = useColors();
  const hasUnsavedNote = useAppSelector((state) => id in state.unsavedNotes);
  const edit = { label: t`Edit`, onPress: () => openShotEditor({ edit: id }) };
  const duplicate = { label: t`Duplicate`, onPress: () => openShotEditor({ copy: id }) };
  if (!isJustSaved) {
    return (
      <Columns least={60} gap={8}>
        <Button grows {...edit} />
        <Button grows kind="main" {...duplicate} />
      </Columns>
    );
  }
  return (
    <>
      <View style={[layout.wrap, styles.links]}>
        {!hasUnsavedNote && (
          <Announced text={t`Saved`} style={[layout.row, styles.saved]}>
            <Icon name="check" size={20} color={colors.ink} />
            <Text variant="strong">{t`Saved`}</Text>
          </Announced>
        )}
        <Button kind="plain" {...edit} />
        <Button kind="plain" {...duplicate} />
      </View>
      <Button kind="main" label={t`Done`} onPress={goBack} />
    </>
  );
}

const styles = StyleSheet.create({
  // The links' own padding is the room around them.
  links: { alignItems: 'center', justifyContent: 'flex-end', gap: 0, marginVertical: -8, marginRight: -12 },
  saved: { flexGrow: 1, gap: 6, paddingVertical: 8 },
});
