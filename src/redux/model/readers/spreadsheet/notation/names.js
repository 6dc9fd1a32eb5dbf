// Names as Markdown, Obsidian, Notion and spreadsheets write them: with links, pictures and emphasis.
import unescape from 'lodash/unescape';

/** Each kind of markup, with the text that a reader sees of it. @type {[RegExp, string][]} */
const MARKUP = [
  [/^=HYPERLINK\(".*?"[,;] ?"(.*)"\)$/i, '$1'],
  [/!\[\[[^\]]*\]\]|!\[[^\]]*\]\([^)]*\)|\[\^\w+\]|<\/?(a|b|i|em|img|mark|span|strong)\b[^>]*>/g, ''],
  // [[Beans/Kenya#Notes]] and [[Beans/Kenya|Kenya AA]].
  [/\[\[(?:[^\]|]*\|([^\]]*)|(?:[^\]]*\/)?([^\]#]*?)(?:\.md)?(?:#[^\]]*)?)\]\]/g, '$1$2'],
  // [Kenya](address) and [Kenya][1].
  [/\[((?:[^[\]]|\[[^\]]*\])+)\](?:\((?:[^()]|\([^()]*\))*\)|\[[^\]]*\])/g, '$1'],
  // Notion's "Kenya (address)", and an address that follows the name.
  [/ \((?:\w+:\/\/|www\.)\S*\)| \(\S+\.(?:md|html|csv)\)|[ :–-]+<?https?:\/\/\S+/g, ''],
  [/^([*_"']|==|~~)([^*_"'=~]+)\1$|^\[([^[\]]+)\]$/, '$2$3'],
  [/\\([!-/:-@[-`{-~])/g, '$1'],
];

const LONGEST_WITH_MARKUP = 2000;

/** @param {string} text @returns {string} The text itself, where nothing else is left of it. */
export function withoutMarkup(text) {
  if (text === '' || text.length > LONGEST_WITH_MARKUP || !/[[(<*_"'=~\\&:]/.test(text)) return text;
  return unescape(MARKUP.reduce((rest, [markup, shown]) => rest.replace(markup, shown).trim(), text)) || text;
}
