// This import must be first: uuid needs crypto.getRandomValues.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { getApiBaseUrl } from './src/config';
import { createNativeDevice } from './src/device/native/createNativeDevice';
import { createSessionManager } from './src/store/session/createSessionManager';

// This registers the background notification handler. It must stay outside
// any component, because Android also runs this file without a UI.
const device = createNativeDevice();
const sessionManager = createSessionManager({
  device,
  apiBaseUrl: getApiBaseUrl(),
});

function PhoneApp() {
  return <App device={device} sessionManager={sessionManager} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
