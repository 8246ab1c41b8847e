import type { UnitRange } from '../tracks/time-range.ts';
import type { UnitKey } from '../units/unit-schemas.ts';
import type { FixInput } from './fix-schemas.ts';
import type { RejectionCode } from './ingest-schemas.ts';

/** A fix from any source, before it is stored. */
export type NewFix = UnitKey & FixInput;

/** A record during ingest: its fix until a step rejects it, then the reason. */
export type IngestItem = NewFix | RejectionCode;

export type IngestOutcome = 'accepted' | 'duplicate' | RejectionCode;

/** One unit's fixes in time order, with the inclusive range that they cover. */
interface UnitFixes extends UnitRange {
  fixes: NewFix[];
}

export function isRejected(item: unknown): item is RejectionCode {
  return typeof item === 'string';
}

export function omitRejected<Item>(items: (Item | RejectionCode)[]): Item[] {
  return items.filter((item): item is Item => !isRejected(item));
}

export function groupFixesByUnit(fixes: NewFix[]): UnitFixes[] {
  const groups = new Map<string, UnitFixes>();
  const sortedFixes = fixes.toSorted(
    (first, second) => first.recordedAt.getTime() - second.recordedAt.getTime(),
  );
  for (const fix of sortedFixes) {
    const { companyId, unitId, recordedAt } = fix;
    const group = groups.get(unitId);
    if (group) {
      group.to = recordedAt;
      group.fixes.push(fix);
    } else {
      groups.set(unitId, {
        companyId,
        unitId,
        from: recordedAt,
        to: recordedAt,
        fixes: [fix],
      });
    }
  }
  return [...groups.values()];
}
