import { pipeline } from 'node:stream/promises';
import type { PoolClient } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import { isConstraintViolation } from '../../database/database-errors.ts';
import {
  getEntityAttributes,
  type AddressFormat,
} from './entity-attributes.ts';
import type { OsmBounds, OsmEntity, OsmStream } from './osm-entities.ts';

const CHUNK_LENGTH = 64 * 1024;

/** Partitions let one COPY take the entities in any order. */
const CREATE_STAGING_TABLES_SQL = `
  CREATE TEMPORARY TABLE osm_entities (
    type text, id bigint, attributes jsonb, lon float8, lat float8, node_ids bigint[], members jsonb
  ) PARTITION BY LIST (type);
  CREATE TEMPORARY TABLE osm_bounds PARTITION OF osm_entities FOR VALUES IN ('bounds');
  CREATE TEMPORARY TABLE osm_nodes PARTITION OF osm_entities FOR VALUES IN ('node');
  CREATE TEMPORARY TABLE osm_ways PARTITION OF osm_entities FOR VALUES IN ('way');
  CREATE TEMPORARY TABLE osm_relations PARTITION OF osm_entities FOR VALUES IN ('relation');
`;

/** Doubles backslashes for COPY's text format, and drops U+0000, which jsonb cannot hold. */
function formatJsonField(value: object | null): string {
  if (!value) {
    return '';
  }
  return JSON.stringify(value).replaceAll(/\\(?:u0000|.)/g, escapeSequence =>
    escapeSequence === '\\u0000' ? '' : escapeSequence.replaceAll('\\', '\\\\'),
  );
}

/** Returns the columns of osm_entities. An empty field is NULL. */
function getFields(entity: OsmEntity | OsmBounds, format: AddressFormat) {
  if (entity.type === 'bounds') {
    return [entity.type, '', formatJsonField(entity), '', '', '', ''];
  }
  return [
    entity.type,
    entity.id,
    formatJsonField(getEntityAttributes(entity, format)),
    entity.type === 'node' ? entity.lon : '',
    entity.type === 'node' ? entity.lat : '',
    entity.type === 'way' ? `{${entity.refs.join()}}` : '',
    entity.type === 'relation' ? formatJsonField(entity.members) : '',
  ];
}

async function* formatRows(entities: OsmStream, format: AddressFormat) {
  let chunk = '';
  for await (const entity of entities) {
    chunk += `${getFields(entity, format).join('\t')}\n`;
    if (chunk.length >= CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  yield chunk;
}

async function indexEntities(
  client: PoolClient,
  type: 'node' | 'way',
): Promise<void> {
  const indexName = `unique_${type}_ids`;
  try {
    await client.query(`CREATE UNIQUE INDEX ${indexName} ON osm_${type}s (id)`);
  } catch (cause) {
    if (isConstraintViolation(cause, indexName)) {
      throw new Error(
        `The map data repeats a ${type} id. Combine extracts of the same date with "osmium merge".`,
        { cause },
      );
    }
    throw cause;
  }
}

/** Streams `entities` into temporary tables. PostgreSQL joins ways to nodes, so memory use is constant here. */
export async function loadEntities(
  client: PoolClient,
  entities: OsmStream,
  format: AddressFormat,
): Promise<void> {
  await client.query(CREATE_STAGING_TABLES_SQL);
  await pipeline(
    formatRows(entities, format),
    client.query(copyFrom("COPY osm_entities FROM STDIN (NULL '')")),
  );
  await indexEntities(client, 'node');
  await indexEntities(client, 'way');
  await client.query('ANALYZE osm_entities (id, attributes)');
}
