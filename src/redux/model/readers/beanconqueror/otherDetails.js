// Whatever else a bean says becomes lines for its notes, also under a key that a later version of Beanconqueror adds.
import { t } from '@lingui/core/macro';
import has from 'lodash/has';
import lowerCase from 'lodash/lowerCase';
import upperFirst from 'lodash/upperFirst';

import { remarkOf } from '@/redux/model/readers/foreign/foreignValues';

/** @type {Record<string, () => string>} */
const LABELS = {
  buyDate: () => t`Bought on`,
  bestDate: () => t`Use-by date`,
  roast_custom: () => t`Roast level`,
  roast_range: () => t`Degree of roast`,
  bean_roasting_type: () => t`Roasted for`,
  beanMix: () => t`Mix`,
  cupping_points: () => t`Cupping points`,
  ean_article_number: () => t`Article number`,
  farmer: () => t`Farmer`,
  elevation: () => t`Elevation`,
  harvest_time: () => t`Harvest`,
  certification: () => t`Certification`,
  percentage: () => t`Share in percent`,
  frozenStorageType: () => t`Stored in`,
};

/** Their values are names such as COFFEE_TUBE. */
const CHOICES = ['bean_roasting_type', 'beanMix', 'frozenStorageType'];
const NOT_CHOSEN = ['', 'UNKNOWN', 'SINGLE_ORIGIN'];

/**
 * @param {string} key Beanconqueror's.
 * @param {string} text
 * @returns {string | undefined}
 */
export function remarkOnDetail(key, text) {
  const isChoice = CHOICES.includes(key);
  if (isChoice && NOT_CHOSEN.includes(text.toUpperCase().replace(' ', '_'))) return undefined;
  const label = has(LABELS, [key]) ? LABELS[key]() : upperFirst(lowerCase(key));
  return remarkOf(label, isChoice ? lowerCase(text) : text);
}
