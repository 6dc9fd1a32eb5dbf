import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { describeTag, describeTagType } from '@/redux/model/display/tagText';
import { FIELD } from '@/redux/model/records/fields';
import { TAG_TYPES } from '@/redux/model/records/tags';
import { TagNames, useTagNames } from './TagNames';

/** @param {{ adder: import('./TagNames').TagAdder, onAdded: (id: string) => void, onDismiss: () => void }} props */
export function NewTagSheet({ adder, onAdded, onDismiss }) {
  const [type, setType] = useState(TAG_TYPES[0]);
  const typed = useTagNames(type, adder, ([id]) => onAdded(id));
  const footer = (
    <Button kind="main" label={t`Add`} disabled={typed.names.length === 0} busy={adder.isBusy} onPress={typed.submit} />
  );
  return (
    <Sheet title={t`Add tag`} onDismiss={onDismiss} footer={footer}>
      <Segments
        label={FIELD.type.label()}
        options={TAG_TYPES.map((value) => ({ value, label: describeTag({ type: value, archived: false }) }))}
        value={type}
        onChange={setType}
      />
      <TagNames autoFocus typed={typed} />
      <Footnote text={describeTagType(type)} />
    </Sheet>
  );
}
