import { decodeEscPos } from './support/escPosDecoder';

const RESET = '\x1b@';
const CUT = '\x1dV\x01';

it.each([
  ['a 33-character line', `${RESET}${'x'.repeat(33)}\n${CUT}`, 'exceed'],
  ['17 double-width characters', `${RESET}\x1d!\x11${'x'.repeat(17)}\n${CUT}`, 'exceed'],
  ['a 392-dot image', `${RESET}\x1dv0\x00\x31\x00\x01\x00${'\x00'.repeat(49)}${CUT}`, 'exceed'],
  ['a drawer pulse', `${RESET}\x1bp\x00\x01\x01${CUT}`, 'unknown command'],
  ['a byte above ASCII', `${RESET}\xe9\n${CUT}`, 'not printable'],
  ['text after the cut', `${RESET}${CUT}x\n`, 'follows the cut'],
  ['a job without a cut', `${RESET}x\n`, 'does not end'],
])('rejects %s on 58 mm paper', (_description, job, reason) => {
  expect(() => decodeEscPos(Buffer.from(job, 'latin1'), 58)).toThrow(reason);
});
