// Messages run as they do on Hermes, which has no Intl.PluralRules of its own.
delete Intl.PluralRules;
require('@/redux/device/pluralRules');
require('@/redux/model/values/language').speakEnglish();
