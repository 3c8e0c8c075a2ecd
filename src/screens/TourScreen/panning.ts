import type {Rotation} from '@/device';

/** The rendition is 360° followed by its first 100° again, and is cropped to ±60° of pitch. */
const RENDITION_WIDTH_DEGREES = 460;
const RENDITION_HEIGHT_DEGREES = 120;
/** A wider view could reach past the repeated strip. */
const MAXIMUM_HORIZONTAL_VIEW_DEGREES = RENDITION_WIDTH_DEGREES - 360;
const MAXIMUM_VERTICAL_VIEW_DEGREES = 84;
/** The centre of an equirectangular frame is straight ahead. */
const FORWARD_DEGREES = 180;

/** Degrees. Heading is clockwise from the starting direction; pitch is up from the horizon. */
export interface Direction {
  heading: number;
  pitch: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Projection {
  viewport: Size;
  video: Size;
  pointsPerDegree: number;
  maximumPitch: number;
}

export function createProjection(viewport: Size): Projection {
  const pointsPerDegree = Math.max(
    viewport.width / MAXIMUM_HORIZONTAL_VIEW_DEGREES,
    viewport.height / MAXIMUM_VERTICAL_VIEW_DEGREES,
  );
  return {
    viewport,
    video: {
      width: RENDITION_WIDTH_DEGREES * pointsPerDegree,
      height: RENDITION_HEIGHT_DEGREES * pointsPerDegree,
    },
    pointsPerDegree,
    maximumPitch: (RENDITION_HEIGHT_DEGREES - viewport.height / pointsPerDegree) / 2,
  };
}

/** Into the range from 0 up to, but excluding, 360. */
function normalizeDegrees(degrees: number): number {
  'worklet';
  return ((degrees % 360) + 360) % 360;
}

function clampPitch(pitch: number, {maximumPitch}: Projection): number {
  'worklet';
  return Math.min(Math.max(pitch, -maximumPitch), maximumPitch);
}

export function rotateDirection(
  direction: Direction,
  rotation: Rotation,
  projection: Projection,
): Direction {
  'worklet';
  return {
    heading: normalizeDegrees(direction.heading + rotation.rightDegrees),
    pitch: clampPitch(direction.pitch + rotation.upDegrees, projection),
  };
}

/** The picture follows the finger, so dragging right looks left and dragging down looks up. */
export function convertDragToRotation(
  dragX: number,
  dragY: number,
  {pointsPerDegree}: Projection,
): Rotation {
  'worklet';
  return {rightDegrees: -dragX / pointsPerDegree, upDegrees: dragY / pointsPerDegree};
}

/** The translation of the video that puts `direction` at the centre of the viewport. */
export function computeVideoOffset(
  direction: Direction,
  projection: Projection,
): {x: number; y: number} {
  'worklet';
  const {viewport, video, pointsPerDegree} = projection;
  const leftEdgeDegrees =
    FORWARD_DEGREES + direction.heading - viewport.width / 2 / pointsPerDegree;
  return {
    x: -normalizeDegrees(leftEdgeDegrees) * pointsPerDegree,
    y:
      (viewport.height - video.height) / 2 +
      clampPitch(direction.pitch, projection) * pointsPerDegree,
  };
}

export function roundHeading(heading: number): number {
  'worklet';
  return normalizeDegrees(Math.round(heading / 5) * 5);
}

export function describeDirection({heading, pitch}: Direction): string {
  const roundedPitch = Math.round(pitch);
  const pitchText =
    roundedPitch === 0 ? 'level' : `${Math.abs(roundedPitch)} degrees ${pitch > 0 ? 'up' : 'down'}`;
  return `Heading ${roundHeading(heading)} degrees, ${pitchText}`;
}
