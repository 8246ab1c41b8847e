import type { UnitKey } from '../units/unit-schemas.ts';
import type { FixInput } from './fix-schemas.ts';
import type { RejectionCode } from './ingest-schemas.ts';

/** A fix from any source, before it is stored. */
export type NewFix = UnitKey & FixInput;

/** A record during ingest: its fix until a step rejects it, then the reason. */
export type IngestItem = NewFix | RejectionCode;

export type IngestOutcome = 'accepted' | 'duplicate' | RejectionCode;

export function isRejected(item: unknown): item is RejectionCode {
  return typeof item === 'string';
}

export function omitRejected<Item>(items: (Item | RejectionCode)[]): Item[] {
  return items.filter((item): item is Item => !isRejected(item));
}
