/** @import { Catalogue } from '@/redux/model/values/language' */

/** @type {Record<string, () => Promise<{ default: Catalogue }>>} Each is a chunk of its own. */
const LOADERS = {
  de: () => import('@/locales/de.po'),
  es: () => import('@/locales/es.po'),
  fr: () => import('@/locales/fr.po'),
  it: () => import('@/locales/it.po'),
  nl: () => import('@/locales/nl.po'),
  pl: () => import('@/locales/pl.po'),
  pt: () => import('@/locales/pt.po'),
  ja: () => import('@/locales/ja.po'),
  'zh-Hans': () => import('@/locales/zh-Hans.po'),
};

/** @param {string} language */
export const loadCatalogue = async (language) => (language === 'en' ? {} : (await LOADERS[language]()).default);
