import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { i18n, LANGUAGES } from '../../i18n';
import { useServices } from '../../services';
import { darkTheme, lightTheme, ThemeContext } from '../../theme';
import { createPreferencesStore, PreferencesContext } from './store';

/** Applies the stored theme and language. It renders nothing until they are read, to avoid a flash. */
export function PreferencesProvider({ children }: { children: ReactNode }) {
  const { storage, systemLanguage, setNativeTheme } = useServices();
  const [store] = useState(() => createPreferencesStore(storage));
  const [isLoaded, setIsLoaded] = useState(false);
  const { theme, language } = useStore(store);
  const systemTheme = useColorScheme();

  useEffect(() => {
    void Promise.resolve(store.persist.rehydrate()).then(() => setIsLoaded(true));
  }, [store]);

  useLayoutEffect(() => {
    const requestedLanguage = language === 'system' ? systemLanguage : language;
    void i18n.changeLanguage(LANGUAGES.find((code) => code === requestedLanguage) ?? 'en');
  }, [language, systemLanguage]);

  useEffect(() => {
    setNativeTheme(theme);
  }, [setNativeTheme, theme]);

  const isDark = (theme === 'system' ? systemTheme : theme) === 'dark';
  return (
    <PreferencesContext value={store}>
      <ThemeContext value={isDark ? darkTheme : lightTheme}>{isLoaded && children}</ThemeContext>
    </PreferencesContext>
  );
}
