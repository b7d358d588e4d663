import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../services/network';

// Sync detects an unreachable server from its own calls, so NetInfo need not poll a third-party URL.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkMonitor = {
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
