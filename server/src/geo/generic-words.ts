import { normalizeSearchText } from './search-text.ts';

/** Categories and prepositions that people add to a landmark's name, in English, German, French, Spanish and Russian. */
const GENERIC_WORDS = new Set(
  normalizeSearchText(`
    bakery bank bar cafe church cinema clinic hospital hotel museum pharmacy pub restaurant
    school shop station store supermarket at in near on the
    apotheke bäckerei firma kino kirche krankenhaus praxis schule supermarkt tankstelle am an auf bei der im
    boulangerie école église hôpital musée pharmacie supermarché à au
    banco cafetería colegio farmacia iglesia museo panadería restaurante supermercado en
    аптека банк больница гостиница кафе магазин музей отель ресторан супермаркет школа в на у
  `).split(' '),
);

/** Returns the normalized words of `text` that identify a landmark: "ibis" for "Hotel Ibis". */
export function removeGenericWords(text: string): string {
  return normalizeSearchText(text)
    .split(' ')
    .filter(word => !GENERIC_WORDS.has(word))
    .join(' ');
}
