export const LIMITS = {
  fileBytes: 150_000_000,
  records: 250_000,
  /** A backup has room for what the largest import becomes, and for a life of shots after it. */
  backupBytes: 500_000_000,
  backupRecords: 500_000,
  nesting: 32,
  nameLength: 200,
  noteLength: 20_000,
};

/** No place on Earth is further from UTC, in minutes. */
export const MAX_UTC_OFFSET = 18 * 60;
