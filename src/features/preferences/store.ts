import { createContext, use } from 'react';
import { createStore, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '../../i18n';
import type { KeyValueStorage } from '../../services/storage';

export type ThemePreference = 'system' | 'light' | 'dark';
export type LanguagePreference = 'system' | Language;

/** Choices that belong to the device, whoever is signed in. */
interface Preferences {
  theme: ThemePreference;
  language: LanguagePreference;
  setTheme(theme: ThemePreference): void;
  setLanguage(language: LanguagePreference): void;
}

export function createPreferencesStore(storage: KeyValueStorage) {
  return createStore<Preferences>()(
    persist(
      (set) => ({
        theme: 'system',
        language: 'system',
        setTheme: (theme) => set({ theme }),
        setLanguage: (language) => set({ language }),
      }),
      { name: 'preferences', storage: createJSONStorage(() => storage), skipHydration: true },
    ),
  );
}

export const PreferencesContext = createContext<ReturnType<typeof createPreferencesStore> | null>(null);

export function usePreferences(): Preferences {
  const store = use(PreferencesContext);
  if (!store) throw new Error('usePreferences requires a PreferencesProvider');
  return useStore(store);
}
