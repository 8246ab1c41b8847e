import {
  fromRangeFields,
  toRangeFields,
} from '../src/components/date-range/range-fields';

const TIME_ZONE = 'Europe/Berlin';
const WHOLE_DAY_FIELDS = {
  firstDate: '2026-10-25',
  lastDate: '2026-10-25',
  startTime: '00:00',
  endTime: '23:59',
};
const WHOLE_DAY_RANGE = {
  from: '2026-10-24T22:00:00.000Z',
  to: '2026-10-25T23:00:00.000Z',
};

it('covers all 25 hours of the day on which summer time ends', () => {
  expect(fromRangeFields(WHOLE_DAY_FIELDS, TIME_ZONE)).toEqual(WHOLE_DAY_RANGE);
});

it('shows a range that ends at midnight as ending at 23:59 of its last day', () => {
  expect(toRangeFields(WHOLE_DAY_RANGE, TIME_ZONE)).toEqual(WHOLE_DAY_FIELDS);
});

it('takes the whole first day when the last day and the times are empty', () => {
  const fields = {
    firstDate: '2026-10-25',
    lastDate: null,
    startTime: '',
    endTime: '',
  };

  expect(fromRangeFields(fields, TIME_ZONE)).toEqual(WHOLE_DAY_RANGE);
});
