// What the screens say about a kind of item. Other languages inflect these, so each is a whole message.
import { plural, t } from '@lingui/core/macro';

/** @import { ItemKind, LibraryKind } from '@/redux/model/records/records' */

/** @satisfies {Record<ItemKind, () => Record<string, string>>} */
const WORDS = {
  beans: () => ({
    add: t`Add bean`,
    create: t`New bean`,
    edit: t`Edit bean`,
    none: t`No beans yet`,
    purpose: t`Add a bean for each bag of coffee you use.`,
    gone: t`This bean is no longer in the library`,
    askDelete: t`Delete this bean?`,
    cannotDelete: t`It cannot be deleted. An archived bean can no longer be chosen, but still appears on its shots.`,
  }),
  machines: () => ({
    add: t`Add machine`,
    create: t`New machine`,
    edit: t`Edit machine`,
    none: t`No machines yet`,
    purpose: t`Choose a machine for one shot, and it carries over to the next.`,
    gone: t`This machine is no longer in the library`,
    askDelete: t`Delete this machine?`,
    cannotDelete: t`It cannot be deleted. An archived machine can no longer be chosen, but still appears on its shots.`,
  }),
  grinders: () => ({
    add: t`Add grinder`,
    create: t`New grinder`,
    edit: t`Edit grinder`,
    none: t`No grinders yet`,
    purpose: t`Choose a grinder for one shot, and it carries over to the next.`,
    gone: t`This grinder is no longer in the library`,
    askDelete: t`Delete this grinder?`,
    cannotDelete: t`It cannot be deleted. An archived grinder can no longer be chosen, but still appears on its shots.`,
  }),
  baskets: () => ({
    add: t`Add basket`,
    create: t`New basket`,
    edit: t`Edit basket`,
    none: t`No baskets yet`,
    purpose: t`Choose a basket for one shot, and it carries over to the next.`,
    gone: t`This basket is no longer in the library`,
    askDelete: t`Delete this basket?`,
    cannotDelete: t`It cannot be deleted. An archived basket can no longer be chosen, but still appears on its shots.`,
  }),
  tags: () => ({
    add: t`Add tag`,
    none: t`No tags yet`,
    purpose: t`A tag says what else was different about a shot, such as a puck screen, a water or a flavour.`,
  }),
};

/**
 * @template {ItemKind} Kind
 * @param {Kind} kind
 */
export const wordsFor = (kind) => /** @type {ReturnType<(typeof WORDS)[Kind]>} */ (WORDS[kind]());

/**
 * @param {LibraryKind} kind
 * @param {number} count
 */
export const describeUse = (kind, count) =>
  ({
    beans: plural(count, { one: 'This bean is used in # shot', other: 'This bean is used in # shots' }),
    machines: plural(count, { one: 'This machine is used in # shot', other: 'This machine is used in # shots' }),
    grinders: plural(count, { one: 'This grinder is used in # shot', other: 'This grinder is used in # shots' }),
    baskets: plural(count, { one: 'This basket is used in # shot', other: 'This basket is used in # shots' }),
  })[kind];
