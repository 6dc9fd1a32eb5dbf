import { t } from '@lingui/core/macro';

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
 * Shot detail's footer. After Save it says so, and Done takes the place that Save had.
 * @param {{ id: string, isJustSaved?: boolean }} props
 */
export function ShotButtons({ id, isJustSaved }) {
  const colors = useColors();
  const hasUnsavedNote = useAppSelector((state) => id in state.unsavedNotes);
  return (
    <>
      {isJustSaved && !hasUnsavedNote && (
        <Announced text={t`Saved`} style={[layout.row, { justifyContent: 'center' }]}>
          <Icon name="check" size={20} color={colors.accent} />
          <Text variant="strong" tone="accent">{t`Saved`}</Text>
        </Announced>
      )}
      <Columns least={60} gap={8}>
        <Button grows label={t`Edit`} onPress={() => openShotEditor({ edit: id })} />
        <Button
          grows
          kind={isJustSaved ? 'outlined' : 'main'}
          label={t`Duplicate`}
          onPress={() => openShotEditor({ copy: id })}
        />
        {isJustSaved && <Button grows kind="main" label={t`Done`} onPress={goBack} />}
      </Columns>
    </>
  );
}
