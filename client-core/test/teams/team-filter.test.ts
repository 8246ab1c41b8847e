import { buildUnit } from '../../../dev/api-stand-in/factories';
import { attachMembers, describeMembers } from '../../src/teams/team-members';
import { EMPTY_UNIT_FILTER } from '../../src/units/unit-filter';
import {
  selectFilteredUnitIds,
  selectStatusCounts,
} from '../../src/units/unit-selectors';
import { textContext } from '../support/text-context';
import { createUnitStore } from '../support/unit-store';

const member = buildUnit({ name: 'Van 1', kind: 'vehicle', teamId: 'north' });
const nonMember = buildUnit({ name: 'Van 2', kind: 'vehicle', teamId: null });
const filter = { ...EMPTY_UNIT_FILTER, teamId: 'north' };

describe('the unit filter', () => {
  let store;

  beforeEach(async () => {
    jest.useFakeTimers();
    store = await createUnitStore([member, nonMember]);
  });
  afterEach(() => jest.useRealTimers());

  it("returns only the team's units", () => {
    expect(selectFilteredUnitIds(store.getState(), filter)).toEqual([
      member.id,
    ]);
  });

  it('counts statuses within the team', () => {
    expect(selectStatusCounts(store.getState(), filter).noFix).toBe(1);
  });

  it('includes a unit once it joins the team', () => {
    store.receiveUpdates({
      ...nonMember,
      teamId: 'north',
      version: nonMember.version + 1,
    });

    expect(selectFilteredUnitIds(store.getState(), filter)).toEqual([
      member.id,
      nonMember.id,
    ]);
  });
});

it('attaches its members to each team', () => {
  const teams = [
    { id: 'north', name: 'North' },
    { id: 'south', name: 'South' },
  ];

  expect(attachMembers(teams, [member, nonMember])).toMatchObject([
    { members: [member] },
    { members: [] },
  ]);
});

it.each([
  ['No members yet', []],
  ['1 vehicle', [member]],
  [
    '1 person · 2 vehicles',
    [member, nonMember, buildUnit({ kind: 'employee' })],
  ],
])('describes members as "%s"', (expectedText, members) => {
  expect(describeMembers(textContext.t, members)).toBe(expectedText);
});
