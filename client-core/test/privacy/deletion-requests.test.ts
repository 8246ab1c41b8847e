import { createI18n } from '../../src/locales/i18n';
import {
  describeDeadline,
  findLatestRequest,
  splitDeletionQueue,
} from '../../src/privacy/deletion-requests';

const { t } = createI18n('en');

const REQUESTS = [
  {
    id: 'a',
    userId: 'jonas',
    state: 'pending',
    requestedAt: '2027-03-03T12:00:00Z',
  },
  {
    id: 'b',
    userId: 'jonas',
    state: 'rejected',
    requestedAt: '2027-03-01T12:00:00Z',
  },
  {
    id: 'c',
    userId: 'nora',
    state: 'pending',
    requestedAt: '2027-03-02T12:00:00Z',
  },
  {
    id: 'd',
    userId: 'otto',
    state: 'done',
    requestedAt: '2027-03-04T12:00:00Z',
  },
];

it.each([
  ['2027-03-01T11:59:30Z', '30 days left', 'neutral'],
  ['2027-03-24T12:00:00Z', '7 days left', 'warning'],
  ['2027-03-31T11:00:00Z', '1 day left', 'warning'],
  ['2027-03-31T12:00:00Z', 'Overdue', 'danger'],
])('describes the deadline at %s as "%s"', (now, label, tone) => {
  const request = {
    requestedAt: '2027-03-01T12:00:00Z',
    dueAt: '2027-03-31T12:00:00Z',
  };

  expect(describeDeadline(t, request, Date.parse(now))).toEqual({
    label,
    tone,
  });
});

it('orders pending requests by nearest deadline', () => {
  expect(splitDeletionQueue(REQUESTS).pending.map(({ id }) => id)).toEqual([
    'c',
    'a',
  ]);
});

it('orders answered requests newest first', () => {
  expect(splitDeletionQueue(REQUESTS).answered.map(({ id }) => id)).toEqual([
    'd',
    'b',
  ]);
});

it("finds a user's latest request among those of other users", () => {
  expect(findLatestRequest(REQUESTS, 'jonas').id).toBe('a');
});
