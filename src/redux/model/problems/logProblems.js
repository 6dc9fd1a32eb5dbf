// What can go wrong with the log and its copies.
import { t } from '@lingui/core/macro';

import { LIMITS } from '@/redux/model/values/limits';
import { formatCount } from '@/redux/model/values/text';

/** @import { Entity } from '@/redux/model/records/records' */

export const LOG_PROBLEMS = {
  /** @param {{ detail: string }} values */
  foreign: ({ detail }) => detail,
  diskFull: () => t`The device is out of storage space.`,
  storageFailed: () => t`The storage could not be written or read. It may be full.`,
  logDamaged: () => t`The database file is malformed.`,
  logMissing: () => t`This device had a log, but its database file is missing or empty.`,
  logUnopened: () => t`The log could not be opened.`,
  logIsNewer: () => t`This log was saved by a newer version of the app. Update the app to open it.`,
  logInUse: () => t`The log is open in another tab. Close that tab, then try again.`,
  logNotKept: () =>
    t`This window cannot keep a log, because the browser gives it no storage. Private windows often have none: open the app in an ordinary one.`,
  logReadOnly: () => t`Until the device has more storage space, the log can be read and exported, but not changed.`,
  logChanged: () => t`The log changed while it was being read.`,
  fileHeld: () => t`Another page or program is still using the file.`,
  appNotLoaded: () => t`Part of the app did not load.`,

  /** @param {{ kind: Entity }} values */
  itemInUse: ({ kind }) =>
    /** @type {Partial<Record<Entity, string>>} */ ({
      beans: t`Shots use this bean. It can be archived, but not deleted.`,
      machines: t`Shots use this machine. It can be archived, but not deleted.`,
      grinders: t`Shots use this grinder. It can be archived, but not deleted.`,
      baskets: t`Shots use this basket. It can be archived, but not deleted.`,
      portions: t`Shots came from this portion. It can be marked as used up, but not deleted.`,
    })[kind] ?? t`Other records need this one, so it cannot be deleted.`,
  portionInUse: () => t`Other portions were split from this one. It can be marked as used up, but not deleted.`,
  shotExists: () => t`The log already has a shot with this id.`,
  changeGone: () => t`This change can no longer be undone.`,
  /** @param {{ change: string }} values */
  laterChange: ({ change }) => t`A later change depends on this one. Undo that first: ${change}`,
  itemGone: () => t`This item is no longer in the library.`,
  tagNameTaken: () => t`Another tag has this name. “Merge into…” makes the two one.`,
  notesDoNotFit: () =>
    t`The two notes together have more than ${{ most: formatCount(LIMITS.noteLength) }} characters. Shorten one, then merge.`,
  shotGone: () => t`This shot is no longer in the log.`,
  ownerGone: () => t`This cannot be undone, because what it belonged to has been deleted.`,

  snapshotNotSaved: () => t`A snapshot could not be saved.`,
  emptySnapshotNotKept: () =>
    t`The log is empty, so no snapshot was taken. It would have replaced one that has records.`,
  notReadBack: () => t`The saved file does not match what was written.`,
  snapshotDamaged: () =>
    t`This snapshot is damaged, so it was not restored. To see what it still contains, export it and choose it in Import.`,
  nothingReadable: () => t`No record of that log can be read.`,
  copyNotErased: () => t`The log is empty, but a copy could not be erased.`,
  quarantinedGone: () => t`This item is no longer in quarantine.`,
};
