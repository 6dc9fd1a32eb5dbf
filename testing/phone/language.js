// Hermes has no more of Intl than this, and on iOS its formatters lack formatToParts.
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'].includes(name)) delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;
require('@/redux/device/pluralRules');
require('@/redux/model/values/language').speakEnglish();
