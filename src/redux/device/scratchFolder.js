/**
 * A private folder for the data that longHash.js is hashing. If the app is killed meanwhile, the next hashing clears
 * it.
 */
export const SCRATCH_FOLDER = 'scratch';
