// The two files that Beanconqueror shares of a single brew.
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';

import { beansOf, brewsOf } from '@/redux/model/readers/beanconqueror/backupContent';
import { toBean } from '@/redux/model/readers/beanconqueror/beanRecords';
import { readFlow } from '@/redux/model/readers/beanconqueror/flows';
import { fitBrew } from '@/redux/model/readers/beanconqueror/toRecords';
import { textOf } from '@/redux/model/readers/foreign/jsonValues';
import { OUR_SCALE } from '@/redux/model/readers/foreign/ratingScale';
import { dateOf, toShotFile } from './shotFile';

/** The graph alone, with no date, dose or bean. @param {unknown} json */
export function readBareFlow(json) {
  const { measured, clockMs } = readFlow(json);
  const clock = Number.isNaN(clockMs) ? undefined : new Date(clockMs).toISOString().slice(11, 23);
  return toShotFile({ date: null, clock, measured });
}

/** @param {any} json */
export const isForVisualizer = (json) => 'brewFlow' in json || ('brew' in json && 'mill' in json);

/**
 * The shot has the brew's own id, so a backup that holds the same brew adds no second shot.
 * @param {any} json
 */
export function readForVisualizer(json) {
  const [[brew], [bean]] = [brewsOf([json.brew]), beansOf([json.bean])];
  const style = textOf(json.preparation?.style_type);
  const machine = textOf(json.preparation?.name);
  const { roastDate, notes, ...details } = omit(
    toBean(bean, null, null),
    'id',
    'name',
    'createdAt',
    'updatedAt',
    'fieldTimes',
  );
  return toShotFile({
    ...(brew.id && { id: brew.id }),
    date: dateOf(brew.pulledAt),
    measured: readFlow(json.brewFlow).measured,
    figures: { doseG: brew.dose, timeS: brew.time },
    values: fitBrew(brew, OUR_SCALE),
    notes: brew.note,
    grinder: textOf(json.mill?.name),
    machine,
    otherBrew: style === '' || style === 'ESPRESSO' ? '' : machine || style,
    bean: {
      name: bean.name,
      roaster: bean.roaster,
      roastDate: roastDate ?? '',
      notes: notes ?? '',
      details: mapValues(details, (value) => ({ value })),
    },
  });
}
