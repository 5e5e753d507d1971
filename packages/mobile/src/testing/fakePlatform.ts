// In-memory stand-ins for the device.
import type { Platform } from '../platform/Platform';
import { createSocketPushGateway } from '../platform/push/socketPushGateway';
import type { KeyValueStorage } from '../platform/storage/types';
import type { Tokens, TokenStore } from '../platform/tokenStore/types';
import { fakeMap } from './fakeMap';
import { SERVER_URL } from './FakeServer';

export const PHONE_POSITION = { lat: 61.213456, lng: -149.901234 };

export function createMemoryStorage() {
  const values = new Map<string, string>();
  const storage: KeyValueStorage = {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    setMany: async entries => Object.entries(entries).forEach(entry => values.set(...entry)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
  return { ...storage, values };
}

function createMemoryTokenStore(): TokenStore {
  let storedTokens: Tokens | null = null;
  return {
    loadTokens: async () => storedTokens,
    saveTokens: async tokens => void (storedTokens = tokens),
    clearTokens: async () => void (storedTokens = null),
  };
}

function createFakeConnectivity() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = true;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => void listeners.delete(listener);
    },
    setIsOnline(isOnline: boolean) {
      isCurrentlyOnline = isOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}

export function createFakePlatform() {
  return {
    config: { serverUrl: SERVER_URL, appVersion: '1.0.0' },
    map: fakeMap,
    location: {
      requestPermission: jest.fn().mockResolvedValue('granted'),
      checkPermission: jest.fn().mockResolvedValue('granted'),
      getCurrentPosition: jest.fn().mockResolvedValue({ status: 'granted', ...PHONE_POSITION }),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    connectivity: createFakeConnectivity(),
    storage: createMemoryStorage(),
    tokenStore: createMemoryTokenStore(),
    photoPicker: { pickPhoto: jest.fn().mockResolvedValue({ status: 'cancelled' }) },
    notifications: {
      requestPermission: jest.fn().mockResolvedValue(true),
      hasPermission: jest.fn().mockResolvedValue(true),
      display: jest.fn().mockResolvedValue(undefined),
      cancel: jest.fn().mockResolvedValue(undefined),
      cancelAll: jest.fn().mockResolvedValue(undefined),
      onPress: jest.fn().mockReturnValue(() => undefined),
    },
    createPushGateway: createSocketPushGateway,
    uses24HourClock: (): boolean => false,
  } satisfies Platform;
}

export type FakePlatform = ReturnType<typeof createFakePlatform>;
