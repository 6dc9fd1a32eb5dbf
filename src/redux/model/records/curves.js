import { stableId } from '@/redux/model/values/ids';
import { blankRecord } from './fields';

/**
 * A shot's curve. Its id follows from the shot's, so recording or importing it twice gives one record.
 * @param {Pick<import('./records').Shot, 'id' | 'createdAt' | 'updatedAt'>} shot
 * @param {string} samples From `encodeSamples`.
 */
export const curveOf = ({ id, createdAt, updatedAt }, samples) =>
  blankRecord('curves', { id: stableId(`curve:${id}`), shotId: id, samples, createdAt, updatedAt });
