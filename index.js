import {AppRegistry} from 'react-native';

import {App} from '@/App';
import {createNativeDevice} from '@/device/native/createNativeDevice';
import {linking} from '@/navigation/linking';

import {name as appName} from './app.json';

const device = createNativeDevice();

function Root() {
  return <App device={device} linking={linking} />;
}

AppRegistry.registerComponent(appName, () => Root);
