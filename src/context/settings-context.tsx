import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import type { ZodType } from 'zod';
import { createStore, useStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useRequiredContext } from '@/src/hooks/useRequiredContext';

interface SettingsDefinition<Settings> {
  key: string;
  schema: ZodType<Settings>;
}

/** Unvalidated stored values, by definition key. */
type StoredSettings = Partial<Record<string, object>>;

const SettingsContext = createContext<StoreApi<StoredSettings> | null>(null);

/** Declares a group of device settings. Every field of `schema` needs a `.catch()` default. */
export function defineSettings<Settings extends object>(
  key: string,
  schema: ZodType<Settings>,
): SettingsDefinition<Settings> {
  return { key, schema };
}

/** Renders its children once the stored settings are loaded, or have failed to load. */
export function SettingsProvider({ children }: PropsWithChildren): ReactNode {
  const [store] = useState(() =>
    createStore<StoredSettings>()(
      persist(() => ({}), {
        name: 'settings',
        storage: createJSONStorage(() => AsyncStorage),
        skipHydration: true,
      }),
    ),
  );
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void Promise.resolve(store.persist.rehydrate()).then(() => setIsLoaded(true));
  }, [store]);

  return isLoaded && <SettingsContext value={store}>{children}</SettingsContext>;
}

export function useSettings<Settings extends object>({
  key,
  schema,
}: SettingsDefinition<Settings>): [Settings, (changes: Partial<Settings>) => void] {
  const store = useRequiredContext(SettingsContext, 'SettingsProvider');
  const storedValue = useStore(store, (state) => state[key]);

  function updateSettings(changes: Partial<Settings>): void {
    store.setState((state) => ({ [key]: { ...state[key], ...changes } }));
  }

  return [schema.parse({ ...storedValue }), updateSettings];
}
