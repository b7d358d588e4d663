import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { createElement } from 'react';
import { TextInput } from 'react-native';

import { App } from '../../src/App';
import { i18n, type Language } from '../../src/i18n';
import { createPreviewServices } from './services';

// The bottom sheet's text input calls this React Native function, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

declare global {
  interface Window {
    /** Lets browser scripts navigate without a reload. */
    openRoute(href: string): void;
    /** Lets browser scripts translate the current screen without leaving it. */
    changeLanguage(language: Language): void;
  }
}

window.openRoute = (href) => router.navigate(href);
window.changeLanguage = (language) => void i18n.changeLanguage(language);

const services = createPreviewServices();

registerRootComponent(() => createElement(App, { services }));
