import { withWorker } from './withWorker.web';

/** A browser copies what it hashes, and above this size that would hold the page for more than a frame. */
const MOST_BYTES_IN_PAGE = 10_000_000;

/** @type {typeof import('./digest').digest} */
export const digest = (bytes) =>
  bytes.length > MOST_BYTES_IN_PAGE
    ? withWorker((take) => take('digest', bytes, [bytes.buffer]))
    : crypto.subtle.digest('SHA-256', bytes);
