// Turns the pictures that another app's records name into photos.
import { t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';

import { selectSome } from '@/redux/database/tables';
import { createNotices } from '@/redux/model/readers/foreign/notices';
import { blankRecord } from '@/redux/model/records/fields';
import { MOST_PHOTOS } from '@/redux/model/records/photos';
import { byId } from '@/redux/model/values/ids';

/** @import { Database } from '@/redux/database/database' */
/** @import { Reading } from '@/redux/model/readers/reading' */
/** @import { Photo } from '@/redux/model/records/records' */
/** @import { Pace } from '@/redux/transfer/job/progress' */
/** @import { PhotoIntake } from './photoIntake' */

/**
 * A picture that an earlier import brought is not read again, and an owner gets each picture once.
 * @param {Reading} reading
 * @param {PhotoIntake} intake
 * @param {{ database: Database, pace: Pace }} context
 * @returns {Promise<Reading>}
 */
export async function withPhotos(reading, intake, { database, pace }) {
  const { pictures = [] } = reading;
  if (pictures.length === 0) return reading;
  const ids = pictures.map(({ id }) => id);
  const known = byId(await database.enqueue((sql) => selectSome(sql, 'photos', ids)));
  const lost = new Set(await intake.keep([...known.values()].map(({ sha256 }) => sha256)));
  const pause = pace(t`Reading photos`);
  const notices = createNotices();
  /** @type {Photo[]} */
  const photos = [];
  let done = 0;
  const showProgress = () => pause(done, pictures.length);

  for (const ofOwner of Object.values(groupBy(pictures, ({ owner }) => JSON.stringify(owner)))) {
    const taken = new Set();
    for (const [index, { id, owner, createdAt, file }] of ofOwner.entries()) {
      await pause((done += 1), pictures.length);
      const before = known.get(id)?.sha256;
      const sha256 = before && !lost.has(before) ? before : file && (await intake.fromPicture(file, showProgress));
      if (!sha256) {
        const missing = t`The file is missing. Photos are not in Beanconqueror’s zip, but beside it: choose that folder, or a zip of it.`;
        notices.count(
          'photos',
          file ? (intake.describeNoRoom() ?? t`The file is not a picture that this device can read.`) : missing,
        );
      } else if (taken.has(sha256)) {
        notices.count('photos', t`Left out as a copy of another photo.`);
      } else if (taken.size >= MOST_PHOTOS && !known.has(id)) {
        notices.count('photos', t`Left out, because the limit is ${{ most: MOST_PHOTOS }} for each bean or shot.`);
      } else {
        taken.add(sha256);
        photos.push(
          blankRecord('photos', { id, ...owner, sha256, position: index + 1, createdAt, updatedAt: createdAt }),
        );
      }
    }
  }
  // The disk may have filled up after some were stored, and those have then given way too.
  const noRoom = intake.describeNoRoom();
  const kept = noRoom ? photos.filter(({ id }) => known.has(id)) : photos;
  if (noRoom) for (let left = photos.length - kept.length; left > 0; left -= 1) notices.count('photos', noRoom);
  return {
    ...reading,
    records: { ...reading.records, photos: kept },
    notices: [...notices.list(), ...reading.notices],
  };
}
