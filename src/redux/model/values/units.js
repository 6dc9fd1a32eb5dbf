/** @import { Field } from '@/redux/model/records/fields' */
/** @typedef {'C' | 'F'} TempUnit */

/** @param {number} fahrenheit */
export const toCelsius = (fahrenheit) => ((fahrenheit - 32) * 5) / 9;

/** @param {number} celsius */
const toFahrenheit = (celsius) => (celsius * 9) / 5 + 32;

/** @param {number} value */
const unchanged = (value) => value;

/**
 * How a field's stored number relates to the one that the user sees.
 * @param {Field} field
 * @param {TempUnit} tempUnit
 */
export const scaleOf = (field, tempUnit) =>
  field.kind === 'temperature' && tempUnit === 'F'
    ? { unit: '°F', toShown: toFahrenheit, toStored: toCelsius }
    : { unit: field.unit ?? '', toShown: unchanged, toStored: unchanged };
