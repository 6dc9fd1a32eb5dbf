// Why an import put something into quarantine. These codes and values are stored, so a released one never changes.
import { plural, t } from '@lingui/core/macro';

import { formatCount } from '@/redux/model/values/text';

/** @import { Entity } from '@/redux/model/records/records' */

export const QUARANTINE_REASONS = {
  /** @param {{ text: string }} values Release 1.0.0 stored its reasons as sentences. */
  sentence: ({ text }) => text,
  /** @param {{ kind: Entity }} values */
  notInLibrary: ({ kind }) =>
    /** @type {Partial<Record<Entity, string>>} */ ({
      beans: t`Its bean is not in the library.`,
      machines: t`Its machine is not in the library.`,
      grinders: t`Its grinder is not in the library.`,
      baskets: t`Its basket is not in the library.`,
      shots: t`Its shot is not in the log.`,
    })[kind] ?? t`The record that it belongs to is not in the log.`,
  /** @param {{ entity: Entity }} values */
  sameId: ({ entity }) =>
    ({
      beans: t`Another bean in the file has the same id.`,
      machines: t`Another machine in the file has the same id.`,
      grinders: t`Another grinder in the file has the same id.`,
      baskets: t`Another basket in the file has the same id.`,
      shots: t`Another shot in the file has the same id.`,
      portions: t`Another portion in the file has the same id.`,
      tags: t`Another tag in the file has the same id.`,
      events: t`Another event in the file has the same id.`,
      curves: t`Another curve in the file has the same id.`,
      photos: t`Another photo in the file has the same id.`,
    })[entity],
  /** @param {{ section: string }} values */
  notList: ({ section }) => t`The backup's ${section} are not a list.`,

  backupWithoutData: () => t`This backup has no “data” section with records in it.`,
  backupCutOff: () => t`This backup is cut off before its end.`,
  backupNotJson: () => t`This backup is not valid JSON.`,
  backupNotUtf8: () => t`This backup is cut off or has bytes that are not UTF-8 text.`,

  brewWithoutDate: () => t`This brew has no date.`,
  brewWithoutBean: () => t`This brew's bean is not in the backup.`,

  /** @param {{ row: number }} values */
  rowWithoutBean: ({ row }) => t`Row ${{ row: formatCount(row) }} has no bean.`,
  /** @param {{ row: number }} values */
  rowWithoutDate: ({ row }) => t`Row ${{ row: formatCount(row) }} has no date.`,
  /** @param {{ row: number, date: string }} values */
  rowWithUnreadDate: ({ row, date }) => t`Row ${{ row: formatCount(row) }} has a date that cannot be read: “${date}”.`,
  /** @param {{ row: number, date: string }} values */
  rowInFuture: ({ row, date }) => t`Row ${{ row: formatCount(row) }} has a date in the future: ${date}.`,
  /** @param {{ sheet: string }} values */
  inSheet: ({ sheet }) => t`It is in the sheet “${sheet}”.`,
  /** @param {{ row: number, cells: number, columns: number, delimiter: string }} values */
  rowShifted: ({ row, cells, columns, delimiter }) =>
    [
      t`Row ${{ row: formatCount(row) }} has ${plural(cells, { one: '# cell', other: '# cells' })}, and the header has ${columns}.`,
      delimiter === '\t'
        ? t`A cell with a tab in it needs quotation marks around it.`
        : t`A cell with “${delimiter}” in it needs quotation marks around it.`,
    ].join(' '),
};
