import { sql } from 'kysely';
import type { DatabaseConnection } from '../database/connection.ts';
import type { ServiceStatus } from '../database/generated-tables.ts';
import { selectByKeys } from '../database/key-lookup.ts';
import { definePreparedQuery } from '../database/prepared-query.ts';
import type { UnitKey } from '../units/unit-schemas.ts';

interface GatewayUnit extends UnitKey {
  /** The device id or phone number. */
  identifier: string;
  serviceStatus: ServiceStatus;
}

/**
 * Returns a function that finds the unarchived units of every company by `column`.
 * It uses a prepared statement, because it runs for every upload.
 */
export function defineGatewayUnitQuery(column: 'deviceId' | 'phoneNumber') {
  const queryUnits = definePreparedQuery(
    `find-units-by-${column}`,
    (_database, [identifiers]: [string[]]) =>
      selectByKeys(
        { identifier: sql`${identifiers}::text[]` },
        sql<GatewayUnit>`
          SELECT keys.identifier, units.company_id, units.id AS unit_id, companies.service_status
          FROM units
          JOIN companies ON companies.id = units.company_id
          WHERE units.${sql.id(column)} = keys.identifier AND units.archived_at IS NULL`,
      ),
  );
  return async (
    connection: DatabaseConnection,
    identifiers: string[],
  ): Promise<Map<string, GatewayUnit>> => {
    const units = await queryUnits(connection, [[...new Set(identifiers)]]);
    return new Map(units.map(unit => [unit.identifier, unit]));
  };
}
