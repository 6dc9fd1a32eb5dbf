// What the screens say about a kind of item. Other languages inflect these, so each is a whole message.
import { plural, t } from '@lingui/core/macro';

/** @import { LibraryKind } from '@/redux/model/records/records' */

/** @satisfies {Record<LibraryKind, () => Record<string, string>>} */
const WORDS = {
  beans: () => ({
    add: t`Add bean`,
    create: t`New bean`,
    edit: t`Edit bean`,
    none: t`No beans yet`,
    purpose: t`Add each bag of coffee that you pull shots of.`,
    gone: t`This bean is no longer in the library`,
    askDelete: t`Delete this bean?`,
    cannotDelete: t`It cannot be deleted. An archived bean is hidden from pickers, and still shows on its shots.`,
  }),
  machines: () => ({
    add: t`Add machine`,
    create: t`New machine`,
    edit: t`Edit machine`,
    none: t`No machines yet`,
    purpose: t`A shot can name its machine. The next shot keeps it.`,
    gone: t`This machine is no longer in the library`,
    askDelete: t`Delete this machine?`,
    cannotDelete: t`It cannot be deleted. An archived machine is hidden from pickers, and still shows on its shots.`,
  }),
  grinders: () => ({
    add: t`Add grinder`,
    create: t`New grinder`,
    edit: t`Edit grinder`,
    none: t`No grinders yet`,
    purpose: t`A shot can name its grinder. The next shot keeps it.`,
    gone: t`This grinder is no longer in the library`,
    askDelete: t`Delete this grinder?`,
    cannotDelete: t`It cannot be deleted. An archived grinder is hidden from pickers, and still shows on its shots.`,
  }),
  baskets: () => ({
    add: t`Add basket`,
    create: t`New basket`,
    edit: t`Edit basket`,
    none: t`No baskets yet`,
    purpose: t`A shot can name its basket. The next shot keeps it.`,
    gone: t`This basket is no longer in the library`,
    askDelete: t`Delete this basket?`,
    cannotDelete: t`It cannot be deleted. An archived basket is hidden from pickers, and still shows on its shots.`,
  }),
};

/** @param {LibraryKind} kind */
export const wordsFor = (kind) => WORDS[kind]();

/**
 * @param {LibraryKind} kind
 * @param {number} count
 */
export const describeUse = (kind, count) =>
  ({
    beans: plural(count, { one: 'This bean is on # shot', other: 'This bean is on # shots' }),
    machines: plural(count, { one: 'This machine is on # shot', other: 'This machine is on # shots' }),
    grinders: plural(count, { one: 'This grinder is on # shot', other: 'This grinder is on # shots' }),
    baskets: plural(count, { one: 'This basket is on # shot', other: 'This basket is on # shots' }),
  })[kind];
