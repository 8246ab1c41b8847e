import { normalizeSearchText } from './search-text.ts';

/** Categories and prepositions that people add to a landmark's name, in English, German, French, Spanish and Russian. */
const GENERIC_WORDS = new Set(
  normalizeSearchText(`
    bakery bank bar cafe cemetery church cinema clinic garage hospital hotel library museum pharmacy pool
    pub restaurant school shop stadium station store supermarket theatre at in near on the
    apotheke autohaus bäckerei baumarkt bibliothek firma friedhof kindergarten kino kirche kita klinik krankenhaus
    praxis schule schwimmbad stadion supermarkt tankstelle theater werkstatt am an auf bei der im
    bibliothèque boulangerie école église hôpital musée pharmacie piscine supermarché à au
    banco biblioteca cafetería colegio farmacia gasolinera iglesia museo panadería piscina restaurante supermercado en
    аптека банк бассейн библиотека больница гостиница кафе магазин музей отель ресторан супермаркет школа в на у
  `).split(' '),
);

/** Returns the normalized words of `text` that identify a landmark: "ibis" for "Hotel Ibis". */
export function removeGenericWords(text: string): string {
  return normalizeSearchText(text)
    .split(' ')
    .filter(word => !GENERIC_WORDS.has(word))
    .join(' ');
}
