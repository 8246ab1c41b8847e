import type { SeededRandom } from '../seeded-random.ts';

const NAME_STEMS = `
  Acorn Albion Alder Amber Anchor Anvil Apple Archer Ash Aspen Badger Baker
  Barley Beech Bell Birch Bishop Bramble Brewer Briar Brook Candle Canon Carter
  Cedar Chapel Cherry Chestnut Clover Cooper Copper Corn Crane Crown Cypress
  Dairy Dove Draper Eagle Elder Elm Falcon Fern Finch Flax Fletcher Forge
  Fountain Fox Garden Glover Granary Guild Harvest Hawthorn Hazel Heather Heron
  Holly Hunter Iris Ivy Juniper Kestrel Kiln King Lantern Larch Lark Laurel
  Lilac Linden Magpie Mallow Malt Manor Maple Marsh Mason Meadow Mercer Mill
  Mint Mulberry Myrtle Oak Osprey Otter Pear Pilgrim Pine Plough Poplar Poppy
  Potter Primrose Quarry Queen Quince Raven Reed Robin Rose Rowan Saddler
  Saffron Salt School Shepherd Silver Sorrel Sparrow Spring Spruce Stable Stone
  Swallow Swan Sycamore Tailor Tanner Theatre Thistle Timber Tower Tulip Union
  Vine Violet Walnut Weaver Well Wheat Willow Windmill Wren Yarrow Yew
`
  .trim()
  .split(/\s+/);

const NAME_SUFFIXES = {
  throughStreet: [
    'Street',
    'Street',
    'Street',
    'Road',
    'Lane',
    'Way',
    'Row',
    'Drive',
  ],
  deadEnd: ['Close', 'Court', 'Place'],
};

export type StreetNameGenerator = (kind: keyof typeof NAME_SUFFIXES) => string;

/** Returns a generator that never repeats a name. */
export function createStreetNameGenerator(
  random: SeededRandom,
): StreetNameGenerator {
  const usedNames = new Set<string>();
  return function generateName(kind): string {
    const name = `${random.pickItem(NAME_STEMS)} ${random.pickItem(NAME_SUFFIXES[kind])}`;
    if (usedNames.has(name)) {
      return generateName(kind);
    }
    usedNames.add(name);
    return name;
  };
}
