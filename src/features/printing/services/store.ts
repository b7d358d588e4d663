import memoize from 'lodash/memoize';
import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';

import { useServices } from '../../../services';
import type { KeyValueStorage } from '../../../services/storage';
import { createMutex } from '../../../sync/runtime/mutex';
import { INITIAL_SETTINGS, type PrinterSettings } from './settings';

const STORAGE_KEY = 'printers';

interface PrinterState {
  /** Null until the settings have been read. */
  settings: PrinterSettings | null;
  hasLoadFailed: boolean;
}

function createPrinterStore(storage: KeyValueStorage) {
  const state = createStore<PrinterState>(() => ({ settings: null, hasLoadFailed: false }));
  const mutex = createMutex();

  async function readSettings(): Promise<PrinterSettings> {
    const cachedSettings = state.getState().settings;
    if (cachedSettings) return cachedSettings;
    const json = await storage.getItem(STORAGE_KEY);
    const settings: PrinterSettings = json ? JSON.parse(json) : INITIAL_SETTINGS;
    state.setState({ settings, hasLoadFailed: false });
    return settings;
  }

  const getSettings = () => mutex.runExclusive(readSettings);

  return {
    state,
    getSettings,
    /** Reports a failure in `state` instead of rejecting. */
    loadSettings: () => getSettings().catch(() => state.setState({ hasLoadFailed: true })),
    /** Leaves `state` unchanged when the write fails. */
    updateSettings: (update: (settings: PrinterSettings) => PrinterSettings) =>
      mutex.runExclusive(async () => {
        const settings = update(await readSettings());
        await storage.setItem(STORAGE_KEY, JSON.stringify(settings));
        state.setState({ settings });
      }),
  };
}

/** Printers belong to the device, whoever is signed in, so each storage has one store. */
export const getPrinterStore = memoize(createPrinterStore);

export function usePrinterStore() {
  const store = getPrinterStore(useServices().storage);
  useEffect(() => void store.loadSettings(), [store]);
  return { ...useStore(store.state), store };
}
