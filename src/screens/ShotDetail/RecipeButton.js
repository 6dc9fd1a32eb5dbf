import { t } from '@lingui/core/macro';
import isEmpty from 'lodash/isEmpty';

import { Button } from '@/components/ui/Button';
import { openRecipeEditor } from '@/hooks/routes';
import { recipeFrom } from '@/redux/model/records/recipes';

/** @param {{ shot: import('@/redux/model/records/records').Shot }} props */
export const RecipeButton = ({ shot }) =>
  isEmpty(recipeFrom(shot)) ? null : (
    <Button
      icon="pencil-outline"
      label={t`Use as recipe`}
      onPress={() => openRecipeEditor({ bean: shot.beanId, shot: shot.id })}
    />
  );
