/** Among the private folders. It holds a part of the log while that is hashed, and after a kill until the next time. */
export const SCRATCH_FOLDER = 'scratch';
