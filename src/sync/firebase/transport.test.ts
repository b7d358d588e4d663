import { initializeApp } from 'firebase/app';
import { disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';

import { REQUEST_TIMEOUT_MS } from './timeout';
import { createFirebaseTransport } from './transport';

jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  getDocsFromServer: () => new Promise(() => {}),
  disableNetwork: jest.fn(),
  enableNetwork: jest.fn(),
}));

const firebase = {
  auth: { authStateReady: async () => {}, currentUser: { uid: 'owner' } },
  firestore: getFirestore(initializeApp({ projectId: 'demo-transport' })),
};

function startStalledRead() {
  const transport = createFirebaseTransport(firebase, { userId: 'owner', businessId: 'shop', role: 'owner' });
  return { transport, failure: transport.getVouchers(0, 100).catch((error) => error) };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it('reopens the connection after a read times out', async () => {
  const { failure } = startStalledRead();

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  await failure;

  expect([disableNetwork, enableNetwork].map(({ mock }) => mock.calls.length)).toEqual([1, 1]);
});

it('leaves the connection open when closing the transport ends a read', async () => {
  const { transport, failure } = startStalledRead();

  transport.close();
  await failure;

  expect(disableNetwork).not.toHaveBeenCalled();
});
