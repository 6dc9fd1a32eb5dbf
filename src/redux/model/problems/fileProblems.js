// Why a picked file is refused, or can only be merged.
import { t } from '@lingui/core/macro';

import { LIMITS } from '@/redux/model/values/limits';
import { formatCount } from '@/redux/model/values/text';

/** @param {number} bytes */
const inMegabytes = (bytes) => formatCount(bytes / 1_000_000);

/** @param {string} sentence */
const withWhatToBring = (sentence) =>
  `${sentence} ${t`Choose a JSON backup from this app, a Beanconqueror backup, or a spreadsheet of shots (.xlsx or CSV).`}`;

/** @param {string} sentence */
const withHowToSave = (sentence) =>
  `${sentence} ${t`Save it as an Excel workbook (.xlsx) without a password, or as "CSV UTF-8", and choose that file.`}`;

export const FILE_PROBLEMS = {
  /** @param {{ most: number }} values */
  fileTooLarge: ({ most }) => t`This file is larger than the limit of ${{ MEGABYTES: inMegabytes(most) }} MB.`,
  /** @param {{ most: number }} values */
  unzippedTooLarge: ({ most }) =>
    t`Unzipped, this file is larger than the limit of ${{ MEGABYTES: inMegabytes(most) }} MB.`,
  /** @param {{ most: number }} values */
  tooManyRecords: ({ most }) => t`This file holds more than the limit of ${{ most: formatCount(most) }} records.`,
  /** @param {{ most: number }} values */
  tooManyFiles: ({ most }) => t`This folder or zip holds more than the limit of ${{ most: formatCount(most) }} files.`,
  /** @param {{ most: number }} values */
  shotFilesTooLarge: ({ most }) =>
    t`Together, these files are larger than the limit of ${{ MEGABYTES: inMegabytes(most) }} MB. Import them in parts.`,
  nestedTooDeep: () => t`This file is nested deeper than the limit of ${{ most: LIMITS.nesting }} levels.`,
  /** @param {{ most: number }} values */
  tooManyCells: ({ most }) => t`This file has more than the limit of ${{ most: formatCount(most) }} cells.`,
  /** @param {{ most: number }} values */
  tooManyColumns: ({ most }) => t`This file has more than the limit of ${most} columns.`,
  /** @param {{ most: number }} values */
  tooManyHeaders: ({ most }) => t`This file has more than the limit of ${most} different headers.`,

  fileEmpty: () => withWhatToBring(t`This file is empty.`),
  notUtf8: () =>
    t`This file is not UTF-8 text. Save it again as UTF-8 (in a spreadsheet, as "CSV UTF-8") and choose that file.`,
  isPdf: () => withWhatToBring(t`This is a PDF document.`),
  isPhoto: () => withWhatToBring(t`This is a photo or video.`),
  isOldOffice: () => withHowToSave(t`This is an old Excel workbook, one with a password, or another Office document.`),
  isOtherWorkbook: () => withHowToSave(t`This workbook is not in the .xlsx format.`),
  workbookUnread: () =>
    t`This workbook is damaged, or has cells that cannot be read. Open it in a spreadsheet, save it again and choose the new file.`,
  isCurve: () =>
    t`This is the curve of one shot, with a row for each moment, and not a log. Choose a file with a row for each shot.`,
  isProfile: () => t`This is a profile, which tells a machine what to do, and not a shot. Choose the file of a shot.`,
  isImperial: () => t`This file has imperial units. Export the shot again with metric units.`,
  noShotInFile: () => t`This file of a shot has no measurements.`,
  isOffice: () => withWhatToBring(t`This is an Office document.`),
  isDatabase: () => t`This is another app's database. Export the shots from that app as CSV and choose that file.`,
  isOtherArchive: () => withWhatToBring(t`This is an archive that is not a zip. Unpack it first.`),
  isRichText: () => withWhatToBring(t`This is a rich-text document.`),
  isMarkup: () => withWhatToBring(t`This is a web page or an XML document.`),
  isTextExport: () =>
    t`This is this app's text export, which is for reading only. Choose a JSON backup or a CSV export.`,

  zipDamaged: () => t`This zip or workbook is cut off or damaged. Save or export it again and choose the new file.`,
  zipLocked: () => t`This zip has a password. Export it again without one.`,
  zipOverflows: () =>
    t`This zip unpacks to more than it states, so it is damaged or larger than the limit of ${{ MEGABYTES: inMegabytes(LIMITS.fileBytes) }} MB.`,
  zipOfFiles: () =>
    t`This zip is not a Beanconqueror backup. If it holds a spreadsheet of shots or a JSON backup from this app, unzip it and choose that file.`,
  zipUnknown: () => withWhatToBring(t`This zip is not a Beanconqueror backup.`),
  folderUnknown: () =>
    t`There is no Beanconqueror.zip here, and no file that holds one shot. Choose a spreadsheet or a JSON backup alone, as one file.`,
  /** @param {{ name: string }} values */
  entryCutOff: ({ name }) =>
    t`${name} in this zip is cut off before its end. Export the backup from Beanconqueror again.`,
  /** @param {{ name: string }} values */
  entryNotJson: ({ name }) => t`${name} in this zip is not valid JSON. Export the backup from Beanconqueror again.`,
  /** @param {{ name: string }} values */
  entryUnknown: ({ name }) =>
    t`${name} in this zip is not part of a backup. Export the backup from Beanconqueror again.`,

  fileCutOff: () => withWhatToBring(t`This file is cut off before its end.`),
  fileNotJson: () => withWhatToBring(t`This file is not valid JSON.`),
  jsonUnknown: () =>
    withWhatToBring(t`This JSON file is not a backup from this app or from Beanconqueror, and holds no list of shots.`),
  beanconquerorCutOff: () =>
    t`This Beanconqueror backup is cut off before its end. Export it from Beanconqueror again.`,
  beanconquerorNotJson: () => t`This Beanconqueror backup is not valid JSON. Export it from Beanconqueror again.`,
  beanconquerorPart: () =>
    t`This is one part of a Beanconqueror backup. Choose the whole zip that Beanconqueror exported.`,

  noTable: () => withWhatToBring(t`This file has no table of shots.`),
  noShotColumns: () => withWhatToBring(t`This table has no column of doses, yields or times.`),
  noRows: () => t`This file has a header, but no shots under it.`,
  tableSideways: () =>
    t`This file has its headers down the side. The app needs one table with a shot in each row. Arrange it that way and save it again.`,
  /** @param {{ row: number }} values */
  unpairedQuote: ({ row }) =>
    t`Row ${{ row: formatCount(row) }} has a quotation mark without its pair, or the file is cut off there. Correct that row and choose the file again.`,
  /** @param {{ row: number, most: number }} values */
  rowTooLong: ({ row, most }) =>
    t`Row ${{ row: formatCount(row) }} is longer than ${{ most: formatCount(most) }} characters, or has a quotation mark without its pair.`,

  questionOpen: () => t`Answer the remaining question about this file first.`,
  notOurBackup: () => t`Only a backup from this app can replace the log.`,
  unknownSchema: () => t`This version of the app does not know the schema of this backup.`,
  noChecksum: () => t`This backup has no checksum.`,
  wrongChecksum: () => t`The checksum does not match: the file was changed or damaged after its export.`,
  /** @param {{ section: string }} values */
  listAbsent: ({ section }) => t`This backup has no list of ${section}.`,
};
