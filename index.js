// uuid requires crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import {useEffect} from 'react';
import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './src/App';
import {createDeviceServices} from './src/services/device';

const services = createDeviceServices();

function PhoneApp() {
  // Swiping the app away on Android unmounts App and closes its socket, but the
  // foreground service would keep its notification that alerts are on.
  useEffect(
    () => () => {
      services.push.stopBackgroundAlerts();
    },
    [],
  );
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
