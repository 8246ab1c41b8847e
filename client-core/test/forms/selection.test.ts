import { updateSelection } from '../../src/forms/selection';

it('adds each id once', () => {
  expect(updateSelection(['a', 'b'], ['b', 'c'], true)).toEqual([
    'a',
    'b',
    'c',
  ]);
});

it('removes only the changed ids', () => {
  expect(updateSelection(['a', 'b'], ['b', 'c'], false)).toEqual(['a']);
});
