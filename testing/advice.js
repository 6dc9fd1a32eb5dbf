/** Words that judge a shot or advise on one, by language. The app's own text has none of them. A * stands for any ending. */
const ADVICE = {
  en: 'better|wors[et]|improv*|should*|recommend*|suggest*|ideal*|optim(al|um|i[sz])*|perfect*|too (fine|coarse|fast|slow)|(under|over)[- ]?extract*',
  de: 'besser*|schlechte*|verbesser*|sollte*|empf[eo]hl*|empfiehl*|vorschl[aä]g*|ideal*|optim(al|um|ier)*|perfekt*|zu (fein|grob|schnell|langsam)|(unter|über)extra*',
  es: '(es|más) mejor|mejor que|peor*|mejora*|deber[ií]a*|recom(ie|e)nd*|sug(ie|e)r*|ideal*|[oó]ptim*|perfect*|demasiado (fin|grues|rápid|lent)*|(sub|sobre)extra*',
  fr: 'mieux|meilleure? que|pire*|amélior*|devr(ai|iez)*|recommand*|conseill*|sugg[eéè]*|idéa[lu]*|optim(al|aux|um|is)*|parfait*|trop (fin|gros|rapide|lent|vite)*|(sous|sur)-?extra*',
  it: 'meglio|migliore di|peggio*|miglior(a|ia)*|dovre(bb|st)*|consigli*|raccomand*|sugger*|ideal*|ottim*|perfett*|troppo (fin|gross|veloc|lent)*|(sotto|sovra)[- ]?estra*',
  nl: 'beter*|slechte*|zou (je )?moeten|aanbe[vl]*|aanrade*|advie*|advise*|suggest*|ide(aal|ale)|optim(aal|al|um)*|perfect*|te (fijn|grof|snel|langzaam)|(onder|over)(ge)?[eë]xtra*',
  pl: 'lepsz*|lepiej|gorsz*|najgorsz*|ulepsz*|powin(ie|n)*|zalec*|poleca*|suger*|sugest*|idealn*|optymaln*|perfekcyjn*|(za|zbyt) (drobn|grub|szybk|woln)*|(nad|pod|niedo)ekstra*|(niedo|prze)parzon*',
  pt: '(é|ficou) melhor|melhor (do )?que|pior*|melhora*|melhoria*|deveria*|recomend*|suger*|sugest*|idea(l|is)|ótim*|otimiz*|perfeit*|(fin|gross|rápid|lent)[oa] demais|(sub|super|sobre)extra*',
  ja: 'より良|よりよ|悪い|改善|べき|おすすめ|お勧め|推奨|提案|理想|最適|完璧|(細か|粗|速|早|遅)すぎ|未抽出|過抽出|抽出不足',
  'zh-Hans': '更好|更差|改善|改进|应该|建议|推荐|理想|最优|优化|完美|[太过][细粗快慢]|萃取不足|过度萃取|过萃|欠萃',
};

/** Japanese and Chinese put no spaces between words. */
const patternOf = (language, words = ADVICE[language].replaceAll('*', '\\p{L}*')) =>
  new RegExp(/^(ja|zh)/.test(language) ? words : `(?<!\\p{L})(${words})(?!\\p{L})`, 'giu');

const findAdvice = (text, language = 'en') => text.match(patternOf(language)) ?? [];

module.exports = { findAdvice };
