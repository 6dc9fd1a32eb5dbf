// The headers under which a column holds tags without being asked, in each of the app's languages. They are written
// without case or accents. "Tag" alone is German for "day".

export const TAG_HEADERS = {
  setup:
    /^(setup tags|tags de (setup|preparation|preparo)|tag di preparazione|etiquetas de preparacion|tagi przygotowania|tags|labels|schlagworter|etiquettes|etiquetas|etichette|tagi|セットアップタグ|タグ|配置标签|标签)$/,
  taste:
    /^((taste|tasting|flavou?r) tags|geschmacks ?tags|tags de (gout|sabor)|etiquetas de sabor|tag di gusto|smaaktags|tagi smaku|味のタグ|风味标签)$/,
};

/** What people write under a header such as "Milk" for a shot without any. */
export const NO_TAG =
  /^(none|keine?[rs]?|ohne|aucune?|sans|ningun[oa]|sin|nessun[oa]|senza|geen|brak|bez|nenhuma?|sem|なし|无)$/;
