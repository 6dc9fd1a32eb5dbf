import { t } from '@lingui/core/macro';

import { openRecipeEditor } from '@/hooks/routes';
import { listRecipeFigures } from '@/redux/model/display/bagRecipe';
import { hasRecipe } from '@/redux/model/records/recipes';
import { LabelRow } from './LabelRow';

/** @param {{ bean: import('@/redux/model/records/records').Bean, display: import('@/redux/model/display/format').Display, style?: Parameters<typeof LabelRow>[0]['style'] }} props */
export const RecipeRow = ({ bean, display, style }) => (
  <LabelRow
    caption={t`Recipe`}
    figures={listRecipeFigures(bean, display)}
    instead={hasRecipe(bean) ? undefined : t`Not set`}
    detail={bean.recipeText}
    style={style}
    onPress={() => openRecipeEditor({ bean: bean.id })}
  />
);
