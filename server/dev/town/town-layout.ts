import type { Vector } from './vectors.ts';

export const TOWN_NAME = 'Veldmark';
export const TOWN_CENTER = { lat: 52.05, lon: 7.35 };

export type RoadClass =
  | 'primary'
  | 'secondary'
  | 'tertiary'
  | 'residential'
  | 'living_street'
  | 'unclassified';
export type Zoning = 'oldTown' | 'urban' | 'suburban' | 'industrial';

interface District extends Vector {
  name: string;
  radiusM: number;
  zoning: Zoning;
}

interface MainRoad {
  name: string;
  roadClass: RoadClass;
  /** Spline control points, as "x,y" pairs in metres from TOWN_CENTER. */
  path: string;
}

export const RIVER_NAME = 'River Veld';
export const RIVER_PATH =
  '-7000,1700 -5600,1450 -4400,1950 -3300,1450 -2350,1620 -1650,1330 -1130,1130 -640,850 -100,830 420,770 790,450 900,20 1130,-400 1600,-640 2150,-1080 2900,-1150 3700,-1850 5200,-2000 7000,-2900';

/** Roads meet only at a shared control point, so they must not cross anywhere else. */
export const MAIN_ROADS: MainRoad[] = [
  {
    name: 'Veldmark Ring',
    roadClass: 'primary',
    path: '-330,1500 420,1430 1120,1330 1600,820 1720,150 1560,-620 1050,-1120 420,-1260 -180,-1560 -900,-1440 -1420,-860 -1400,-150 -1540,520 -1120,1150 -330,1500',
  },
  {
    name: 'Castle Boulevard',
    roadClass: 'secondary',
    path: '-540,260 -380,500 -80,540 380,420 540,200 560,-60',
  },
  {
    name: 'Rampart Boulevard',
    roadClass: 'secondary',
    path: '560,-60 470,-300 260,-520 -150,-540 -600,-330 -640,-30 -540,260',
  },
  {
    name: 'High Street',
    roadClass: 'tertiary',
    path: '-600,-330 -300,-130 0,0 200,240 380,420',
  },
  {
    name: 'Market Street',
    roadClass: 'tertiary',
    path: '-540,260 -250,160 0,0 90,-270 260,-520',
  },
  {
    name: 'Northfield Road',
    roadClass: 'secondary',
    path: '-80,540 -90,1020 -330,1500 -380,2050 -640,2620 -600,3600 -1100,4800 -1200,6000',
  },
  {
    name: 'Foundry Road',
    roadClass: 'primary',
    path: '380,420 760,860 1120,1330 1480,1700 1950,2250 2500,3200 3700,4200 4800,5800',
  },
  {
    name: 'Eastgate Road',
    roadClass: 'primary',
    path: '560,-60 1180,40 1720,150 2280,180 2950,520 4100,700 5500,1300 7000,1400',
  },
  {
    name: 'Abbey Road',
    roadClass: 'secondary',
    path: '260,-520 620,-780 1050,-1120 1330,-1640 1850,-2180 2300,-3200 3300,-4300 3700,-6000',
  },
  {
    name: 'Southmoor Road',
    roadClass: 'secondary',
    path: '-150,-540 -260,-1020 -180,-1560 40,-2050 60,-2650 -350,-3700 -200,-6000',
  },
  {
    name: 'Weststead Road',
    roadClass: 'primary',
    path: '-600,-330 -980,-640 -1420,-860 -1900,-1180 -2380,-1720 -3500,-2300 -4800,-3600 -7000,-4400',
  },
  {
    name: 'Heath Road',
    roadClass: 'secondary',
    path: '-540,260 -1020,320 -1540,520 -2150,480 -2850,680 -4000,350 -5400,500 -7000,0',
  },
  {
    name: 'College Avenue',
    roadClass: 'tertiary',
    path: '-90,1020 -480,1090 -800,760 -1020,320 -960,-150 -980,-640 -760,-1020 -900,-1440 -980,-1900 -1250,-2380',
  },
  {
    name: 'Harbour Avenue',
    roadClass: 'tertiary',
    path: '-90,1020 380,1010 760,860 1060,500 1180,40 1130,-220 860,-480 620,-780',
  },
  {
    name: 'Orchard Avenue',
    roadClass: 'tertiary',
    path: '380,1010 420,1430 560,1900 520,2480',
  },
  {
    name: 'Engine Avenue',
    roadClass: 'tertiary',
    path: '1060,500 1600,820 2050,1080 2620,1420',
  },
  {
    name: 'Beacon Avenue',
    roadClass: 'tertiary',
    path: '-640,-30 -960,-150 -1400,-150 -2000,-380 -2780,-480',
  },
  {
    name: 'Priory Avenue',
    roadClass: 'tertiary',
    path: '620,-780 420,-1260 620,-1820 900,-2520',
  },
  {
    name: 'Highfield Avenue',
    roadClass: 'tertiary',
    path: '-380,2050 100,1920 560,1900 1050,1900 1480,1700',
  },
  {
    name: 'Common Avenue',
    roadClass: 'tertiary',
    path: '-2150,480 -2000,80 -2000,-380 -2080,-800 -1900,-1180',
  },
  {
    name: 'Drovers Lane',
    roadClass: 'unclassified',
    path: '-2850,680 -2600,1200 -2480,1900 -1800,2150 -1300,2600 -640,2620 -50,2720 520,2480 1300,2600 1950,2250',
  },
  {
    name: 'Ferry Lane',
    roadClass: 'unclassified',
    path: '1950,2250 2400,1920 2620,1420 2700,950 2950,520 2950,-200 2620,-750 2480,-1550 1850,-2180',
  },
  {
    name: 'Boundary Lane',
    roadClass: 'unclassified',
    path: '1850,-2180 1400,-2480 900,-2520 500,-2720 60,-2650 -600,-2680 -1250,-2380 -1900,-2200 -2380,-1720 -2800,-1150 -2780,-480 -2980,100 -2850,680',
  },
  {
    name: 'Upland Way',
    roadClass: 'tertiary',
    path: '-5400,500 -4950,1300 -5050,2500 -3900,3300 -2700,3500 -1100,4800 500,4400 1900,4700 3700,4200',
  },
  {
    name: 'Marsh Causeway',
    roadClass: 'unclassified',
    path: '3700,4200 4300,2900 5300,2300 5500,1300 4900,-300 4700,-1400 4400,-3000 3300,-4300',
  },
  {
    name: 'Old Post Road',
    roadClass: 'tertiary',
    path: '3300,-4300 2100,-4500 900,-3900 -350,-3700 -1700,-4200 -3200,-3700 -4800,-3600',
  },
  {
    name: 'Moor Lane',
    roadClass: 'unclassified',
    path: '-4800,-3600 -5200,-2400 -4800,-1000 -5400,500',
  },
];

