import { FunctionsError } from 'firebase/functions';

import { getServerErrorMessage } from './serverErrors';

it.each([
  ['resource-exhausted', 429, 'rateLimited', /Try again tomorrow/],
  ['unavailable', 503, 'mailFailed', /invitation could not be sent/],
  ['permission-denied', 403, undefined, /role does not allow/],
  ['not-found', 404, undefined, /no longer in your business/],
  ['internal', 500, undefined, /server had a problem/],
  ['deadline-exceeded', 504, undefined, /Can't reach server/],
])('translates code %s with HTTP status %d and reason %s', (code, httpStatus, reason, expectedMessage) => {
  const error = new FunctionsError(code, `Failed [${httpStatus}]`, reason && { reason });

  expect(getServerErrorMessage(error)).toMatch(expectedMessage);
});
