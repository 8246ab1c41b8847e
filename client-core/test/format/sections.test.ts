import { groupIntoSections } from '../../src/format/sections';

it('groups items by title in the order of their first appearance', () => {
  const sections = groupIntoSections(['Marta', 'Ana', 'Max'], name => name[0]);

  expect(sections).toEqual([
    { title: 'M', data: ['Marta', 'Max'] },
    { title: 'A', data: ['Ana'] },
  ]);
});
