/** Redraws the committed map pins and the iOS icon. Run it after changing a colour or a drawing. */
import {appIcon} from './images/appIcon';
import {pinImages} from './images/pinImages';
import {renderImages} from './images/renderImages';

renderImages([appIcon, ...pinImages]);
