import { t } from '@lingui/core/macro';

import { openRecipeEditor } from '@/hooks/routes';
import { listRecipeFigures } from '@/redux/model/display/bagRecipe';
import { hasRecipe } from '@/redux/model/records/recipes';
import { LabelRow } from './LabelRow';

/** @param {{ bean: import('@/redux/model/records/records').Bean, display: import('@/redux/model/display/format').Display }} props */
export const RecipeRow = ({ bean, display }) => (
  <LabelRow
    caption={t`Recipe`}
    figures={listRecipeFigures(bean, display)}
    detail={hasRecipe(bean) ? bean.recipeText : t`Not set`}
    onPress={() => openRecipeEditor({ bean: bean.id })}
  />
);
