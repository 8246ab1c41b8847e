import { describe, expect, it } from 'vitest';
import { createTownMap } from '../../dev/demo-map.ts';
import { buildRoadGraph, buildRouteTree } from '../../dev/fleet/road-graph.ts';

const { entities, checksum } = createTownMap();

function countUnreachableNodes(mapEntities) {
  const graph = buildRoadGraph(mapEntities);
  const [, ...edgesToOtherNodes] = buildRouteTree(graph, graph[0]);
  return edgesToOtherNodes.filter(edge => !edge).length;
}

describe('the generated town', () => {
  it('is identical on every run', () => {
    expect(createTownMap().checksum).toBe(checksum);
  });

  it('has one-way streets', () => {
    const oneWayStreets = entities.filter(({ tags }) => tags?.oneway === 'yes');

    expect(oneWayStreets.length).toBeGreaterThan(10);
  });

  it('has a strongly connected road graph', () => {
    const reversedEntities = entities.map(entity => ({
      ...entity,
      refs: entity.refs?.toReversed(),
    }));

    expect(countUnreachableNodes(entities)).toBe(0);
    expect(countUnreachableNodes(reversedEntities)).toBe(0);
  });

  it('gives every building its own address', () => {
    const addresses = entities
      .filter(({ tags }) => tags?.building)
      .map(({ tags }) => `${tags['addr:street']} ${tags['addr:housenumber']}`);

    expect(addresses.length).toBeGreaterThan(5_000);
    expect(new Set(addresses).size).toBe(addresses.length);
  });
});
