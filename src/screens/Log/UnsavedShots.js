import { t } from '@lingui/core/macro';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { openShotEditor } from '@/hooks/routes';
import { useDisplay } from '@/hooks/useDisplay';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { formatInstant, formatPulledAt } from '@/redux/model/display/dateText';
import { formatWeights } from '@/redux/model/display/format';
import { chosenId, momentNow, readDraftForm } from '@/redux/model/records/shotDraft';
import { joinFacts } from '@/redux/model/values/text';
import { useDraftsQuery } from '@/redux/shots/editor/draftsApi';

/** Drafts that were open when the app was closed. */
export function UnsavedShots() {
  const display = useDisplay();
  const drafts = useDraftsQuery(undefined, useWhileFocused()).currentData;

  return drafts?.map(({ draft, edited }) => {
    const bean = display.bags?.get(chosenId({ draft, edited }, 'beanId') ?? '')?.name();
    const text = draft.isEdit
      ? joinFacts(
          t`Unsaved edit`,
          bean,
          edited && formatPulledAt(edited, display),
          edited && formatWeights(edited, display),
        )
      : joinFacts(
          t`Unsaved shot`,
          bean,
          formatInstant(draft.openedAt, display),
          formatWeights(readDraftForm({ draft, edited }, momentNow()).valid, display),
        );
    return (
      <Notice
        key={draft.id}
        text={text}
        action={<Button kind="plain" label={t`Resume`} onPress={() => openShotEditor({ draft: draft.id })} />}
      />
    );
  });
}
