import { getDuePresets } from '../../src/tasks/due-presets';

const getPresets = now => getDuePresets(Date.parse(now), 'Europe/Berlin');

describe('getDuePresets', () => {
  it("rounds up to five minutes and uses the company's time zone", () => {
    expect(getPresets('2027-01-12T09:42:00Z')).toEqual([
      { name: 'inOneHour', dueAt: '2027-01-12T10:45:00.000Z' },
      { name: 'inTwoHours', dueAt: '2027-01-12T11:45:00.000Z' },
      { name: 'endOfDay', dueAt: '2027-01-12T16:00:00.000Z' },
      { name: 'tomorrowMorning', dueAt: '2027-01-13T08:00:00.000Z' },
    ]);
  });

  it('omits the end of the day when it is less than two hours away', () => {
    expect(
      getPresets('2027-01-12T14:30:00Z').map(({ name }) => name),
    ).not.toContain('endOfDay');
  });

  it('keeps tomorrow at 09:00 across a clock change', () => {
    expect(getPresets('2027-03-27T12:00:00Z').at(-1).dueAt).toBe(
      '2027-03-28T07:00:00.000Z',
    );
  });
});
