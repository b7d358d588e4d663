import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { createUniqueEmail } from '../../dev/mail/inbox';
import {
  createBusiness,
  inviteMember,
  signIn,
  startDevice,
  stopDevice,
  waitForBooks,
} from '../../dev/node/device';
import { AppProviders } from '../../src/features/shell/AppProviders';
import { createTestServices } from '../fakes/services';

const runningDevices = [];

afterEach(() => Promise.all(runningDevices.splice(0).map(stopDevice)));

/** A fresh install. Pass the `services` of a stopped session to restart the app on the same storage. */
export async function startTestDevice(services = createTestServices()) {
  const device = { services, session: (await startDevice(services)).session };
  runningDevices.push(device);
  return device;
}

/** A device signed in as the owner of a new, empty business. */
export async function startShop(profile = {}) {
  const device = await startTestDevice();
  const email = createUniqueEmail();
  await signIn(device, email);
  return { ...device, email, books: await createBusiness(device, profile) };
}

/** A second device, signed in to `shop` as a newly invited member. */
export async function startMemberDevice(shop, role, displayName = 'Counter 1') {
  const email = createUniqueEmail();
  await inviteMember(shop, { email, role, displayName });
  const device = await startTestDevice();
  await signIn(device, email);
  return { ...device, email, books: await waitForBooks(device) };
}

export function renderApp({ services, session }, initialUrl = '/') {
  const result = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders services={services} session={session}>
        {children}
      </AppProviders>
    ),
  });
  // renderRouter installs fake timers, which would stall the Firebase SDK.
  jest.useRealTimers();
  return result;
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function pressRadio(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function pressTab(name) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

export async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pickDate(label, date) {
  await pressButton(label);
  fireEvent(await screen.findByTestId('date-picker'), 'pick', date);
}

export function expectToast({ services }, message) {
  return waitFor(() => expect(services.feedback.showToast).toHaveBeenCalledWith(message));
}
