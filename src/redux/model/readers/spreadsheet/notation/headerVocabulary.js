// What people call each column, in English, German, French, Spanish, Italian, Portuguese and Dutch.
// A term is written without case and accents, and ends in a unit only if it needs one. Earlier terms win over
// later ones, and a term under several fields goes to the one that the column's content fits.

export const HEADER_WORDS = {
  timeS: `shot time, total time, extraction time, brew time, pull time, duration, shot duration, total duration,
    extraction duration, brewing time, brew duration, run time, elapsed time, elapsed, bezugszeit, bezugsdauer,
    durchlaufzeit, extraktionszeit, bruhzeit, bruehzeit, gesamtzeit, laufzeit, dauer, temps extraction, temps total,
    temps ecoulement, duree, duree extraction, tiempo extraccion, tiempo total, duracion, tempo estrazione,
    tempo erogazione, tempo totale, durata, tempo extracao, duracao, doorlooptijd, extractietijd, duur, time, timer,
    seconds, zeit, temps, tiempo, tempo, tijd, shot s, extraction s, total s, pull s, brew s, t s`,
  pulledAt: `pulled at, date time, datetime, date and time, shot date, brew date, date, timestamp, time stamp,
    date brewed, date pulled, brewed at, brewed on, brewed, pulled, pulled on, logged, logged at, started at,
    creation date, created at, created, start time, start, datum uhrzeit, datum zeit, datum, zeitstempel, zeitpunkt,
    date heure, horodateur, fecha hora, fecha, marca temporal, data ora, data hora, data, when, day, tag, jour, dia,
    giorno, dag, time, zeit`,
  clock: `time of day, clock, clock time, uhrzeit, heure, hora, ora, orario, tijdstip, hour, start time, start, time,
    zeit, tijd, timestamp, when`,
  doseG: `dose, dose in, dose weight, dosage, dosing, coffee in, weight in, in, input, input weight, in weight,
    dry weight, dry dose, dry, grounds, grounds weight, ground coffee, ground weight, grind weight, coffee weight,
    bean weight, beans in, dosis, dosierung, einwaage, kaffeemenge, kaffeemehl, mehlmenge, mahlgut, mahlmenge,
    bohnenmenge, pulver, rein, poids cafe, dose cafe, entree, entrada, peso caffe, ingresso, coffee, beans, kaffee,
    bohnen, cafe, caffe, koffie`,
  yieldG: `yield, output, out, weight out, out weight, coffee out, dose out, liquid out, yield out, yield weight,
    output weight, beverage weight, beverage, beverage quantity, drink weight, shot weight, espresso weight, brew weight, total weight,
    final weight, end weight, liquid, liquid weight, in cup, cup weight, ausbeute, ertrag, bezugsmenge, bezugsgewicht,
    ausgabe, auswaage, getrankemenge, espressomenge, raus, rendement, sortie, poids tasse, poids en tasse, en tasse,
    rendimiento, salida, bebida, peso en taza, en taza, resa, in tazza, peso in tazza, uscita, bevanda, rendimento,
    saida, opbrengst, uit, espresso, volume,
    shot g, shot ml, cup g, drink g, extraction g, extraction yield g`,
  grindSetting: `grind setting, grinder setting, grind size, grind, grind level, grind number, grind no, setting,
    grind clicks, clicks, grinder clicks, mahlgrad, mahlstufe, einstellung, mouture, reglage, reglage moulin,
    reglage mouture, molienda, molido, ajuste, macinatura, macinazione, grado macinatura, moagem, maalgraad, maling,
    grinder, mill, muhle`,
  tempC: `temperature, temp, brew temperature, brew temp, water temperature, water temp, pid, pid temp, boiler temp,
    boiler temperature, group temp, temperatur, bruhtemperatur, bruehtemperatur, wassertemperatur, temperature eau,
    temperatura, temperatura agua, temperatura acqua, temperatuur, degrees, t c, t f, water c, water f`,
  preinfusionS: `preinfusion, preinfusion time, preinfusion duration, preinf, pi, pi time, bloom, bloom time,
    prainfusion, praeinfusion, vorbruhzeit, vorbruhen, preinfusione, preinfusao, preinfusie`,
  pressureBar: `pressure, brew pressure, peak pressure, max pressure, druck, bruhdruck, pression, presion, pressione,
    pressao, druk`,
  grinderRpm: `grinder speed, grind speed, mill speed, burr speed, speed rpm, grinder rpm, grind rpm, mill rpm, drehzahl,
    vitesse moulin, velocidad molino, giri, toerental`,
  firstDripS: `first drip, first drop, first drips, first drops, first drip time, first drop time, time first drip,
    time first drop, 1st drip, 1st drop, erster tropfen, premiere goutte, primera gota, prima goccia, primeira gota,
    eerste druppel`,
  tdsPercent: 'tds, total dissolved solids, dissolved solids',
  extraction: `ey, extraction yield, extraction percent, yield percent, extraktion percent, extraccion percent,
    estrazione percent`,
  overall: `overall, overall rating, overall impression, overall score, rating, score, stars, star rating,
    taste rating, taste score, enjoyment, tasty, grade, bewertung, gesamt, gesamteindruck, wertung, sterne, punkte,
    note globale, evaluation, etoiles, valoracion, puntuacion, calificacion, estrellas, voto, valutazione, punteggio,
    stelle, avaliacao, beoordeling, cijfer, quality, taste, geschmack, gout, sabor, gusto, note, nota`,
  sweetness: 'sweetness, sweet, susse, suesse, douceur, sucrosite, dulzor, dulzura, dolcezza, docura, zoetheid',
  acidity: 'acidity, acid, sourness, sour, saure, saeure, acidite, acidez, acidita, zuurgraad',
  bitterness: 'bitterness, bitter, bitterkeit, amertume, amargor, amargura, amarezza, amaro, bitterheid',
  body: 'body, mouthfeel, korper, koerper, corps, cuerpo, corpo',
  isPersonalBest:
    'personal best, is personal best, best, pb, best brew, bester, bestleistung, meilleur, mejor, migliore',
  beanName: `bean, beans, bean name, coffee name, coffee bean, coffee beans, bean type, coffee, bohne, bohnen, kaffee, kaffeesorte, sorte,
    cafe, grain, grains, grano, granos, caffe, miscela, chicchi, grao, boon, bonen, koffie, blend, bag, name, nom,
    nombre, nome, espresso, roast`,
  roaster: `roaster, roastery, roasted by, bean brand, brand, roster, roester, rosterei, roesterei, torrefacteur,
    tostador, tostaduria, torrefazione, torrefattore, branderij`,
  roastDate: `roast date, roasting date, roasted, roasted on, date roasted, rostdatum, roestdatum, date torrefaction,
    fecha tueste, fecha tostado, data tostatura, data torra, branddatum, roast`,
  roastLevel: 'roast level, roast, roast degree, rostgrad, rostung, torrefaction, tueste, tostatura, torra',
  origin: 'origin, country, herkunft, land, origine, pays, origen, pais, provenienza, origem, herkomst',
  process: 'process, processing, aufbereitung, procede, traitement, proceso, processo, lavorazione',
  machineName: 'machine, coffee machine, maschine, espressomaschine, siebtrager, maquina, cafetera, macchina',
  grinderName: `grinder, grinder model, mill, muhle, muehle, kaffeemuhle, moulin, molino, molinillo, macinacaffe,
    macinino, macinadosatore, moedor, molen`,
  method: `method, brew method, brewing method, preparation method, preparation, brewer, brew type, methode,
    bruhmethode, zubereitung, zubereitungsart, metodo, preparacion, preparazione, preparo, zetmethode`,
  basketName: 'basket, basket size, filter basket, sieb, panier, filtre, cesta, canasta, cestello, filtro, bakje',
  notes: `notes, note, comments, comment, tasting notes, taste notes, remarks, observations, notizen, notiz,
    bemerkung, bemerkungen, kommentar, anmerkung, anmerkungen, commentaire, commentaires, remarques, remarque, notas,
    nota, comentarios, comentario, observaciones, commenti, commento, observacoes, notities, opmerkingen, description,
    impressions, thoughts, taste, tasting, flavour, flavor, result, geschmack, gout, sabor, gusto`,
  ratio: 'ratio, brew ratio, verhaltnis, bruhverhaltnis, rapport, rapporto, relacion, proporcion, verhouding',
};

