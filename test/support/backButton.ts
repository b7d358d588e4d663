import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

let listeners = [];

// The BackHandler of the iOS preset keeps no listeners, so both presets get this one.
beforeEach(() => {
  listeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.unshift(listener);
    return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
  });
});

/** Calls the listeners as Android does: newest first, until one returns true. */
export const pressAndroidBack = () => act(async () => listeners.some((listener) => listener()));
