/** Redraws the committed map pins and app icons. Run it after changing a colour or a drawing. */
import {pinImages} from './images/pinImages';
import {renderImages} from './images/renderImages';

renderImages([...pinImages]);
