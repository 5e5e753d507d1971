import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativePlatform } from './src/platform/nativePlatform';
import { registerBackgroundNotificationHandler } from './src/platform/notifications/nativeNotifications';

const platform = createNativePlatform();

function PhoneApp() {
  return createElement(App, { platform });
}

registerBackgroundNotificationHandler();
AppRegistry.registerComponent(appName, () => PhoneApp);
