import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import { connectToEmulators, createFirebaseClient, type FirebaseClient } from '../services/firebase';

export function createDeviceFirebaseClient(): FirebaseClient {
  const options = {
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
  if (!options.apiKey || !options.projectId || !options.appId) {
    throw new Error(
      'EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_PROJECT_ID and EXPO_PUBLIC_FIREBASE_APP_ID must be set when the app is bundled',
    );
  }

  const client = createFirebaseClient(options, getReactNativePersistence(AsyncStorage));
  // Metro removes this branch from a release bundle.
  if (__DEV__ && process.env.EXPO_PUBLIC_EMULATOR_HOST) {
    connectToEmulators(client, process.env.EXPO_PUBLIC_EMULATOR_HOST);
  }
  return client;
}
