import { createContext, use, type ComponentType } from 'react';

import type { Contacts } from './contacts';
import type { DatabaseProvider } from './databases';
import type { DatePickerProps } from './datePicker';
import type { DocumentServices } from './documents';
import type { Feedback } from './feedback';
import type { FileStore } from './files';
import type { FirebaseClient } from './firebase';
import type { Links } from './links';
import type { NetworkMonitor } from './network';
import type { Notifications } from './notifications';
import type { PrintingServices } from './printing';
import type { Scanner } from './scanner';
import type { Scheduler } from './scheduler';
import type { KeyValueStorage } from './storage';

/** Everything that the app needs from its platform. The entry point passes it to `<App>`. */
export interface Services extends DocumentServices, PrintingServices {
  appVersion: string;
  /** Null when the build names no privacy policy. */
  privacyPolicyUrl: string | null;
  contacts: Contacts;
  databases: DatabaseProvider;
  /** The system's date picker. It is open while mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  feedback: Feedback;
  files: FileStore;
  firebase: FirebaseClient;
  links: Links;
  network: NetworkMonitor;
  notifications: Notifications;
  scanner: Scanner;
  scheduler: Scheduler;
  storage: KeyValueStorage;
  /** The device's language, such as "en" or "hi". */
  systemLanguage: string;
  /** Returns a random UUID. */
  createId(): string;
  /** Sets the theme of what the system draws for the app, such as date dialogs and menus. */
  setNativeTheme(theme: 'system' | 'light' | 'dark'): void;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
