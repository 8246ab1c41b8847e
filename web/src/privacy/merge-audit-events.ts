import type { AuditEvent } from '@crewlight/client-core/api/generated-api';

function isSameRequest(first: AuditEvent, second: AuditEvent): boolean {
  return (
    first.occurredAt === second.occurredAt &&
    first.action === second.action &&
    first.actorName === second.actorName
  );
}

/** The server logs a report or an import once per subject. Returns one event that names all of those subjects. */
export function mergeAuditEvents(events: AuditEvent[]): AuditEvent[] {
  const mergedEvents: AuditEvent[] = [];
  for (const event of events) {
    const previous = mergedEvents.at(-1);
    if (
      previous?.subjectName &&
      event.subjectName &&
      isSameRequest(previous, event)
    ) {
      // The events arrive newest first.
      previous.subjectName = `${event.subjectName}, ${previous.subjectName}`;
    } else {
      mergedEvents.push({ ...event });
    }
  }
  return mergedEvents;
}
