import type { MapBounds } from '../geo-schemas.ts';

export type OsmTags = Partial<Record<string, string>>;

export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: OsmTags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  /** Node ids. In a closed way, the last equals the first. */
  refs: number[];
  tags?: OsmTags;
}

interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: OsmEntity['type']; ref: number; role: string }[];
  tags?: OsmTags;
}

export type OsmEntity = OsmNode | OsmWay | OsmRelation;

/** The area that an extract declares. Its ways can reach far beyond it. */
export interface OsmBounds extends MapBounds {
  type: 'bounds';
}

/** Entities in any order, and at most one OsmBounds. */
export type OsmStream =
  Iterable<OsmEntity | OsmBounds> | AsyncIterable<OsmEntity | OsmBounds>;

export function hasTag(tags: OsmTags, key: string, values: string[]): boolean {
  const value = tags[key];
  return value !== undefined && values.includes(value);
}
