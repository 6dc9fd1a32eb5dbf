import { engineOffsetAt } from '@/redux/model/values/time';

/**
 * A browser's Date follows the system by itself.
 * @type {typeof import('./timeZone').systemOffsets}
 */
export const systemOffsets = () => engineOffsetAt;
