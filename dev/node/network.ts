import type { NetworkMonitor } from '../../src/services/network';

export interface SwitchableNetwork extends NetworkMonitor {
  setConnected(isConnected: boolean): void;
}

export function createSwitchableNetwork(): SwitchableNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(value) {
      isConnected = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}
