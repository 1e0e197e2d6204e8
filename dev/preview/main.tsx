import { createRoot } from 'react-dom/client';
import { AccessibilityInfo, TextInput } from 'react-native';
import { App } from '../../App';
import { createSessionManager } from '../../src/store/session/createSessionManager';
import { previewDevice } from './standIns/previewDevice';

// The bottom sheet calls this function, which react-native-web has under its former name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

// react-native-web always reports a screen reader.
AccessibilityInfo.isScreenReaderEnabled = async () => false;

const sessionManager = createSessionManager({
  device: previewDevice,
  apiBaseUrl: '/api',
});

createRoot(document.getElementById('root')!).render(
  <App device={previewDevice} sessionManager={sessionManager} />,
);
