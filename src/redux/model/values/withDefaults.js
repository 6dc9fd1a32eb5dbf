import * as v from '@badrap/valita';

export const INSTANT_TEXT = v.string().assert((instant) => !Number.isNaN(Date.parse(instant)));

/**
 * Reads stored settings one by one, so that a missing or damaged one gets its default and the others are kept.
 * @template {Record<string, unknown>} T
 * @param {T} defaults
 * @param {{ [K in keyof T]: v.Type<T[K]> }} schemas
 * @param {any} stored
 */
export function withDefaults(defaults, schemas, stored) {
  const entries = Object.entries(defaults).map(([key, fallback]) => {
    const result = schemas[key].try(stored?.[key]);
    return [key, result.ok ? result.value : fallback];
  });
  return /** @type {T} */ (Object.fromEntries(entries));
}
