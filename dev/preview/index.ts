import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { createElement } from 'react';
import { TextInput } from 'react-native';

import { App } from '../../src/App';
import { i18n, type Language } from '../../src/i18n';
import { createPreviewServices } from './services';
import { executeSql } from './standIns/databases';
import { setFontScale } from './standIns/fontScale';

// The bottom sheet's text input calls this React Native function, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

declare global {
  interface Window {
    /** Lets browser scripts navigate without a reload. */
    openRoute(href: string): void;
    /** Lets browser scripts translate the current screen without leaving it. */
    changeLanguage(language: Language): void;
    /** Lets browser scripts show the current screen with a larger font. */
    setFontScale(scale: number): void;
    /** Lets browser scripts damage the database, so that a screen fails. */
    executeSql(sql: string): void;
  }
}

window.openRoute = (href) => router.navigate(href);
window.changeLanguage = (language) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
};
window.setFontScale = setFontScale;
window.executeSql = executeSql;

const services = createPreviewServices();

registerRootComponent(() => createElement(App, { services }));
