// Finds words on a screen that are neither the language's nor the user's.
import { createRequire } from 'node:module';

import { textOn } from './checks.mjs';
import { messagesOf } from './translator.mjs';

const LANGUAGES = createRequire(import.meta.url)('../../locales/languages.json');

const wordsIn = (text) => text.toUpperCase().match(/\p{Script=Latin}{2,}/gu) ?? [];

/** What the tours type and import. */
const USERS_TEXT = new RegExp(
  [
    /[\w-]+\.(json|csv|zip|xlsx|md)/,
    /Nyeri( AA| Peaberry)?|Huila Décaf|Guji( Hambela)?|Cerrado|Tarrazú|Kayanza|Gayo|Santa Bárb(ara|…)|Café de Altura|House Blend/,
    /Example Roasters|Sample Street Coffee|Rösterei Muster|Washed|Natural|Kenya/,
    /Nariño Honey|Quay Roasters · Honey|Brazil|NEW BAG|cleaned the grinder and backflushed/,
    /Lever|Dual boiler|Flat 64|Hand mill|\d+\sg basket|Gasket changed|Descaled/,
    /Blackcurrant.*|Long finish|Thin, sharp|Cocoa and "round" body|With milk|Channelled at|Süß, a little dry|New puck screen|Even flow/i,
    /LUNAR-2A41|Acaia Lunar.*Varia AKU/,
    /WDT|Puck screen|Guest|Plum/,
    /\b(first|second|third)\b/,
    // A quarantined record, as its file has it.
    /^ +"\w+": .*/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'gi',
);

/** Units, names, and words that a language shares with English. */
const SHARED = {
  all: 'Espresso Shot Logger kg ml bar rpm min kB MB TDS CSV ABC',
  de: 'Details Filter System Name Ratio Dial-in Export Format Text Feedback Screenshots Maximum Minimum Import Snapshots Timer Pause',
  pl: 'System Body Model Ratio Dial-in Format E-mail Minimum Import Start Stop',
};

/** Words of a file or of the browser, by the screens that quote them. */
const QUOTED = [
  [
    /^Import, (which sheets|a workbook|columns|more fields)/,
    'Home Office Date Bean Brewer Dose Yield Time Water Filtered Coffee In Out',
  ],
  [/^Feedback/, 'Linux Windows Mac OS unknown de pl ja JP'],
];

/** The names of months and weekdays, alone and within a date. */
const calendarOf = (language) =>
  [
    { month: 'long' },
    { month: 'short' },
    { dateStyle: 'full' },
    { weekday: 'short', day: 'numeric', month: 'short' },
  ].flatMap((style) => {
    const { format } = new Intl.DateTimeFormat(language, style);
    return Array.from({ length: 12 }, (_, index) => format(Date.UTC(2026, 0, 2 + 31 * index)));
  });

/** A check that lists such words, in what is drawn and in what a screen reader is told. */
export function leftInEnglishFor(language) {
  // A translation that repeats its English vouches for none of its words.
  const translations = messagesOf(language).flatMap(({ english, translated }) =>
    translated.filter((reading) => !english.includes(reading)).map((reading) => reading.replace(/\{#?\w+\}/g, ' ')),
  );
  const known = new Set(
    [...translations, ...calendarOf(language), SHARED.all, SHARED[language] ?? '', ...Object.values(LANGUAGES)].flatMap(
      wordsIn,
    ),
  );
  /** A word with a full stop may be the start of a known one. */
  const isAbbreviation = (word, line) =>
    line.toUpperCase().includes(`${word}.`) && [...known].some((each) => each.startsWith(word));

  return async (page, screen = '') => {
    const quoted = wordsIn(QUOTED.find(([pattern]) => pattern.test(screen))?.[1] ?? '');
    const isForeign = (word, line) => !known.has(word) && !quoted.includes(word) && !isAbbreviation(word, line);
    return (await textOn(page))
      .split('\n')
      .filter((line) => wordsIn(line.replace(USERS_TEXT, ' ')).some((word) => isForeign(word, line)))
      .map((line) => `in English: ${line}`);
  };
}
