import {createRoot} from 'react-dom/client';

import {App} from '@/App';

import './app.css';

import {createPreviewControls} from './device/createPreviewControls';
import {createPreviewDevice} from './device/createPreviewDevice';
import {applyLaunchOptions, readLaunch} from './launch';

const launch = readLaunch();
const device = createPreviewDevice(launch.parameters.get('map') !== 'false');
const initialState = applyLaunchOptions(device, launch);
window.waywellPreview = createPreviewControls(device, launch);

createRoot(document.getElementById('root')!).render(
  <App device={device} initialState={initialState} />,
);
