import { normalizeMobileNumber } from '.';

it.each(['+91 98450 12345', '098450-12345', '919845012345', '9845012345'])('normalises "%s"', (text) => {
  expect(normalizeMobileNumber(text)).toBe('9845012345');
});

it.each(['984501234', '0221234567', '+1 9845012345'])('rejects "%s"', (text) => {
  expect(normalizeMobileNumber(text)).toBeNull();
});
