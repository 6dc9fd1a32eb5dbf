import { t } from '@lingui/core/macro';

import { FIELD } from '@/redux/model/records/fields';

/** @import { Bean } from '@/redux/model/records/records' */

/**
 * The facts under a bean's name: "Quay Roasters", "Kenya", "Washed", "Light roast".
 * @param {Bean} bean
 */
export const listOrigin = ({ roaster, origin, process, roastLevel, isDecaf }) => [
  roaster,
  origin,
  process,
  roastLevel &&
    { light: t`Light roast`, medium: t`Medium roast`, dark: t`Dark roast`, other: t`Other roast` }[roastLevel],
  isDecaf && FIELD.isDecaf.label(),
];

/**
 * The details that are too long for that line, where the coffee has them.
 * @param {Bean} bean
 * @returns {[label: string, value: string][]}
 */
export const listCoffeeFacts = (bean) =>
  /** @type {const} */ (['region', 'variety', 'flavours']).flatMap((key) => {
    const value = bean[key];
    return value ? [/** @type {[string, string]} */ ([FIELD[key].label(), value])] : [];
  });

/**
 * The web address in a bean's link, which may have been typed without "https://". A link from a file can be anything,
 * so one of any other kind has none, and stays text.
 * @param {string} link
 */
export function webAddressOf(link) {
  const address = /^[\w-]+(\.[\w-]+)+([/?#]|$)/.test(link) ? `https://${link}` : link;
  return /^https?:\/\/[^\s/]\S*$/i.test(address) ? address : null;
}
