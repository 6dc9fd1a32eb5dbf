import { t } from '@lingui/core/macro';

import { TagField } from '@/components/fields/TagField';
import { useAppDispatch } from '@/hooks/useStore';
import { useTagChoices } from '@/hooks/useTagChoices';
import { toastShown } from '@/redux/app/toastSlice';
import { tagsApi } from '@/redux/changes/tagsApi';
import { describeError } from '@/redux/model/problems/errors';

/**
 * Each tap is saved at once, like a rating.
 * @param {{ shot: import('@/redux/model/records/records').Shot }} props
 */
export function TasteTags({ shot }) {
  const dispatch = useAppDispatch();
  /** @param {string} tagId @param {boolean} isOn */
  async function toggle(tagId, isOn) {
    const { error } = await dispatch(
      tagsApi.endpoints.tagShot.initiate({ shotId: shot.id, tagId, isOn }, { track: false }),
    );
    if (error) dispatch(toastShown(t`Not saved. ${{ cause: describeError(error) }}`));
  }
  return (
    <TagField
      {...useTagChoices('taste')}
      value={shot.tasteTagIds}
      onToggle={toggle}
      style={{ paddingHorizontal: 14, paddingVertical: 2 }}
    />
  );
}
