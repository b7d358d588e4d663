import { randomUUID } from 'node:crypto';

import { createDefaultProfile, type BusinessProfile, type InvitedRole } from '../../src/domain';
import { systemScheduler } from '../../src/services/scheduler';
import { callFunction } from '../../src/sync/firebase/callFunction';
import { createSession } from '../../src/sync/session';
import type { Books, Session } from '../../src/sync/types';
import { getSignInCode } from '../mail/inbox';
import { createMemoryDatabaseProvider } from './databases';
import { createMemoryFileStore } from './files';
import { closeEmulatorClient, createEmulatorClient } from './firebase';
import { createSwitchableNetwork } from './network';
import { createMemoryStorage } from './storage';
import { waitUntil } from './waitUntil';

export function createDeviceDependencies() {
  return {
    createId: () => randomUUID(),
    databases: createMemoryDatabaseProvider(),
    files: createMemoryFileStore(),
    firebase: createEmulatorClient(),
    network: createSwitchableNetwork(),
    scheduler: systemScheduler,
    storage: createMemoryStorage(),
  };
}

/** The app's session and storage without its screens, connected to the emulators. */
export interface Device {
  services: ReturnType<typeof createDeviceDependencies>;
  session: Session;
}

export async function startDevice(services = createDeviceDependencies()): Promise<Device> {
  const session = createSession(services);
  await session.start();
  return { services, session };
}

export async function stopDevice({ services, session }: Device): Promise<void> {
  await session.stop();
  await closeEmulatorClient(services.firebase);
}

/** Signs in with the code that the local mail server receives. */
export async function signIn({ services, session }: Device, email: string): Promise<void> {
  await callFunction(services.firebase, 'requestCode', { email });
  const response = await callFunction(services.firebase, 'verifyCode', {
    email,
    code: await getSignInCode(email),
  });
  if (response.status !== 'verified')
    throw new Error(`verifyCode returned status "${response.status}" for ${email}`);
  await session.signIn(response.customToken);
  await waitUntil(() => ['ready', 'needsBusiness'].includes(session.store.getState().phase));
}

/** Resolves with the open books once their history is complete. */
export function waitForBooks({ session }: Device): Promise<Books> {
  return waitUntil(() => {
    const state = session.store.getState();
    if (state.phase !== 'ready') return null;
    const { hasRecords, historyProgress } = state.books.store.getState().status;
    return hasRecords && historyProgress === null ? state.books : null;
  });
}

export async function waitForEmptyOutbox(books: Books, timeoutMs?: number): Promise<void> {
  await waitUntil(() => books.store.getState().status.pendingCount === 0, timeoutMs);
}

/** Creates "Sample Stores", a regular GST business in Maharashtra, unless `profile` says otherwise. */
export async function createBusiness(device: Device, profile: Partial<BusinessProfile> = {}): Promise<Books> {
  await device.session.createBusiness({
    businessId: randomUUID(),
    ownerName: 'Owner',
    profile: {
      ...createDefaultProfile('Sample Stores', '27'),
      registration: 'regular',
      gstin: '27AAPFU0939F1ZV',
      ...profile,
    },
  });
  return waitForBooks(device);
}

export async function inviteMember(
  ownerDevice: Device,
  invitation: { email: string; role: InvitedRole; displayName: string },
): Promise<void> {
  const { business } = (await waitForBooks(ownerDevice)).store.getState();
  await callFunction(ownerDevice.services.firebase, 'inviteStaff', {
    businessId: business.id,
    ...invitation,
  });
}
