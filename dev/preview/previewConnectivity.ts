import type { ConnectivityAdapter } from '../../packages/mobile/src/platform/connectivity/types';

export const previewConnectivity: ConnectivityAdapter = {
  subscribe(listener) {
    const notifyListener = () => {
      listener(navigator.onLine);
    };
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    notifyListener();
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};
