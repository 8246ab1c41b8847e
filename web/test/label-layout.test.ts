import { getLabelSides } from '../src/map/label-layout';

/** Is 1,000 px wide, and projects one degree to one pixel. */
const map = {
  getCenter: () => [500, 500],
  project: ([x, y]) => ({ x, y }),
};

/** Lays out two markers that are 100 px apart. */
function getSidesOfPair(firstLabel, secondLabel) {
  const markers = [
    { point: { lon: 400, lat: 500 }, label: firstLabel },
    { point: { lon: 500, lat: 500 }, label: secondLabel },
  ];
  return getLabelSides(map, markers, 40, () => ['bottom', 'top']);
}

it('puts two short labels on their first side', () => {
  expect(getSidesOfPair('Van 02', 'Van 04')).toEqual(['bottom', 'bottom']);
});

it('moves a label that a long label would cover', () => {
  expect(getSidesOfPair('Amira Featherstonehaugh', 'Van 04')).toEqual([
    'bottom',
    'top',
  ]);
});

it('reserves no label space for a marker without a label', () => {
  expect(getSidesOfPair(undefined, 'Amira Featherstonehaugh')).toEqual([
    undefined,
    'bottom',
  ]);
});
