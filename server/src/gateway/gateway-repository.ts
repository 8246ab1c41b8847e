import type { Pool } from 'pg';
import type { ServiceStatus } from '../database/generated-tables.ts';
import type { UnitKey } from '../units/unit-schemas.ts';

interface GatewayUnit extends UnitKey {
  /** The device id or phone number. */
  identifier: string;
  serviceStatus: ServiceStatus;
}

/** Returns the unarchived units of every company by identifier. A prepared statement, because it runs for every upload. */
export async function findGatewayUnits(
  pool: Pool,
  column: 'device_id' | 'phone_number',
  identifiers: string[],
): Promise<Map<string, GatewayUnit>> {
  const { rows } = await pool.query<GatewayUnit>({
    name: `find-units-by-${column}`,
    text: `
      SELECT units.${column} AS identifier, units.company_id AS "companyId",
        units.id AS "unitId", companies.service_status AS "serviceStatus"
      FROM units
      JOIN companies ON companies.id = units.company_id
      WHERE units.${column} = ANY($1) AND units.archived_at IS NULL`,
    values: [[...new Set(identifiers)]],
  });
  return new Map(rows.map(unit => [unit.identifier, unit]));
}
