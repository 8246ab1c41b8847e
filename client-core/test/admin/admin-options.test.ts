import { searchUnits, searchUsers } from '../../src/admin/list-search';
import { getRetentionOptions } from '../../src/admin/retention-periods';
import { listTimeZones } from '../../src/admin/time-zones';
import { createI18n } from '../../src/locales/i18n';

const { t } = createI18n('en');

const USERS = [
  { displayName: 'Amira Haddad', login: 'a.haddad', state: 'deactivated' },
  { displayName: 'Sofía Marín', login: 'field07', state: 'active' },
];

it.each(['SOFIA', 'field07'])('finds a user by "%s"', query => {
  expect(searchUsers(USERS, query)).toEqual([USERS[1]]);
});

it('lists deactivated users last', () => {
  expect(searchUsers(USERS, '')).toEqual([USERS[1], USERS[0]]);
});

describe('searchUnits', () => {
  const tracker = { name: 'Van 04', deviceId: '356938035', phoneNumber: null };
  const basicPhone = {
    name: 'Otto Brandt',
    deviceId: null,
    phoneNumber: '+4915123456789',
  };

  it('finds a unit by part of its device id', () => {
    expect(searchUnits([tracker, basicPhone], '938')).toEqual([tracker]);
  });

  it.each(['+4915123', '+49 1512 3', '+49\u00a01512\u00a03456789'])(
    'finds a unit by the phone number "%s"',
    query => {
      expect(searchUnits([tracker, basicPhone], query)).toEqual([basicPhone]);
    },
  );
});

it('lists the current time zone first and only once', () => {
  const names = listTimeZones('Europe/Berlin').map(({ name }) => name);

  expect(names.lastIndexOf('Europe/Berlin')).toBe(0);
});

it('offers a current retention period that is not a preset', () => {
  const labels = getRetentionOptions(t, 45).map(({ label }) => label);

  expect(labels.slice(0, 3)).toEqual(['30 days', '45 days', '90 days']);
});
