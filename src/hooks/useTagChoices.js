import sortBy from 'lodash/sortBy';

import { useRecentTagIdsQuery } from '@/redux/changes/tagsApi';
import { useLibraryQuery } from '@/redux/library/libraryApi';
import { isInEditor } from '@/redux/model/records/preferences';
import { tagFieldOf } from '@/redux/model/records/tags';
import { useAppSelector } from './useStore';
import { useTagAdder } from './useTagAdder';

/**
 * What a TagField needs: the tags of a type, the one that was used last first.
 * @param {import('@/redux/model/records/records').TagType} type
 */
export function useTagChoices(type) {
  const all = (useLibraryQuery().data?.tags ?? []).filter((tag) => tag.type === type);
  const { data: recentIds, isLoading } = useRecentTagIdsQuery(type, { skip: all.length === 0 });
  const places = new Map(recentIds?.map((id, place) => [id, place]));
  return {
    type,
    tags: sortBy(all, ({ id }) => places.get(id) ?? Infinity),
    isOrdered: !isLoading,
    isHidden: useAppSelector(({ preferences }) => !isInEditor(tagFieldOf(type), preferences.editorFields)),
    adder: useTagAdder(),
  };
}
