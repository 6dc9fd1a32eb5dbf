import { api, read, write } from '@/redux/api';
import { findRecord, upsertRecords } from '@/redux/database/tables';
import { UserError } from '@/redux/model/problems/errors';
import { withChanges } from '@/redux/model/records/edits';
import { writeItemDraft } from './itemDrafts';
import { selectFreezer, selectPortion, selectStockedBag } from './stockSql';

/**
 * @param {import('@/redux/database/database').Sql} sql
 * @param {{ id: string, changes: Partial<import('@/redux/model/records/records').Portion> }} change
 * @returns {Promise<null>}
 */
async function changePortion(sql, { id, changes }) {
  const stored = await findRecord(sql, 'portions', id);
  if (!stored) throw new UserError({ code: 'itemGone' });
  await upsertRecords(sql, 'portions', [withChanges(stored, changes)]);
  await writeItemDraft(sql, id, {});
  return null;
}

const tags = /** @type {const} */ (['log']);

export const freezerApi = api.injectEndpoints({
  endpoints: (build) => ({
    freezer: build.query({ queryFn: read((sql, /** @type {void} */ _) => selectFreezer(sql)), providesTags: tags }),
    stockedBag: build.query({ queryFn: read(selectStockedBag), providesTags: tags }),
    portion: build.query({ queryFn: read(selectPortion), providesTags: tags }),
    changePortion: build.mutation({ queryFn: write(changePortion), invalidatesTags: tags }),
  }),
});

export const { useFreezerQuery, useStockedBagQuery, usePortionQuery } = freezerApi;
