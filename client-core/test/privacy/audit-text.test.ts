import { createI18n } from '../../src/locales/i18n';
import { describeAuditEvent } from '../../src/privacy/audit-text';

const { t } = createI18n('en');

const EVENT = {
  action: 'deletionRequested',
  actorName: 'Ana Ruiz',
  subjectName: 'Ana Ruiz',
};

it('names a user once in an action on their own account', () => {
  expect(describeAuditEvent(t, { ...EVENT, isActorSubject: true })).toBe(
    'Ana Ruiz requested deletion of their own data',
  );
});

it("names a subject who only has the actor's name", () => {
  expect(describeAuditEvent(t, { ...EVENT, isActorSubject: false })).toBe(
    'Ana Ruiz requested data deletion for Ana Ruiz',
  );
});
