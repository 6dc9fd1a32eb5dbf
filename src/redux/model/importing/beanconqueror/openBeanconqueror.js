import { UserError } from '../../errors';

/** @param {any} json */
export const isBeanconqueror = (json) => Array.isArray(json?.BEANS);

/** @type {(json: unknown) => import('../reading').Source} */
export const openBeanconquerorJson = () => {
  throw new UserError('Beanconqueror backups cannot be read yet.');
};

/** @type {(bytes: Uint8Array, pause: import('../fileLimits').Pause) => Promise<import('../reading').Source>} */
export const openBeanconquerorZip = async () => openBeanconquerorJson(null);
