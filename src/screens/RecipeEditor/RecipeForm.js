import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { RecipeInputs } from '@/components/fields/RecipeInputs';
import { layout } from '@/components/theme/layout';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { Notice } from '@/components/ui/Notice';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { Heading } from '@/components/ui/Text';
import { goBack } from '@/hooks/routes';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDisplay } from '@/hooks/useDisplay';
import { useForm } from '@/hooks/useForm';
import { useItemDraft } from '@/hooks/useItemDraft';
import { useAppDispatch } from '@/hooks/useStore';
import { toastShown } from '@/redux/app/toastSlice';
import { libraryApi } from '@/redux/library/libraryApi';
import { listRecipeFigures } from '@/redux/model/display/bagRecipe';
import { bagNameOf } from '@/redux/model/display/itemText';
import { RECIPE_KEYS } from '@/redux/model/records/fields';
import { hasRecipe, recipeFrom } from '@/redux/model/records/recipes';
import { joinFacts } from '@/redux/model/values/text';

/** @import { FormValues } from '@/redux/model/records/form' */
/** @import { Bean, Shot } from '@/redux/model/records/records' */

const CLEARED = Object.fromEntries(RECIPE_KEYS.map((key) => [key, '']));

/** @param {{ bean: Bean, shot: Shot | null, draft: { id: string, changes: FormValues } }} props */
export function RecipeForm({ bean, shot, draft }) {
  const dispatch = useAppDispatch();
  const display = useDisplay();
  const { changesState, discard } = useItemDraft(draft);
  const form = useForm('beans', { ...bean, ...(shot && recipeFrom(shot)) }, changesState);
  const guard = useDiscardGuard(form.isChanged, discard);
  const [isRestored] = useState(form.isChanged);
  const [replaced] = useState(shot && joinFacts(...listRecipeFigures(bean, display)));
  const { run, error } = useAction('inline');

  const save = () =>
    run(async () => {
      const item = form.submit();
      if (!item) return;
      await dispatch(libraryApi.endpoints.saveItem.initiate({ kind: 'beans', item, draftId: draft.id })).unwrap();
      // Shot detail is scrolled down to its button, where nothing would show the change.
      if (shot) dispatch(toastShown(t`Recipe saved`));
      guard.leave(goBack);
    });

  return (
    <Screen onCancel={goBack} title={t`Recipe`} footer={<SaveBar failure={error ?? form.blocker} onSave={save} />}>
      <View style={layout.tight}>
        <Heading>{bagNameOf({ beanId: bean.id, beanName: bean.name }, display)}</Heading>
        <Footnote text={t`Every field is optional. The recipe carries over to the next bag.`} />
      </View>
      {isRestored && <Footnote text={t`Your unsaved entries were restored.`} />}
      {replaced ? <Notice text={`${t`Saving replaces the current recipe:`}\n${replaced}`} /> : null}
      <RecipeInputs recipe={form.valid} field={form.field} onChange={form.change} />
      {!shot && hasRecipe(form.valid) && (
        <Button kind="plain" icon="close" label={t`Clear recipe`} onPress={() => form.change(CLEARED)} />
      )}
      {guard.dialog}
    </Screen>
  );
}
