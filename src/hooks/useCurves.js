import { decodeSamples } from '@/redux/model/values/samples';
import { useCurvesQuery } from '@/redux/shots/curvesApi';

/**
 * The curve of each shot. It is null while it is being read, and for a shot without one.
 * @param {(string | null | undefined)[]} shotIds
 */
export function useCurves(shotIds) {
  const { currentData } = useCurvesQuery(shotIds.map((id) => id ?? null));
  const curves = currentData?.map((samples) => (samples === null ? null : decodeSamples(samples)));
  return curves ?? shotIds.map(() => null);
}
