import { once } from 'node:events';
import { createServer } from 'node:http';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { callFunction, getErrorReason, isNetworkError } from './callFunction';
import { toTransportError } from './errors';

/** Returns the error that the real SDK reports when a local server answers with `respond`. */
async function captureCallError(respond) {
  const server = createServer((_request, response) => respond(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const app = initializeApp({ projectId: 'demo-errors' });
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, '127.0.0.1', server.address().port);

  const error = await callFunction({ functions }, 'requestCode', { email: 'shop@tarazu.test' }).catch(
    (caught) => caught,
  );
  await deleteApp(app);
  server.close().closeAllConnections();
  return error;
}

const respondWith = (status, body) => (response) => response.writeHead(status).end(body);
const respondWithError = (status, error) => respondWith(status, JSON.stringify({ error }));

test.each([
  ['a reset connection', 'unreachable', (response) => response.destroy()],
  ["a captive portal's page", 'unreachable', respondWith(200, '<html></html>')],
  ["a proxy's 403", 'unreachable', respondWith(403, 'Forbidden')],
  ["a proxy's 502", 'unreachable', respondWith(502, 'Bad gateway')],
  ['contention', 'busy', respondWithError(503, { status: 'UNAVAILABLE', message: 'Retry' })],
  [
    'an expired token',
    'busy',
    respondWithError(401, { status: 'UNAUTHENTICATED', message: 'Unauthenticated' }),
  ],
  [
    'a wrong role',
    'denied',
    respondWithError(403, { status: 'PERMISSION_DENIED', message: 'role is staff' }),
  ],
  [
    'an exception in the function',
    'failed',
    respondWithError(500, { status: 'INTERNAL', message: 'INTERNAL' }),
  ],
])('%s is classified as %s', async (_description, expectedKind, respond) => {
  const error = await captureCallError(respond);

  expect(toTransportError(error).kind).toBe(expectedKind);
});

test('a failed mail has its reason and is not a network error', async () => {
  const details = { reason: 'mailFailed' };
  const error = await captureCallError(
    respondWithError(503, { status: 'UNAVAILABLE', message: 'SMTP', details }),
  );

  expect(getErrorReason(error)).toBe('mailFailed');
  expect(isNetworkError(error)).toBe(false);
});
