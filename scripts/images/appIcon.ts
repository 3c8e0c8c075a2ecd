import {readFileSync} from 'node:fs';

import {lightColors} from '@/theme/tokens';

import type {ImageDefinition} from './renderImages';

const ASSET_CATALOG = 'ios/Waywell/Images.xcassets';
const mark = readFileSync(`${ASSET_CATALOG}/Mark.imageset/mark.svg`, 'base64');

/** For iOS. Android draws its icon from the vector in ic_launcher_foreground.xml. */
export const appIcon: ImageDefinition = {
  path: `${ASSET_CATALOG}/AppIcon.appiconset/icon.png`,
  size: 1024,
  scale: 1,
  html: `<div style="display:grid;place-items:center;width:100vw;height:100vh;
    background:linear-gradient(160deg,${lightColors.heroStart},${lightColors.heroEnd})">
    <img src="data:image/svg+xml;base64,${mark}" style="width:74vw;margin-top:2vw"></div>`,
};
