// uuid requires crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './src/App';
import {createDeviceServices} from './src/services/device';

const services = createDeviceServices();

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
