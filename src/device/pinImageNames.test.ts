import {getPinImageName} from './pinImageNames';

test.each([
  [false, false, 'shop'],
  [false, true, 'shop_selected'],
  [true, false, 'certified'],
  [true, true, 'certified_selected'],
])(
  'a shop with isCertified=%s and isSelected=%s uses the image %s',
  (isCertified, isSelected, expectedName) => {
    expect(getPinImageName({kind: 'place', category: 'shop', isCertified, isSelected})).toBe(
      expectedName,
    );
  },
);

test.each([
  [2, 'cluster_2'],
  [9, 'cluster_9'],
  [19, 'cluster_10'],
  [100, 'cluster_50'],
])('a cluster of %d places uses the image %s', (placeCount, expectedName) => {
  expect(getPinImageName({kind: 'cluster', placeCount})).toBe(expectedName);
});
