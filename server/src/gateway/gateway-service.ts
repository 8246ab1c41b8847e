import { defineIngest } from '../fixes/ingest-service.ts';
import { isRejected, omitRejected, type NewFix } from '../fixes/new-fix.ts';
import type { UnitKey } from '../units/unit-schemas.ts';
import { defineGatewayUnitQuery } from './gateway-repository.ts';
import {
  convertNetworkPosition,
  convertTrackerRecord,
} from './record-conversion.ts';

interface GatewaySource<GatewayRecord> {
  convertRecord: (record: GatewayRecord, unit: UnitKey, now: Date) => NewFix;
  getIdentifier: (record: GatewayRecord) => string;
  identifierColumn: 'deviceId' | 'phoneNumber';
}

function defineGatewayIngest<GatewayRecord>({
  convertRecord,
  getIdentifier,
  identifierColumn,
}: GatewaySource<GatewayRecord>) {
  const findUnits = defineGatewayUnitQuery(identifierColumn);
  return defineIngest<GatewayRecord>(async (context, records) => {
    const identifiers = omitRejected(records).map(getIdentifier);
    const units = await findUnits(context, identifiers);
    const now = context.clock.now();
    return records.map(record => {
      if (isRejected(record)) {
        return record;
      }
      const unit = units.get(getIdentifier(record));
      if (!unit) {
        return 'unknownUnit';
      }
      return unit.serviceStatus === 'active'
        ? convertRecord(record, unit, now)
        : 'companySuspended';
    });
  });
}

export const ingestTrackerRecords = defineGatewayIngest({
  convertRecord: convertTrackerRecord,
  getIdentifier: record => record.deviceId,
  identifierColumn: 'deviceId',
});

export const ingestNetworkPositions = defineGatewayIngest({
  convertRecord: convertNetworkPosition,
  getIdentifier: position => position.phoneNumber,
  identifierColumn: 'phoneNumber',
});
