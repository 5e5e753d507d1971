import { type ReactNode, useEffect, useMemo, useState } from 'react';

import { DEFAULT_SETTINGS, type Settings } from '../config/settings';
import { usePlatform } from '../hooks/usePlatform';
import { loadValue, saveValue } from '../services/jsonStorage';
import { SettingsContext } from './contexts';

export const SETTINGS_KEY = 'settings';
export const SETTINGS_FORMAT_VERSION = 1;

interface SettingsProviderProps {
  children: ReactNode;
}

/** Renders nothing until the settings are read, so that the first frame has the right theme. */
export function SettingsProvider({ children }: SettingsProviderProps) {
  const { storage } = usePlatform();
  const [settings, setSettings] = useState<Settings | null>(null);

  useEffect(() => {
    void loadValue<Partial<Settings>>(storage, SETTINGS_KEY, SETTINGS_FORMAT_VERSION).then(
      stored => {
        setSettings({ ...DEFAULT_SETTINGS, ...stored });
      },
    );
  }, [storage]);

  useEffect(() => {
    if (settings) {
      void saveValue(storage, SETTINGS_KEY, SETTINGS_FORMAT_VERSION, settings);
    }
  }, [storage, settings]);

  const value = useMemo(
    () =>
      settings && {
        settings,
        updateSettings: (changes: Partial<Settings>) => {
          setSettings(current => current && { ...current, ...changes });
        },
      },
    [settings],
  );

  return value && <SettingsContext value={value}>{children}</SettingsContext>;
}
