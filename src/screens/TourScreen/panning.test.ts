import {
  computeVideoOffset,
  convertDragToRotation,
  createProjection,
  describeDirection,
  rotateDirection,
} from './panning';

// 10 points per degree: the view is 100° wide and 60° high.
const projection = createProjection({width: 1000, height: 600});
const AHEAD = {heading: 0, pitch: 0};

test('the view starts at the centre of the frame', () => {
  expect(computeVideoOffset(AHEAD, projection)).toEqual({x: -1300, y: -300});
});

test('turning left from 0° reaches 350°', () => {
  expect(rotateDirection(AHEAD, {rightDegrees: -10, upDegrees: 0}, projection).heading).toBe(350);
});

test('headings 350°, 0° and 10° are adjacent in the video', () => {
  const offsets = [350, 0, 10].map(
    heading => computeVideoOffset({heading, pitch: 0}, projection).x,
  );

  expect(offsets).toEqual([-1200, -1300, -1400]);
});

test('the video jumps back by exactly one turn at the end of the repeated strip', () => {
  const offsets = [229, 231].map(heading => computeVideoOffset({heading, pitch: 0}, projection).x);

  expect(offsets).toEqual([-3590, -10]);
});

test.each([
  [90, 30],
  [-90, -30],
])('looking up by %d° stops at a pitch of %d°', (upDegrees, expectedPitch) => {
  expect(rotateDirection(AHEAD, {rightDegrees: 0, upDegrees}, projection).pitch).toBe(
    expectedPitch,
  );
});

test('dragging right and down looks left and up', () => {
  expect(convertDragToRotation(100, 50, projection)).toEqual({rightDegrees: -10, upDegrees: 5});
});

test.each([
  [320, 176],
  [390, 560],
  [556, 260],
  [820, 900],
  [1180, 300],
])('the video covers a %d × %d viewport in every direction', (width, height) => {
  const sizedProjection = createProjection({width, height});
  const {video} = sizedProjection;

  for (let heading = -360; heading <= 720; heading += 1) {
    for (const pitch of [-90, 0, 90]) {
      const {x, y} = computeVideoOffset({heading, pitch}, sizedProjection);
      const largestGap = Math.max(x, y, width - x - video.width, height - y - video.height);
      expect(largestGap).toBeLessThan(0.001);
    }
  }
});

test.each([
  [{heading: 358, pitch: 0.2}, 'Heading 0 degrees, level'],
  [{heading: 30, pitch: -15}, 'Heading 30 degrees, 15 degrees down'],
])('%j is spoken as "%s"', (direction, expectedText) => {
  expect(describeDirection(direction)).toBe(expectedText);
});
