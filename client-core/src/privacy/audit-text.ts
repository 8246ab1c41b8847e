import type { TFunction } from 'i18next';
import type { AuditAction, AuditEvent } from '../api/generated-api';
import { admin } from '../locales/en/admin';
import { privacy } from '../locales/en/privacy';

function isAccessAction(
  action: AuditAction,
): action is keyof typeof privacy.access.event {
  return action in privacy.access.event;
}

function hasOwnEventText(
  action: AuditAction,
): action is keyof typeof admin.audit.ownEvent {
  return action in admin.audit.ownEvent;
}

export function getActorName(t: TFunction, { actorName }: AuditEvent): string {
  return actorName ?? t('admin.audit.operator');
}

/** Returns a sentence for an admin, such as "Marta Roth viewed the history of Van 04". */
export function describeAuditEvent(t: TFunction, event: AuditEvent): string {
  const actor = getActorName(t, event);
  if (event.isActorSubject && hasOwnEventText(event.action)) {
    return t(`admin.audit.ownEvent.${event.action}`, { actor });
  }
  return t(`admin.audit.event.${event.action}`, {
    actor,
    subject: event.subjectName ?? '',
  });
}

/** Returns a phrase for the event's subject, such as "Viewed your history". */
export function describeAccessEvent(t: TFunction, event: AuditEvent): string {
  return isAccessAction(event.action)
    ? t(`privacy.access.event.${event.action}`)
    : describeAuditEvent(t, event);
}
