// Earlier releases read less of a Beanconqueror bean. What is read now is added, also to a bean that was edited since.
import { joinNotes } from '@/redux/model/records/noteEdits';
import { comparable } from './comparable';
import { wasEdited } from './versions';

/**
 * @param {import('./recogniseItems').ItemMatch[]} items Changed in place.
 * @param {import('./matches').Context} context
 */
export function allowForEarlierReleases(items, { checked: { earlierBeans } }) {
  for (const match of items) {
    const { entity, record, before, entry } = match;
    const earlier = entity === 'beans' && earlierBeans.get(record.id);
    if (!earlier || !before) continue;
    match.uncontested = Object.entries(earlier).flatMap(([key, value]) => (before[key] === value ? key : []));

    // The new lines follow the note that the user has written here.
    const ownNote = earlier.notes ?? '';
    const remarks = record.notes?.startsWith(ownNote) && record.notes.slice(ownNote.length).trimStart();
    const hasOtherNote = entry && entry.fileValues?.notes !== comparable(earlier, ['notes']).notes;
    if (!remarks || hasOtherNote || !wasEdited(before, 'notes')) continue;
    const { notes, fit } = joinNotes(before.notes, remarks);
    if (fit) Object.assign(match, { record: { ...record, notes }, uncontested: [...match.uncontested, 'notes'] });
  }
}
