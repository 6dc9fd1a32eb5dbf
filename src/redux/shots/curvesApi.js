import { api, read } from '@/redux/api';
import { LISTED, selectRecords } from '@/redux/database/tables';

/**
 * The samples of each shot's curve, or null. Should a shot have two, as after a merge, the later one counts.
 * @param {import('@/redux/database/database').Sql} sql
 * @param {(string | null)[]} shotIds
 */
async function selectCurves(sql, shotIds) {
  const clauses = `WHERE shotId IN ${LISTED} ORDER BY updatedAt DESC, id`;
  const curves = await selectRecords(sql, 'curves', clauses, [JSON.stringify(shotIds)]);
  return shotIds.map((id) => curves.find(({ shotId }) => shotId === id)?.samples ?? null);
}

export const { useCurvesQuery } = api.injectEndpoints({
  endpoints: (build) => ({ curves: build.query({ queryFn: read(selectCurves), providesTags: ['log'] }) }),
});
