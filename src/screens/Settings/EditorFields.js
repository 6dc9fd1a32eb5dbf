import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { LinkRow, SwitchRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { preferencesChanged } from '@/redux/app/preferencesSlice';
import { HIDEABLE } from '@/redux/model/records/fields';
import { isInEditor } from '@/redux/model/records/preferences';

/** Which of the optional fields the shot editor shows. */
export function EditorFields() {
  const dispatch = useAppDispatch();
  const editorFields = useAppSelector((state) => state.preferences.editorFields);
  const [isOpen, setOpen] = useState(false);
  const shown = HIDEABLE.filter((field) => isInEditor(field, editorFields));
  const close = () => setOpen(false);
  return (
    <>
      <Card>
        <LinkRow
          icon="pencil-outline"
          title={t`Fields in the editor`}
          detail={shown.map(({ label }) => label()).join(', ') || t`No optional fields`}
          onPress={() => setOpen(true)}
        />
      </Card>
      {isOpen && (
        <Sheet
          title={t`Fields in the editor`}
          onDismiss={close}
          footer={<Button kind="filled" label={t`Done`} onPress={close} />}
        >
          <Footnote
            text={t`A hidden field still appears on shots that have a value for it, but is not carried over to new shots.`}
          />
          <Card>
            {HIDEABLE.map((field) => (
              <SwitchRow
                key={field.key}
                title={field.label()}
                value={shown.includes(field)}
                onChange={(isOn) =>
                  dispatch(preferencesChanged({ editorFields: { ...editorFields, [field.key]: isOn } }))
                }
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
