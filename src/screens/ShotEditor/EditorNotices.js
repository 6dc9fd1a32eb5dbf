import { t } from '@lingui/core/macro';

import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { Notice } from '@/components/ui/Notice';
import { useDisplay } from '@/hooks/useDisplay';
import { useAppDispatch } from '@/hooks/useStore';
import { formatInstant, formatPulledAt } from '@/redux/model/display/dateText';
import { localDayOf } from '@/redux/model/values/time';
import { dateNow } from '@/redux/shots/editor/editDraft';

/** @import { Editor } from '@/redux/shots/editor/editorSlice' */
/** @import { Form } from './useShotForm' */

/**
 * What the user has to know before saving.
 * @param {{ editor: Editor, form: Form }} props
 */
export function EditorNotices({ editor: { draft, edited, isRestored, isRedirected }, form: { values, valid } }) {
  const dispatch = useAppDispatch();
  const display = useDisplay();
  const isOtherDay = valid.pulledAt !== null && localDayOf(valid) !== display.today;
  const losesMark = edited?.isPersonalBest && values.beanId !== edited.beanId && !values.isPersonalBest;
  return (
    <>
      {isOtherDay && (
        <Notice
          text={t`Dated ${{ when: formatPulledAt(valid, display) }}`}
          action={!edited && <Button kind="plain" label={t`Set to now`} onPress={() => dispatch(dateNow())} />}
        />
      )}
      {isRestored && (
        <Footnote text={t`Restored your unsaved entries from ${{ when: formatInstant(draft.openedAt, display) }}.`} />
      )}
      {isRedirected && !('beanId' in draft.changes) && (
        <Notice
          text={
            values.beanId
              ? t`That shot’s bag is archived, so this shot uses the open bag.`
              : t`That shot’s bag is archived. Choose the bean for this one.`
          }
        />
      )}
      {losesMark && <Notice text={t`Moving this shot to another bean clears its personal best mark.`} />}
    </>
  );
}
