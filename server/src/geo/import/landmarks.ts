import { normalizeSearchText } from '../search-text.ts';
import { hasTag, type OsmTags } from './osm-entities.ts';

/** Any value of these keys makes a named feature a landmark. */
const LANDMARK_KEYS = [
  'amenity',
  'building',
  'craft',
  'healthcare',
  'leisure',
  'office',
  'shop',
  'tourism',
];

const LANDMARK_TAGS = Object.entries({
  aeroway: ['aerodrome'],
  landuse: ['cemetery', 'commercial', 'industrial', 'retail'],
  railway: ['station', 'halt'],
});

/** Street furniture, whose `name` is that of its operator or subject. */
const EXCLUDED_TAGS = Object.entries({
  amenity: ['atm', 'bench', 'post_box', 'shelter', 'vending_machine'],
  tourism: ['artwork', 'information'],
});

const NAME_KEYS = ['name', 'alt_name', 'loc_name', 'short_name'];

function isLandmark(tags: OsmTags): boolean {
  const hasAnyTag = (entries: [string, string[]][]) =>
    entries.some(([key, values]) => hasTag(tags, key, values));
  return (
    (LANDMARK_KEYS.some(key => key in tags) || hasAnyTag(LANDMARK_TAGS)) &&
    !hasAnyTag(EXCLUDED_TAGS)
  );
}

/** Returns the names of a business, station, park or other named destination. */
export function getLandmark(tags: OsmTags) {
  if (!tags.name || !isLandmark(tags)) {
    return undefined;
  }
  const names = NAME_KEYS.flatMap(key => tags[key]?.split(';') ?? []);
  return {
    name: tags.name,
    searchNames: [...new Set(names.map(normalizeSearchText))].filter(Boolean),
  };
}
