import {parsePosition} from './positionText';

test.each(['51.45, -2.58', '(51.45,-2.58)', '51,45, -2,58', ' 51.45 −2.58 '])(
  '%j is read as a position',
  text => {
    expect(parsePosition(text)).toEqual({lat: 51.45, lon: -2.58});
  },
);

test.each(['', '51.45', '51,45', '91.0, 2.0', 'Bristol'])('%j is not a position', text => {
  expect(parsePosition(text)).toBeNull();
});
