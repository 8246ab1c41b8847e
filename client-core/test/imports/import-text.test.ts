import {
  describeErrorCause,
  describePreview,
  listPreviewNotes,
} from '../../src/imports/import-text';
import { textContext } from '../support/text-context';

const { t } = textContext;

const buildPreview = overrides => ({
  validRows: [],
  errors: [],
  newTeamNames: [],
  ignoredColumnNames: [],
  ignoredSheetNames: [],
  ...overrides,
});

it('counts what a valid file adds, and omits the zero counts', () => {
  const preview = buildPreview({
    validRows: [
      { source: 'tracker' },
      { source: 'app' },
      { source: 'tracker' },
    ],
    newTeamNames: ['North'],
  });

  expect(describePreview(t, preview)).toBe(
    '1 invitation · 2 trackers · 1 new team',
  );
});

it('counts a row with two errors once', () => {
  const preview = buildPreview({
    errors: [{ rowNumber: 2 }, { rowNumber: 2 }],
  });

  expect(describePreview(t, preview)).toBe('1 row to fix · 0 rows ready');
});

it.each([
  [{ code: 'duplicate', firstRowNumber: 7 }, 'Row 7 has the same value.'],
  [
    { code: 'tooLong', lengthLimit: 80 },
    'Too long. Use at most 80 characters.',
  ],
  [{ code: 'invalidValue', column: 'role' }, 'Use Employee, Manager or Admin.'],
])('explains %j', (error, expectedText) => {
  expect(describeErrorCause(t, error)).toBe(expectedText);
});

it('names the ignored columns', () => {
  const preview = buildPreview({ ignoredColumnNames: ['Plate', 'Notes'] });

  expect(listPreviewNotes(t, preview)).toEqual([
    'Columns not imported: Plate, Notes',
  ]);
});
