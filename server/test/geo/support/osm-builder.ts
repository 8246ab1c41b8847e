import { offsetCoordinates } from '../../../dev/offset-coordinates.ts';

const ORIGIN = { lat: 60, lon: 10 };

/** Fixtures give positions in meters east and north of ORIGIN. */
export const toCoordinates = ([eastM, northM]) =>
  offsetCoordinates(ORIGIN, { eastM, northM });

/** Returns a closed counterclockwise ring from its southwest corner. */
export const createSquare = ([eastM, northM], sideM) => [
  [eastM, northM],
  [eastM + sideM, northM],
  [eastM + sideM, northM + sideM],
  [eastM, northM + sideM],
  [eastM, northM],
];

/** Collects OSM entities. Ways that pass through the same position share its node. */
export function createOsmBuilder() {
  const entities = [];
  const nodesByPosition = new Map();
  let lastId = 0;

  function addEntity(properties) {
    const entity = { id: ++lastId, ...properties };
    entities.push(entity);
    return entity;
  }

  function addNode(position, tags = {}) {
    const key = position.join();
    if (!nodesByPosition.has(key)) {
      const node = { type: 'node', ...toCoordinates(position), tags: {} };
      nodesByPosition.set(key, addEntity(node));
    }
    const node = nodesByPosition.get(key);
    Object.assign(node.tags, tags);
    return node;
  }

  return {
    entities,
    addNode,
    addWay: (tags, ...positions) =>
      addEntity({
        type: 'way',
        refs: positions.map(position => addNode(position).id),
        tags,
      }),
    addRelation: (tags, membersByRole) =>
      addEntity({
        type: 'relation',
        members: Object.entries(membersByRole).flatMap(([role, members]) =>
          [members].flat().map(({ type, id }) => ({ type, ref: id, role })),
        ),
        tags,
      }),
    addHouse: (street, number, position, tags = {}) =>
      addNode(position, {
        'addr:street': street,
        'addr:housenumber': number,
        ...tags,
      }),
    addBounds(southwestPosition, northeastPosition) {
      const { lon: west, lat: south } = toCoordinates(southwestPosition);
      const { lon: east, lat: north } = toCoordinates(northeastPosition);
      entities.push({ type: 'bounds', west, south, east, north });
    },
    /** Leaves the node's id in its ways, as a clipped extract does. */
    removeNode(position) {
      entities.splice(entities.indexOf(addNode(position)), 1);
    },
  };
}

/** Returns a builder with one street, the least that an import accepts. */
export function createMinimalMap(streetName = 'Mill Lane') {
  const osm = createOsmBuilder();
  osm.addWay({ highway: 'residential', name: streetName }, [0, 0], [400, 0]);
  return osm;
}
