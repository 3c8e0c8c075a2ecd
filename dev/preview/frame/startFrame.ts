import type {FakeDeviceCalls} from '../../fakes/createFakeDevice';
import {type PreviewControls, parseSettings} from '../previewControls';

const DEVICES = {
  phone: {width: 390, height: 844, insets: '47,0,34,0'},
  smallPhone: {width: 320, height: 568, insets: '20,0,0,0'},
  landscapePhone: {width: 844, height: 390, insets: '0,47,21,47'},
  tablet: {width: 820, height: 1180, insets: '24,0,20,0'},
  landscapeTablet: {width: 1180, height: 820, insets: '24,0,20,0'},
};
const FRAME_MARGIN = 56;
const CALLS_REFRESH_INTERVAL_MS = 300;

const form = document.querySelector('form')!;
const stage = document.querySelector('main')!;
const iframe = document.querySelector('iframe')!;
const deviceFrame = document.getElementById('device')!;

/** Undefined while the app loads. */
function getControls(): PreviewControls | undefined {
  return iframe.contentWindow?.waywellPreview;
}

function getFieldValue(name: string): string {
  return String(new FormData(form).get(name) ?? 'false');
}

function getDevice() {
  return DEVICES[getFieldValue('device') as keyof typeof DEVICES];
}

function buildAppParameters(): URLSearchParams {
  const names = ['location', 'position', 'offline', 'fontScale'];
  return new URLSearchParams([
    ...names.map(name => [name, getFieldValue(name)]),
    ['insets', getDevice().insets],
  ]);
}

function layOutFrame(): void {
  const {width, height} = getDevice();
  const scale = Math.min(
    1,
    stage.clientWidth / (width + FRAME_MARGIN),
    stage.clientHeight / (height + FRAME_MARGIN),
  );
  deviceFrame.dataset.device = getFieldValue('device');
  deviceFrame.style.cssText = `width:${width}px;height:${height}px;scale:${scale}`;
  // An iframe's color-scheme sets prefers-color-scheme for the embedded page.
  iframe.style.colorScheme = getFieldValue('colorScheme');
}

function startApp(): void {
  const launchParameters = new URLSearchParams(window.location.search);
  iframe.src = `/app.html?${buildAppParameters()}&${launchParameters}`;
}

function describeLastCalls(calls: FakeDeviceCalls): [string, unknown][] {
  return [
    ['Shared', calls.sharedLinks.at(-1)?.url],
    ['Directions to', calls.destinations.at(-1)?.name],
    ['Opened', calls.openedUrls.at(-1)],
    ['Times Settings opened', calls.settingsOpenCount],
    ['Announced', calls.announcements.at(-1)],
  ];
}

function renderCalls(): void {
  const calls = getControls()?.calls;
  const list = document.getElementById('calls')!;
  const entries = calls ? describeLastCalls(calls) : [];
  const elements = entries
    .filter(([, value]) => value)
    .flatMap(([label, value]) => [
      Object.assign(document.createElement('dt'), {textContent: label}),
      Object.assign(document.createElement('dd'), {textContent: value}),
    ]);
  // Replacing unchanged text would clear the user's selection.
  if (list.textContent !== elements.map(item => item.textContent).join('')) {
    list.replaceChildren(...elements);
  }
}

form.addEventListener('submit', event => event.preventDefault());
form.addEventListener('change', () => {
  if (form.reportValidity()) {
    layOutFrame();
    getControls()?.updateSettings(parseSettings(buildAppParameters()));
  }
});
for (const button of form.querySelectorAll<HTMLElement>('[data-rotation]')) {
  const [rightDegrees = 0, upDegrees = 0] = button.dataset.rotation!.split(',').map(Number);
  button.addEventListener('click', () => getControls()?.rotateDevice({rightDegrees, upDegrees}));
}
document.getElementById('restart')!.addEventListener('click', startApp);
document.getElementById('reinstall')!.addEventListener('click', () => {
  localStorage.clear();
  startApp();
});
window.addEventListener('resize', layOutFrame);
setInterval(renderCalls, CALLS_REFRESH_INTERVAL_MS);

layOutFrame();
startApp();
