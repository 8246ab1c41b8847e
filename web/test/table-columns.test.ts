import { parseSort, sortRows } from '../src/components/table/table-columns';

const COLUMNS = [{ id: 'value', getSortValue: row => row }];

const sortValues = (values, sortText) =>
  sortRows(values, COLUMNS, parseSort(sortText), 'en');

it('sorts the numbers inside names by value', () => {
  expect(sortValues(['Van 10', 'Van 2'], 'value')).toEqual(['Van 2', 'Van 10']);
});

it('keeps missing values last in descending order', () => {
  expect(sortValues([null, 1, 2], '-value')).toEqual([2, 1, null]);
});

it('keeps the given order for an unknown column', () => {
  expect(sortValues([2, 1, 3], 'unknown')).toEqual([2, 1, 3]);
});