/** A header with one of these words, which is no term above, is a column of notes. */
export const NOTE_WORDS = /\b(notes?|comments?|remarks?|\w*notiz(en)?)\b/;

/** @param {string} words */
const setOf = (words) => new Set(words.split(/\s+/));

/** Words that only join others. */
export const LINKING_WORDS = setOf('the my to de du d l la le del della di da do et y e und');

/** Words that mark what was measured, as against what was aimed at. */
export const MEASURED_WORDS = /\b(real|actual|measured|weighed|final|ist|reel|reelle|reale|effettivo)\b/g;

/** Words that add nothing to the rest of a header. */
export const SPARE_WORDS = setOf(`shot espresso name used amount value level of label log entry drink
  grado nivel niveau livello`);

/** Terms that are too common to name a field when another term, or an unknown word, stands beside them. */
export const WEAK_TERMS = setOf(`in out uit dry start when day tag data created best coffee bean
  beans cafe caffe kaffee koffie bag rating score result quality`);

/** Other words for "weight". */
export const WEIGHT_WORDS = /\b(mass|wt|amt|qty)\b/g;

/** A header with one of these words, which is no term above, is about something that a shot has no field for. */
export const OTHER_WORDS =
  /\b(target|goal|planned|expected|next|previous|prev|change|diff|delta|avg|average|ziel\w*|soll\w*|cible|objetivo|obiettivo|id|no|nr|number|count|index|flow\w*|water|milk|steam\w*|days?|age|price|cost|humidity|room|ambient|tamp\w*|retention|grind\w* (time|duration))\b/;

/** Each unit, by its spellings in headers and cells. */
export const UNIT_WORDS = {
  g: 'g gr gm gms grs gram grams gramm gramme grammes gramos grammi gramas',
  ml: 'ml cc',
  oz: 'oz ounce ounces',
  s: 's sec secs second seconds sek sekunden secondes seg segs segundos secondi seconden ss',
  ms: 'ms millis milliseconds',
  min: 'min mins minute minutes minuten',
  bar: 'bar bars',
  psi: 'psi',
  rpm: 'rpm',
  ppm: 'ppm',
  percent: 'percent pct',
  c: 'c celsius degc',
  f: 'f fahrenheit degf',
};
