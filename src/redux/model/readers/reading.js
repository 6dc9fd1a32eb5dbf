// What every import source yields. One plan, one preview and one apply follow, whatever the source.

/** @import { Problem } from '@/redux/model/problems/problems' */
/** @import { Entity, Library } from '@/redux/model/records/records' */

/**
 * Something that the user can, or must, decide about a file.
 * @typedef {object} Question
 * @property {string} id
 * @property {string} prompt
 * @property {'one' | 'many' | 'day' | 'text'} kind One or several of `options`, a `YYYY-MM-DD`, or typed text.
 * @property {{ value: string, label: string, detail?: string }[]} options
 * @property {string | string[] | null} answer What is in force: the user's answer, or else the reader's own.
 * @property {boolean} open Nothing is imported until every open question has an answer.
 * @property {string} [place] The table that it is about, in a file with several.
 * @property {boolean} [isMinor] Few users will want to change it.
 */

/** @typedef {Record<string, string | string[]>} Answers By question id. */

/**
 * @typedef {{ hasClock: boolean, namesBag: boolean, ownLength?: number }} RowFacts
 *   `ownLength` is the length of the user's own note, where remarks follow it.
 */

/**
 * What a spreadsheet's shots do not show: which of their values the file itself gave.
 * @typedef {object} TableFacts
 * @property {Map<string, RowFacts>} rows By the shot's id. Not for the rows that this app exported.
 * @property {boolean} hasNotes
 * @property {string[]} remarkLabels Those that its columns can put into the notes.
 * @property {boolean} hasOpenDates Another answer would give other dates.
 * @property {(bean: string, most?: number) => string[]} [idsUnder] Where rows have no column of dates: the ids that they,
 *   or the first of them, get when they are read without a date and with this bean.
 */

/**
 * A picture that a record of another app names. The import makes a photo of it.
 * @typedef {object} Picture
 * @property {string} id The photo's, the same at every import.
 * @property {import('@/redux/model/records/photos').PhotoOwner} owner
 * @property {string} createdAt
 * @property {import('./files/namedFiles').NamedFile} [file] Absent when it did not come along.
 */

/**
 * @typedef {object} Reading
 * @property {'backup' | 'ourCsv' | 'beanconqueror' | 'csv' | 'shotFiles'} source
 *   `ourCsv` is a CSV that this app exported. Its rows have the shots' own ids and update times.
 * @property {Record<Entity, unknown[]>} records In the backup's field names. The plan validates them.
 * @property {{ entity: Entity, raw: unknown, reasons: Problem[] }[]} rejected What cannot be a record, for quarantine.
 * @property {string[]} notices What was left out or blanked, and why.
 * @property {Question[]} questions
 * @property {import('./foreign/libraryMatcher').Matched[]} [matched] The file's items that the library has already.
 * @property {Picture[]} [pictures]
 * @property {Set<string>} [withoutBean] The shots whose bean is only the user's answer. One that is here keeps its own.
 * @property {Map<string, string>} [tubes] By a portion's id, that of the bean which it is in the file.
 * @property {Map<string, Partial<import('@/redux/model/records/records').Bean>>} [earlierBeans] By a bean's id, the values
 *   that releases 1.0.0 and 1.1.0 read otherwise.
 * @property {TableFacts} [table] Of a spreadsheet.
 * @property {import('./plan/importEntries').ImportEntry[]} [importEntries] A backup's list `imported`.
 * @property {import('@/redux/model/records/deletions').Deletion[]} [deletions] What was deleted or merged in a backup's log.
 */

/**
 * @typedef {object} ReadContext
 * @property {Library} library The local beans and equipment, for matching by name.
 * @property {(done: number, total: number) => Promise<void>} pause Lets the screen draw. Await it every few hundred records.
 */

/**
 * A file that was recognised and parsed. It is read again whenever an answer changes.
 * @typedef {object} Source
 * @property {(answers: Answers, context: ReadContext) => Promise<Reading>} read
 * @property {boolean} [needsFile] Its readings name files that are still to be read from the picked one.
 */

export {};
