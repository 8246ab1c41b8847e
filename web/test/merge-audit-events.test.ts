import { mergeAuditEvents } from '../src/privacy/merge-audit-events';

const EVENT = {
  action: 'reportViewed',
  actorName: 'Marta Roth',
  subjectName: 'Van 04',
  occurredAt: '2026-03-02T09:00:00.000Z',
};

it('lists the subjects of one report in one event', () => {
  const events = [EVENT, { ...EVENT, subjectName: 'Van 02' }];

  expect(mergeAuditEvents(events)).toEqual([
    { ...EVENT, subjectName: 'Van 02, Van 04' },
  ]);
});

it.each([
  { actorName: 'Ines Vogel' },
  { action: 'reportExported' },
  { occurredAt: '2026-03-02T08:00:00.000Z' },
])('keeps an event separate that differs in %j', changes => {
  const events = [EVENT, { ...EVENT, ...changes }];

  expect(mergeAuditEvents(events)).toEqual(events);
});
