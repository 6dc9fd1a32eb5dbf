import { blankRecord, ENTITY_FIELDS } from '@/redux/model/records/fields';
import { KINDS } from '@/redux/model/records/kinds';
import { byEntity } from '@/redux/model/records/counts';

const AT = '2026-11-01T08:00:00.000Z';

/** A valid value of a field. Another number gives another value, for those kinds of field that tests change. */
export function valueOf({ key, kind, range, choices }, number = 0) {
  if (choices) return Object.keys(choices)[0];
  if (range) return range[0] + number + 1;
  if (kind === 'text' || kind === 'note') return `${key} ${number}`;
  if (kind === 'samples') return `0.1;weightG:0 ${number}`;
  if (kind === 'day') return AT.slice(0, 10);
  if (kind === 'sha256') return String(number).repeat(64);
  return kind === 'instant' ? AT : null;
}

/** Two records of each kind in the table. Each refers to the records of other kinds that have its own number. */
export const logOfEveryKind = () =>
  byEntity((entity) =>
    [0, 1].map((number) => {
      const required = ENTITY_FIELDS[entity].filter((field) => field.required);
      const references = Object.entries(KINDS[entity].references ?? {}).filter(([, { to }]) => to !== entity);
      return blankRecord(entity, {
        ...Object.fromEntries(required.map((field) => [field.key, valueOf(field, number)])),
        ...Object.fromEntries(references.map(([key, { to }]) => [key, `${to}-${number}`])),
        id: `${entity}-${number}`,
      });
    }),
  );