/** Where districts overlap, the first applies. Land outside all districts is rural. */
export const DISTRICTS: District[] = [
  { name: 'Old Town', x: -120, y: -260, radiusM: 720, zoning: 'oldTown' },
  { name: 'Ironworks', x: 1950, y: 1450, radiusM: 700, zoning: 'industrial' },
  { name: 'College Hill', x: -1050, y: 0, radiusM: 850, zoning: 'urban' },
  { name: 'Northbank', x: 350, y: 1150, radiusM: 850, zoning: 'urban' },
  { name: 'Harbourside', x: 1250, y: 300, radiusM: 750, zoning: 'urban' },
  { name: 'Abbey Quarter', x: 400, y: -950, radiusM: 850, zoning: 'urban' },
  { name: 'Highfield', x: -250, y: 1900, radiusM: 950, zoning: 'suburban' },
  { name: 'Eastgate', x: 2150, y: -50, radiusM: 750, zoning: 'suburban' },
  { name: 'Southmoor', x: -350, y: -1750, radiusM: 850, zoning: 'suburban' },
  { name: 'Priory Green', x: 1250, y: -1650, radiusM: 650, zoning: 'suburban' },
  { name: 'Weststead', x: -1650, y: -950, radiusM: 850, zoning: 'suburban' },
  { name: 'Heathside', x: -1950, y: 450, radiusM: 700, zoning: 'suburban' },
  { name: 'Upper Veld', x: -3300, y: 2950, radiusM: 480, zoning: 'suburban' },
  { name: 'Marsh End', x: 4450, y: 750, radiusM: 480, zoning: 'suburban' },
  { name: 'Abbots Cross', x: 2500, y: -3500, radiusM: 480, zoning: 'suburban' },
];

/** Equal coordinate pairs in `path` yield the same object. */
export function parsePath(path: string): Vector[] {
  const pointsByPair = new Map<string, Vector>();
  return path.split(' ').map(pair => {
    const [x, y] = pair.split(',');
    const point = pointsByPair.get(pair) ?? { x: Number(x), y: Number(y) };
    pointsByPair.set(pair, point);
    return point;
  });
}
