// Beanconqueror's records name their photos' files, which lie beside its zip.
import { baseNameOf } from '@/redux/model/readers/files/namedFiles';
import { NO_TIME } from '@/redux/model/readers/foreign/foreignRecords';
import { stableId } from '@/redux/model/values/ids';

/** @import { Picture } from '@/redux/model/readers/reading' */
/** @import { PhotoOwner } from '@/redux/model/records/photos' */
/** @typedef {ReturnType<typeof import('@/redux/model/readers/files/namedFiles').createFileFinder>} FindFile */

/**
 * A photo's id comes from its record and its file's name. Older versions reuse names, and the folder can change.
 * @param {{ id: string, createdAt: string | null, attachments: string[] }} record As the backup has it.
 * @param {PhotoOwner} owner
 * @param {FindFile} [findFile]
 * @returns {Picture[]}
 */
export const picturesOf = ({ id, createdAt, attachments }, owner, findFile) =>
  [...new Set(attachments.map(baseNameOf))].map((name) => ({
    id: stableId(`photo ${id} ${name}`),
    owner,
    createdAt: createdAt ?? NO_TIME,
    file: findFile?.(name),
  }));
