export {DeviceContext, useDevice} from './DeviceContext';
export type * from './DeviceServices';
export type * from './mapTypes';
export {useFontScale} from './useFontScale';
export type * from './videoTypes';
