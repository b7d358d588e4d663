import { createMutex } from '../../src/sync/runtime/mutex';
import { createUniqueEmail } from '../mail/inbox';
import { createBusiness, inviteMember, signIn, startDevice, stopDevice, type Device } from '../node/device';
import { loadSampleShop } from '../sampleShop/loadSampleShop';
import { loadWholesaler } from './wholesaler';

// One trading day a week fills a year's charts with a seventh of the vouchers.
const DAY_COUNT = 52 * 7;
const DAY_STEP = 7;

/** The first three belong to the sample shop. The others own an empty shop and the wholesaler. */
export type UserName = 'owner' | 'staff' | 'accountant' | 'newOwner' | 'wholesaler';

export type Emails = Record<UserName, string>;

/** An address has one sign-in code at a time. */
export const signInMutex = createMutex();

/** Runs `action` on a new device, without screens. */
export async function runAsUser(email: string, action: (device: Device) => Promise<unknown>): Promise<void> {
  const device = await startDevice();
  await signInMutex.runExclusive(() => signIn(device, email));
  await action(device);
  await stopDevice(device);
}

/** Creates the businesses that the scenes show. Returns each user's e-mail address. */
export async function createShops(): Promise<Emails> {
  const emails = {
    owner: createUniqueEmail(),
    staff: createUniqueEmail(),
    accountant: createUniqueEmail(),
    newOwner: createUniqueEmail(),
    wholesaler: createUniqueEmail(),
  };
  await Promise.all([
    runAsUser(emails.owner, (device) => loadSampleShop(device, emails, DAY_COUNT, DAY_STEP)),
    runAsUser(emails.newOwner, (device) =>
      createBusiness(device, { name: 'Corner Bakery', registration: 'unregistered', gstin: '' }),
    ),
    runAsUser(emails.wholesaler, loadWholesaler),
  ]);
  // A second membership gives the wholesaler a business to switch to.
  await runAsUser(emails.owner, (device) =>
    inviteMember(device, { email: emails.wholesaler, role: 'accountant', displayName: 'Auditor' }),
  );
  return emails;
}
