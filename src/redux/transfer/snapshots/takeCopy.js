import { holdsRecords, surplusCopies } from '@/redux/model/formats/snapshots';
import { removeChangeFiles, startChangeFile } from './changeFiles';
import { COPIES, listSaved, removeFile } from './shelves';
import { selectContent, writeSnapshot } from './snapshotFiles';

/**
 * Takes an automatic copy, unless the log is empty or the newest copy holds it already.
 * @param {import('@/redux/database/database').Sql} sql
 * @param {import('@/redux/model/formats/snapshots').CopyReason} reason
 * @param {import('./snapshotFiles').JobContext} context
 * @returns {Promise<boolean>} Whether the newest copy now holds the log.
 */
export async function takeCopy(sql, reason, context) {
  const { device } = context;
  const content = await selectContent(sql, context);
  if (!holdsRecords(content)) return false;
  const [previous] = await listSaved(device, COPIES);
  const serial = await startChangeFile(device);
  /** @param {string[]} checksums */
  async function idOf(checksums) {
    const id = await device.sha256((add) => add(checksums.join('')));
    return id === previous?.id ? null : id;
  }
  const copy = await writeSnapshot(content, { serial, reason, idOf }, context);
  if (!copy) {
    // The changes since the previous copy have cancelled each other out.
    await removeChangeFiles(device, previous.serial, serial);
    return true;
  }
  for (const old of surplusCopies(await listSaved(device, COPIES))) await removeFile(device, old);
  // The previous copy keeps its changes, and so can stand in if the new one is damaged.
  await removeChangeFiles(device, 0, previous?.serial ?? 0);
  return true;
}
