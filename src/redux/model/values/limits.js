export const LIMITS = {
  fileBytes: 150_000_000,
  /**
   * A backup without its photos: about 1.5 million shots. Export writes no larger one, so that Import reads every
   * backup that it has written.
   */
  backupBytes: 1_000_000_000,
  /** A backup or a zip with its photos, which are read one at a time: about 40,000 of them. */
  withPhotosBytes: 20_000_000_000,
  pictureBytes: 50_000_000,
  /** The file of one shot, which is about 100 KB, and all such files of a folder or a zip. */
  shotFileBytes: 10_000_000,
  shotFilesBytes: 2_000_000_000,
  /** In a folder or a zip. */
  files: 100_000,
  /** A workbook's sheets with their empty rows, which a format or a formula can fill down to row 1,048,576. */
  sheetBytes: 1_500_000_000,
  records: 250_000,
  /**
   * A large backup may hold more than `records`: one for each this many bytes of its size. The app writes more bytes
   * than this for any record, so its own backups always pass.
   */
  leastRecordBytes: 100,
  /** More than this from a spreadsheet or another app are free text, and no tags. */
  importedTags: 1000,
  nesting: 32,
  nameLength: 200,
  noteLength: 20_000,
};

/** No place on Earth is further from UTC, in minutes. */
export const MAX_UTC_OFFSET = 18 * 60;
