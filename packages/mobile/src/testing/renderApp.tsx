import { CommonActions } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '../App';
import type { Settings } from '../config/settings';
import { SETTINGS_FORMAT_VERSION, SETTINGS_KEY } from '../context/SettingsProvider';
import { navigationRef } from '../navigation/navigationRef';
import type { RootStackParamList } from '../navigation/types';
import { saveValue } from '../services/jsonStorage';
import { saveSession } from '../services/session/sessionStorage';
import { createFakePlatform, type FakePlatform } from './fakePlatform';
import { FakeServer, type RequestHandler, type ServerData } from './FakeServer';

export interface RenderAppOptions extends Partial<ServerData> {
  /** Handlers by endpoint, such as `{ 'GET /schedules': () => [] }`. */
  handlers?: Record<string, RequestHandler>;
  settings?: Partial<Settings>;
  isSignedIn?: boolean;
  /** From `createFakePlatform`, for a test that changes a stand-in before the app starts. */
  platform?: FakePlatform;
}

/** Starts the whole app on the Map tab of the first organization, and waits for its first requests. */
export async function renderApp({
  handlers = {},
  settings = {},
  isSignedIn = true,
  platform = createFakePlatform(),
  ...data
}: RenderAppOptions = {}) {
  const server = new FakeServer(data);
  server.installGlobals();
  Object.entries(handlers).forEach(([endpoint, handler]) => server.handle(endpoint, handler));
  await saveValue(platform.storage, SETTINGS_KEY, SETTINGS_FORMAT_VERSION, settings);
  if (isSignedIn) {
    await storeSignedInSession(platform, server);
  }
  const appStateListeners = captureAppStateListeners();

  const startApp = async () => {
    render(<App platform={platform} />);
    await flushRequests();
  };
  await startApp();

  return {
    server,
    platform,
    /** Ends the process and starts again with the same storage. */
    restartApp: async () => {
      screen.unmount();
      await startApp();
    },
    /** Switches airplane mode. */
    setIsOnline: async (isOnline: boolean) => {
      server.isReachable = isOnline;
      act(() => platform.connectivity.setIsOnline(isOnline));
      await flushRequests();
    },
    setAppState: async (appState: AppStateStatus) => {
      AppState.currentState = appState;
      act(() => [...appStateListeners].forEach(listener => listener(appState)));
      await flushRequests();
    },
  };
}

// Enough event loop turns for a chain of a refused request, a token refresh and a retry.
const FLUSH_TURN_COUNT = 12;

/** Lets requests, storage and their renders finish. Works with real and with fake timers. */
export async function flushRequests(): Promise<void> {
  for (let turn = 0; turn < FLUSH_TURN_COUNT; turn += 1) {
    await act(async () => {
      if ('clock' in setTimeout) {
        await jest.advanceTimersByTimeAsync(1);
      } else {
        await new Promise(resolve => setTimeout(resolve, 0));
      }
    });
  }
}

/** Requires `jest.useFakeTimers()`. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushRequests();
}

export async function openTab(name: string): Promise<void> {
  fireEvent.press(screen.getByLabelText(new RegExp(`^${name}(, \\d+ open)?$`)));
  await flushRequests();
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushRequests();
}

export async function navigateTo(name: keyof RootStackParamList, params?: object): Promise<void> {
  act(() => navigationRef.dispatch(CommonActions.navigate(name, params)));
  await flushRequests();
}

async function storeSignedInSession(platform: FakePlatform, server: FakeServer): Promise<void> {
  const { me, organizations } = server.data;
  await platform.tokenStore.saveTokens({
    sessionToken: server.sessionToken,
    refreshToken: 'refresh-token',
  });
  await saveSession(platform.storage, {
    account: { me, organizations },
    organizationId: organizations[0]?.id ?? null,
    clockOffsetMs: 0,
  });
}

function captureAppStateListeners() {
  const listeners = new Set<(appState: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    if (type === 'change') {
      listeners.add(listener);
    }
    return { remove: () => void listeners.delete(listener) };
  });
  return listeners;
}
