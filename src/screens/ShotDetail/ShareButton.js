import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { JobStatus } from '@/components/ui/JobStatus';
import { SwitchRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useDisplay } from '@/hooks/useDisplay';
import { useAppDispatch } from '@/hooks/useStore';
import { toRecipeText } from '@/redux/model/formats/recipeText';
import { shareRecipe } from '@/redux/shots/shareRecipe';

/** @import { NamedShot } from '@/redux/model/records/records' */

/** @param {{ shot: NamedShot, onClose: () => void }} props */
function ShareSheet({ shot, onClose }) {
  const dispatch = useAppDispatch();
  const { run, error } = useAction('inline');
  const [withNote, setWithNote] = useState(false);
  const recipe = toRecipeText(shot, useDisplay(), withNote);
  const footer = (
    <>
      <JobStatus error={error && t`The recipe was not shared. ${{ cause: error }}`} />
      <Button
        kind="main"
        label={process.env.EXPO_OS === 'web' ? t`Copy recipe` : t`Share recipe`}
        onPress={() => run(() => dispatch(shareRecipe(recipe)).then(onClose))}
      />
    </>
  );
  return (
    <Sheet title={t`Recipe`} onDismiss={onClose} footer={footer}>
      <Card>
        <Text selectable style={{ padding: 14 }}>
          {recipe}
        </Text>
        {shot.notes && <SwitchRow title={t`Include the note`} value={withNote} onChange={setWithNote} />}
      </Card>
    </Sheet>
  );
}

/**
 * Opens a preview of the recipe, so that the user sees the text before sharing it.
 * @param {{ shot: NamedShot }} props
 */
export function ShareButton({ shot }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="tray-arrow-up" name={t`Share`} onPress={() => setOpen(true)} />
      {isOpen && <ShareSheet shot={shot} onClose={() => setOpen(false)} />}
    </>
  );
}
