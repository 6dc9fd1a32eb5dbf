import { blankRecord } from '@/redux/model/records/fields';
import { newTag } from '@/redux/model/records/tags';

const AT = '2026-11-01T08:00:00.000Z';

export const aBean = (values) =>
  blankRecord('beans', { id: 'bean', name: 'Nyeri AA', createdAt: AT, updatedAt: AT, ...values });

export const anItem = (kind, values) =>
  blankRecord(kind, { id: kind, name: `My ${kind}`, createdAt: AT, updatedAt: AT, ...values });

export const aShot = (values) =>
  blankRecord('shots', { id: 'shot', beanId: 'bean', pulledAt: AT, createdAt: AT, updatedAt: AT, ...values });

export const aPortion = (values) =>
  blankRecord('portions', {
    id: 'portion',
    beanId: 'bean',
    weightG: 18,
    frozenDate: AT.slice(0, 10),
    createdAt: AT,
    updatedAt: AT,
    ...values,
  });

export const aTag = (name, type = 'setup', values) => newTag({ name, type, createdAt: AT, ...values });

export const anEvent = (values) =>
  blankRecord('events', {
    id: 'event',
    name: 'Burrs changed',
    happenedAt: AT,
    createdAt: AT,
    updatedAt: AT,
    ...values,
  });

/** A record without the times at which it was made and changed. */
export const contentOf = ({ createdAt, updatedAt, fieldTimes, ...content }) => content;
