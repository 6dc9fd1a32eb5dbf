import { UserError } from '../../errors';

/** @type {(text: string, pause: import('../fileLimits').Pause) => Promise<import('../reading').Source>} */
export const openCsv = async () => {
  throw new UserError('CSV files cannot be read yet.');
};
