// A brew's tools, water and kind of drink become setup tags, and its flavours taste tags.
import { createTagFitter } from '@/redux/model/readers/foreign/foreignTags';
import { byId } from '@/redux/model/values/ids';
import { FLAVOURS } from './flavourVocabulary';

/** @import { LibraryMatcher } from '@/redux/model/readers/foreign/libraryMatcher' */
/** @import { Brew, Content } from './backupContent' */

/** @param {{ flavours: string[], flavourNumbers: number[] }} tastes */
export const nameFlavours = ({ flavours, flavourNumbers }) => [
  ...flavours,
  ...flavourNumbers.flatMap((number) => FLAVOURS[number - 1] ?? []),
];

/**
 * @param {Content} content
 * @param {Map<string, string>} basketIds The tools that are baskets.
 * @param {LibraryMatcher} matcher
 */
export function createBrewTagger({ preparations, waters }, basketIds, matcher) {
  const fit = createTagFitter(matcher);
  const tools = preparations.flatMap((preparation) => preparation.tools).filter(({ id }) => !basketIds.has(id));
  const named = byId([...tools, ...waters].filter(({ id }) => id !== ''));
  /** @param {Brew} brew */
  return ({ toolIds, details: { waterId, drink, ...tastes } }) => ({
    setupTagIds: fit('setup', [...[...toolIds, waterId].flatMap((id) => named.get(id) ?? []), { name: drink }]),
    tasteTagIds: fit(
      'taste',
      nameFlavours(tastes).map((name) => ({ name })),
    ),
  });
}
