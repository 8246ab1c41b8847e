import { getSearchNumbers, normalizeSearchText } from '../search-text.ts';
import {
  getDrivingRules,
  getRestrictionKind,
  isCarBarrier,
} from './car-profile.ts';
import {
  getAreaClass,
  getLineClass,
  getSettlementClass,
} from './feature-classes.ts';
import { getLandmark } from './landmarks.ts';
import type { OsmEntity, OsmTags } from './osm-entities.ts';

export interface AddressFormat {
  /** Writes "5 Main Street" instead of "Main Street 5". */
  isHouseNumberFirst?: boolean;
}

function toSearchableName(name: string | undefined) {
  return name ? { name, searchName: normalizeSearchText(name) } : undefined;
}

function getHouse(tags: OsmTags, { isHouseNumberFirst }: AddressFormat) {
  const number = tags['addr:housenumber']?.replaceAll(/ ?; ?/g, ', ');
  const street = tags['addr:street'] ?? tags['addr:place'];
  if (!number || !street) {
    return undefined;
  }
  return {
    name: isHouseNumberFirst ? `${number} ${street}` : `${street} ${number}`,
    number,
    searchNumbers: getSearchNumbers(number),
    street: toSearchableName(street),
    settlement: toSearchableName(tags['addr:city']),
  };
}

function getNodeAttributes(tags: OsmTags) {
  const settlementClass = tags.name ? getSettlementClass(tags) : undefined;
  return {
    settlement: settlementClass && {
      ...settlementClass,
      names: toSearchableName(tags.name),
    },
    barrier: isCarBarrier(tags) || undefined,
  };
}

function getWayAttributes(tags: OsmTags, nodeIds: number[]) {
  const line = getLineClass(tags);
  const driving = getDrivingRules(tags);
  const name = tags.name ?? (driving && tags.ref);
  const isClosed = nodeIds[0] === nodeIds.at(-1);
  const isStreet = tags.highway && (line || tags.highway === 'pedestrian');
  return {
    line: line && { ...line, name },
    area: isClosed ? getAreaClass(tags) : undefined,
    street: isStreet ? toSearchableName(name) : undefined,
    driving,
    coastline: tags.natural === 'coastline' || undefined,
  };
}

function classifyEntity(
  entity: OsmEntity,
  tags: OsmTags,
  format: AddressFormat,
): Record<string, unknown> {
  const house = getHouse(tags, format);
  const landmark = getLandmark(tags);
  switch (entity.type) {
    case 'node':
      return { house, landmark, ...getNodeAttributes(tags) };
    case 'way':
      return { house, landmark, ...getWayAttributes(tags, entity.refs) };
    case 'relation':
      return tags.type === 'multipolygon'
        ? { house, landmark, area: getAreaClass(tags) }
        : { restriction: getRestrictionKind(tags) };
  }
}

/** Reduces the tags of `entity` to what the SQL steps read. Returns null when they read nothing. */
export function getEntityAttributes(
  entity: OsmEntity,
  format: AddressFormat,
): object | null {
  if (!entity.tags) {
    return null;
  }
  const attributes = classifyEntity(entity, entity.tags, format);
  return Object.values(attributes).some(Boolean) ? attributes : null;
}
