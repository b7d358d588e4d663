// Loads the sample shop into the emulators that `npm run dev` has started.
import { signIn, startDevice, stopDevice } from '../node/device';
import { loadSampleShop, type Logins } from './loadSampleShop';

const LOGINS: Logins = {
  owner: 'owner@example.com',
  staff: 'staff@example.com',
  accountant: 'accountant@example.com',
};

async function main(): Promise<void> {
  const device = await startDevice();
  await signIn(device, LOGINS.owner);
  if (device.session.store.getState().phase === 'needsBusiness') await loadSampleShop(device, LOGINS);
  await stopDevice(device);
  console.log(
    'The sample shop is loaded. Sign in with one of these addresses; `npm run dev` prints the code.',
  );
  console.table(LOGINS);
}

void main();
