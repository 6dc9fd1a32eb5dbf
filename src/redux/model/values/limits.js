export const LIMITS = {
  fileBytes: 150_000_000,
  records: 250_000,
  /** The app writes more than this for any record, so every backup of its own passes. */
  leastRecordBytes: 100,
  nesting: 32,
  nameLength: 200,
  noteLength: 20_000,
};

/** No place on Earth is further from UTC, in minutes. */
export const MAX_UTC_OFFSET = 18 * 60;
