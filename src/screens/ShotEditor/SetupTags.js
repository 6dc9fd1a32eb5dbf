import { memo } from 'react';

import { TagField } from '@/components/fields/TagField';
import { useAppDispatch } from '@/hooks/useStore';
import { useTagChoices } from '@/hooks/useTagChoices';
import { chooseTag } from '@/redux/shots/editor/editDraft';

/** @param {{ value: string | null }} props */
function SetupTagField({ value }) {
  const dispatch = useAppDispatch();
  return <TagField {...useTagChoices('setup')} value={value} onToggle={(id, isOn) => dispatch(chooseTag(id, isOn))} />;
}

/** A keystroke elsewhere in the form does not redraw these. */
export const SetupTags = memo(SetupTagField);
