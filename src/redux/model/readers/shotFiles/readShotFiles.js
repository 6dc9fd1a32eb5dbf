// Makes one reading of any number of files that each hold a shot.
import { t } from '@lingui/core/macro';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { buildRecord } from '@/redux/model/readers/foreign/foreignRecords';
import { createLibraryMatcher } from '@/redux/model/readers/foreign/libraryMatcher';
import { askWhatIsEspresso, ESPRESSO, OTHER } from '@/redux/model/readers/foreign/methods';
import { createNotices } from '@/redux/model/readers/foreign/notices';
import { createQuestions } from '@/redux/model/readers/foreign/questions';
import { latestDay } from '@/redux/model/readers/spreadsheet/values/years';
import { byEntity } from '@/redux/model/records/counts';
import { curveOf } from '@/redux/model/records/curves';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { fromWallClock } from '@/redux/model/values/time';
import { askBean, createItemFinder, namesNoBean } from './bags';

/** @import { Notices } from '@/redux/model/readers/foreign/notices' */
/** @import { Questions } from '@/redux/model/readers/foreign/questions' */
/** @import { Source } from '@/redux/model/readers/reading' */
/** @import { ShotFile } from './shotFile' */

/**
 * A machine also records tea, filter coffee and its own cleaning. The user can take those back in.
 * @param {ShotFile[]} files
 * @param {Questions} questions
 * @param {Notices} notices
 */
function keepEspresso(files, questions, notices) {
  if (!files.some(({ otherBrew }) => otherBrew)) return files;
  /** @param {ShotFile} file */
  const preparationOf = ({ otherBrew }) =>
    otherBrew
      ? { id: otherBrew.toLowerCase(), name: otherBrew, style: OTHER }
      : { id: ESPRESSO, name: t`Espresso`, style: ESPRESSO };
  const brews = files.map((file) => {
    const [dose, beverage, time] = ['doseG', 'yieldG', 'timeS'].map((key) => Number(file.values[key]?.value));
    return { preparationId: preparationOf(file).id, dose, yield: beverage, time };
  });
  const espresso = askWhatIsEspresso(uniqBy(files.map(preparationOf), 'id'), brews, questions);
  return files.filter((file) => {
    const isEspresso = espresso?.has(preparationOf(file).id);
    if (!isEspresso) notices.count('brews', t`Left out because the preparation is not espresso.`);
    return isEspresso;
  });
}

/**
 * A file can lack its date, and a machine's clock can be unset or ahead.
 * @param {ShotFile[]} files
 * @param {Questions} questions
 * @returns {{ file: ShotFile, moment: import('./shotFile').Moment }[] | null} Oldest first. null until the user has answered.
 */
function dateAll(files, questions) {
  const lastDay = latestDay();
  const moments = files.map(({ moment }) => (moment && moment.pulledAt.slice(0, 10) <= lastDay ? moment : null));
  const prompt =
    files.length === 1
      ? t`The file has no usable date. On which day was the shot pulled?`
      : t`Some files have no usable date. On which day were their shots pulled?`;
  const day = moments.includes(null) ? questions.ask({ id: 'day', prompt, kind: 'day' }) : '';
  if (day === null) return null;
  const dated = files.map((file, at) => ({
    file,
    moment: moments[at] ?? fromWallClock(`${day}T${file.clock ?? '12:00'}`),
  }));
  return sortBy(dated, 'moment.pulledAt');
}

/**
 * @param {ShotFile[]} all
 * @param {string[]} [warnings] About the other files of a folder.
 * @returns {Source}
 */
export const openShotFiles = (all, warnings = []) => ({
  async read(answers, { library, pause }) {
    const [notices, questions] = [createNotices(), createQuestions(answers)];
    warnings.forEach(notices.add);
    const distinct = uniqBy(all, 'id');
    for (let copy = distinct.length; copy < all.length; copy += 1)
      notices.count('files', t`Left out, because another file has the same shot.`);
    const files = keepEspresso(distinct, questions, notices);
    const [dated, beanName] = [dateAll(files, questions), askBean(files, library.beans, questions)];

    const matcher = createLibraryMatcher(library, new Set(), notices);
    const items = createItemFinder({ matcher, notices });
    const records = { ...byEntity(() => /** @type {unknown[]} */ ([])), ...matcher.added };
    const answered = sortBy(beanName === null ? [] : dated, ({ file }) => !file.bean?.roastDate);
    await eachWithPauses(answered, pause, ({ file, moment }) => {
      const createdAt = moment.pulledAt;
      const { beanId, remarks } = items.beanOf(file, String(beanName), createdAt);
      const known = {
        id: file.id,
        ...moment,
        createdAt,
        updatedAt: createdAt,
        beanId,
        machineId: items.equipmentOf('machines', file.machine, createdAt),
        grinderId: items.equipmentOf('grinders', file.grinder, createdAt),
        notes: file.notes,
      };
      const shot = buildRecord('shots', known, { ...file.values, ...remarks }, notices);
      records.shots.push(shot);
      if (file.samples) records.curves.push(curveOf(shot, file.samples));
    });
    return {
      source: 'shotFiles',
      records,
      matched: matcher.matched,
      withoutBean: new Set(files.filter(namesNoBean).map(({ id }) => id)),
      rejected: [],
      notices: notices.list(),
      questions: questions.list,
    };
  },
});
