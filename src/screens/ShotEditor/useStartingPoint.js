import { useMemo } from 'react';

import { blankRecord } from '@/redux/model/records/fields';
import { useCarryOverQuery, useShotQuery } from '@/redux/shots/shotsApi';

/**
 * The record that the form starts from: the shot to edit, or a new one with what is carried over.
 * @param {import('@/redux/shots/shotDraftsSlice').ShotDraft} opened
 * @param {string | undefined} chosenBeanId Another bean carries over its own values, into the untouched fields.
 */
export function useStartingPoint(opened, chosenBeanId) {
  const { edit, copy, bean } = opened.target;
  const sourceId = copy ?? chosenBeanId ?? bean ?? null;
  // A restored draft keeps what it showed, whatever has been logged since.
  const kept = opened.carryOver?.sourceId === sourceId ? opened.carryOver : undefined;

  const edited = useShotQuery(edit ?? '', { skip: !edit });
  const asked = useCarryOverQuery({ sourceId, isCopy: Boolean(copy) }, { skip: Boolean(edit || kept) });
  const carryOver = kept ?? asked.data;

  const draft = useMemo(() => ({ ...opened, carryOver }), [opened, carryOver]);
  const fresh = useMemo(() => {
    const { id, openedAt, utcOffsetMinutes } = opened;
    const stamps = { id, pulledAt: openedAt, utcOffsetMinutes, createdAt: openedAt, updatedAt: openedAt };
    return (
      carryOver && blankRecord('shots', { ...carryOver.carried, ...stamps, beanId: bean ?? carryOver.carried.beanId })
    );
  }, [carryOver, opened, bean]);

  return { draft, base: edit ? edited.data : fresh, query: edit ? edited : asked };
}
