/* eslint-env browser */

// The rendition repeats its first 100°, so a 100° view can pan through 360° without a seam.
const RENDITION_DEGREES = {width: 460, height: 120};
const VIEW_DEGREES = {width: 100, height: 62.5};
const MAX_TOP_DEGREES = RENDITION_DEGREES.height - VIEW_DEGREES.height;
const BUTTON_STEPS = {
  left: [-30, 0],
  right: [30, 0],
  up: [0, -15],
  down: [0, 15],
};

const tour = document.querySelector('[data-tour]');
const viewport = tour.querySelector('.tour-viewport');
const video = tour.querySelector('video');
const controls = tour.querySelector('[data-tour-controls]');
const playButton = controls.querySelector('[name=play]');

let leftDegrees = 180 - VIEW_DEGREES.width / 2;
let topDegrees = MAX_TOP_DEGREES / 2;

function panView(horizontalDegrees, verticalDegrees) {
  leftDegrees = (((leftDegrees + horizontalDegrees) % 360) + 360) % 360;
  topDegrees = Math.min(Math.max(topDegrees + verticalDegrees, 0), MAX_TOP_DEGREES);
  const leftPercent = (100 * leftDegrees) / RENDITION_DEGREES.width;
  const topPercent = (100 * topDegrees) / RENDITION_DEGREES.height;
  video.style.translate = `${-leftPercent}% ${-topPercent}%`;
}

viewport.addEventListener('pointerdown', event => viewport.setPointerCapture(event.pointerId));
viewport.addEventListener('pointermove', event => {
  if (viewport.hasPointerCapture(event.pointerId)) {
    const degreesPerPixel = VIEW_DEGREES.width / viewport.clientWidth;
    panView(-event.movementX * degreesPerPixel, -event.movementY * degreesPerPixel);
  }
});
for (const [name, step] of Object.entries(BUTTON_STEPS)) {
  controls.querySelector(`[name=${name}]`).addEventListener('click', () => panView(...step));
}
playButton.addEventListener('click', () => (video.paused ? video.play() : video.pause()));
video.addEventListener('play', () => (playButton.textContent = 'Pause'));
video.addEventListener('pause', () => (playButton.textContent = 'Play'));
video.addEventListener('error', () => {
  viewport.hidden = true;
  controls.role = 'alert';
  controls.textContent = 'The video cannot play here. The text above describes it.';
});

video.controls = false;
controls.hidden = false;
viewport.classList.add('tour-viewport--draggable');
panView(0, 0);
