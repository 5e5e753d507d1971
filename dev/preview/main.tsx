// The browser entry point: the same app, with stand-ins for the phone's capabilities.
import { createRoot } from 'react-dom/client';

import { App } from '../../packages/mobile/src/App';
import type { Platform } from '../../packages/mobile/src/platform/Platform';
import { previewMap } from './map/previewMap';
import { previewConnectivity } from './previewConnectivity';
import { applyRequestedFontScale } from './previewFontScale';
import { previewLocation } from './previewLocation';
import { previewNotifications } from './previewNotifications';
import { previewPhotoPicker } from './previewPhotoPicker';
import { previewStorage, previewTokenStore } from './previewStorage';
import { createPreviewPushGateway } from './scriptedPushGateway';

const uses24HourClock = !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions()
  .hour12;

const platform: Platform = {
  config: { serverUrl: __SERVER_URL__, appVersion: __APP_VERSION__ },
  map: previewMap,
  location: previewLocation,
  connectivity: previewConnectivity,
  storage: previewStorage,
  tokenStore: previewTokenStore,
  photoPicker: previewPhotoPicker,
  notifications: previewNotifications,
  createPushGateway: createPreviewPushGateway,
  uses24HourClock: () => uses24HourClock,
};

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with id "root".');
}
applyRequestedFontScale();
createRoot(rootElement).render(<App platform={platform} />);
