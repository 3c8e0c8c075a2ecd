import {createRoot} from 'react-dom/client';

import {App} from '@/App';

import './app.css';

import {createPreviewControls} from './device/createPreviewControls';
import {createPreviewDevice} from './device/createPreviewDevice';

const device = createPreviewDevice();
window.waywellPreview = createPreviewControls(device);

createRoot(document.getElementById('root')!).render(<App device={device} />);
